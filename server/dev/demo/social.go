package demo

import (
	"context"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/social"
	"stridehold/server/internal/workout"
)

const (
	postingPeriod = 21 * 24 * time.Hour
	postRate      = 0.5
	likeRate      = 0.55
	commentRate   = 0.15
)

// friendGroup lists the runners who are all friends with each other.
var friendGroup = []string{"Marta", "Tomás", "Inês", "Rui Baptista", "Beatriz", "Carolina de Oliveira", "Kwame"}

// requesterName is the runner whose friend requests to the test logins stay open.
const requesterName = "Sofia"

var (
	easyPostTexts = []string{
		"Kept it properly easy for once. Legs say thank you.",
		"Just me, the trams and the smell of bread.",
		"Didn’t feel like going out. Glad I did.",
		"Found a street I had never run down.",
		"Windy on the way out, flying on the way back.",
		"",
	}
	hardPostTexts = []string{
		"The last repeat was the fastest. That’s new.",
		"Tough one, but I held the pace.",
		"A month ago this would have finished me.",
	}
	retakePostTexts = []string{"Took my streets back.", "Borrowed a few cells. Come and get them."}
	commentTexts    = []string{
		"Strong!",
		"That pace looks so relaxed.",
		"Those cells won’t be yours for long.",
		"Join me for the next long run?",
		"I know that hill. Respect.",
		"Nice loop, I’m copying it.",
	}
)

func pickRandom[Item any](random *rand.Rand, items []Item) Item {
	return items[random.IntN(len(items))]
}

// listFriends returns the members of friendGroup who have joined, if member is one of them.
func (s *simulation) listFriends(member *runner) []*runner {
	return slices.DeleteFunc(slices.Clone(s.runners), func(other *runner) bool {
		areBothMembers := slices.Contains(friendGroup, member.name) && slices.Contains(friendGroup, other.name)
		return other == member || !other.hasJoined() || !areBothMembers
	})
}

func (s *simulation) befriendGroup(ctx context.Context, newcomer *runner) error {
	for _, friend := range s.listFriends(newcomer) {
		if _, err := s.app.Social.AddFriend(ctx, newcomer.user.ID, friend.user.ID); err != nil {
			return err
		}
		if _, err := s.app.Social.AddFriend(ctx, friend.user.ID, newcomer.user.ID); err != nil {
			return err
		}
	}
	return nil
}

// shareWorkout posts some of the recent workouts, and lets the author's friends react.
func (s *simulation) shareWorkout(ctx context.Context, author *runner, stored workout.Workout) error {
	if s.end.Sub(stored.EndedAt) > postingPeriod || s.random.Float64() > postRate {
		return nil
	}
	texts := easyPostTexts
	switch {
	case stored.Zones.TempoSec+stored.Zones.ThresholdSec+stored.Zones.IntervalsSec > stored.RunDurationSec/8:
		texts = hardPostTexts
	case stored.CellCounts.Retaken > len(stored.Cells)/3:
		texts = retakePostTexts
	}
	return s.publishPost(ctx, author, social.PostInput{Subject: social.PostSubject{ID: stored.ID}, Text: pickRandom(s.random, texts)})
}

// shareLatestBadge posts the badge that author earned last.
func (s *simulation) shareLatestBadge(ctx context.Context, author *runner) error {
	var award struct{ ID uuid.UUID }
	if err := s.app.DB.Table("badge_awards").Order("earned_at DESC").Take(&award, "user_id = ?", author.user.ID).Error; err != nil {
		return err
	}
	return s.publishPost(ctx, author, social.PostInput{Subject: social.PostSubject{ID: award.ID, IsBadge: true}, Text: "One more for the shelf."})
}

func (s *simulation) publishPost(ctx context.Context, author *runner, input social.PostInput) error {
	post, err := s.app.Social.SavePost(ctx, author.user.ID, input)
	if err != nil {
		return err
	}
	for _, friend := range s.listFriends(author) {
		if s.random.Float64() < likeRate {
			if err := s.app.Social.LikePost(ctx, friend.user.ID, post.ID); err != nil {
				return err
			}
		}
		if !input.Subject.IsBadge && s.random.Float64() < commentRate {
			comment := social.CommentInput{ID: uuid.New(), PostID: post.ID, Text: pickRandom(s.random, commentTexts)}
			if _, err := s.app.Social.CreateComment(ctx, friend.user.ID, comment); err != nil {
				return err
			}
		}
	}
	return nil
}
