package httpapi

import (
	"context"

	"github.com/google/uuid"

	"stridehold/server/internal/badge"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/social"
)

// ListFeedPosts returns the posts of the caller and their friends.
func (h *Handlers) ListFeedPosts(ctx context.Context, request generated.ListFeedPostsRequestObject) (generated.ListFeedPostsResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	posts, err := h.Social.ListFeedPosts(ctx, getUserID(ctx), page)
	if err != nil {
		return nil, err
	}
	return generated.ListFeedPosts200JSONResponse(toPostList(posts)), nil
}

// ListRunnerPosts returns the posts of one runner that the caller may see.
func (h *Handlers) ListRunnerPosts(ctx context.Context, request generated.ListRunnerPostsRequestObject) (generated.ListRunnerPostsResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	posts, err := h.Social.ListRunnerPosts(ctx, getUserID(ctx), request.UserID, page)
	if err != nil {
		return nil, err
	}
	return generated.ListRunnerPosts200JSONResponse(toPostList(posts)), nil
}

// GetPostDraft returns what a post about one of the caller's workouts or badges shows.
func (h *Handlers) GetPostDraft(ctx context.Context, request generated.GetPostDraftRequestObject) (generated.GetPostDraftResponseObject, error) {
	draft, post, err := h.Social.GetDraft(ctx, getUserID(ctx), fromPostSubject(request.Subject, request.SubjectID))
	if err != nil {
		return nil, err
	}
	return generated.GetPostDraft200JSONResponse{
		AllowedVisibilities: convertStrings[generated.PostVisibility](draft.ListAllowedVisibilities()),
		Workout:             toSharedWorkout(draft.Workout),
		Badge:               toSharedBadge(draft.Badge),
		Post:                mapOptional(post, toPost),
	}, nil
}

// SavePost creates or changes a post.
func (h *Handlers) SavePost(ctx context.Context, request generated.SavePostRequestObject) (generated.SavePostResponseObject, error) {
	post, err := h.Social.SavePost(ctx, getUserID(ctx), social.PostInput{
		Subject:    fromPostSubject(request.Body.Subject, request.Body.SubjectID),
		Text:       request.Body.Text,
		Visibility: social.Visibility(valueOrZero(request.Body.Visibility)),
	})
	if err != nil {
		return nil, err
	}
	return generated.SavePost200JSONResponse(toPost(post)), nil
}

// GetPost returns a post that the caller may see.
func (h *Handlers) GetPost(ctx context.Context, request generated.GetPostRequestObject) (generated.GetPostResponseObject, error) {
	post, err := h.Social.GetPost(ctx, getUserID(ctx), request.PostID)
	if err != nil {
		return nil, err
	}
	return generated.GetPost200JSONResponse(toPost(post)), nil
}

// DeletePost deletes one of the caller's posts.
func (h *Handlers) DeletePost(ctx context.Context, request generated.DeletePostRequestObject) (generated.DeletePostResponseObject, error) {
	if err := h.Social.DeletePost(ctx, getUserID(ctx), request.PostID); err != nil {
		return nil, err
	}
	return generated.DeletePost204Response{}, nil
}

// LikePost adds the caller's like.
func (h *Handlers) LikePost(ctx context.Context, request generated.LikePostRequestObject) (generated.LikePostResponseObject, error) {
	if err := h.Social.LikePost(ctx, getUserID(ctx), request.PostID); err != nil {
		return nil, err
	}
	return generated.LikePost204Response{}, nil
}

// UnlikePost removes the caller's like.
func (h *Handlers) UnlikePost(ctx context.Context, request generated.UnlikePostRequestObject) (generated.UnlikePostResponseObject, error) {
	if err := h.Social.UnlikePost(ctx, getUserID(ctx), request.PostID); err != nil {
		return nil, err
	}
	return generated.UnlikePost204Response{}, nil
}

// ListComments returns the comments of a post.
func (h *Handlers) ListComments(ctx context.Context, request generated.ListCommentsRequestObject) (generated.ListCommentsResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	comments, err := h.Social.ListComments(ctx, getUserID(ctx), request.PostID, page)
	if err != nil {
		return nil, err
	}
	return generated.ListComments200JSONResponse{Items: mapSlice(comments.Items, toComment), NextCursor: comments.NextCursor}, nil
}

// CreateComment adds a comment to a post.
func (h *Handlers) CreateComment(ctx context.Context, request generated.CreateCommentRequestObject) (generated.CreateCommentResponseObject, error) {
	input := social.CommentInput{ID: request.Body.ID, PostID: request.PostID, Text: request.Body.Text}
	comment, err := h.Social.CreateComment(ctx, getUserID(ctx), input)
	if err != nil {
		return nil, err
	}
	return generated.CreateComment200JSONResponse(toComment(comment)), nil
}

// DeleteComment deletes a comment by the caller or on the caller's post.
func (h *Handlers) DeleteComment(ctx context.Context, request generated.DeleteCommentRequestObject) (generated.DeleteCommentResponseObject, error) {
	if err := h.Social.DeleteComment(ctx, getUserID(ctx), request.CommentID); err != nil {
		return nil, err
	}
	return generated.DeleteComment204Response{}, nil
}

func fromPostSubject(subject generated.PostSubject, id uuid.UUID) social.PostSubject {
	return social.PostSubject{IsBadge: subject == generated.PostSubjectBadge, ID: id}
}

func toPostList(posts database.Page[social.Post]) generated.PostList {
	return generated.PostList{Items: mapSlice(posts.Items, toPost), NextCursor: posts.NextCursor}
}

func toPost(post social.Post) generated.Post {
	return generated.Post{
		ID:           post.ID,
		Author:       toRunner(post.Author),
		IsOwn:        post.IsOwn,
		Text:         post.Text,
		Visibility:   generated.PostVisibility(post.Visibility),
		CreatedAt:    post.CreatedAt,
		LikeCount:    post.LikeCount,
		IsLiked:      post.IsLiked,
		CommentCount: post.CommentCount,
		Workout:      toSharedWorkout(post.Workout),
		Badge:        toSharedBadge(post.Badge),
	}
}

func toSharedWorkout(workout social.SharedWorkout) *generated.SharedWorkout {
	if workout.ID == nil {
		return nil
	}
	return &generated.SharedWorkout{
		ID:                *workout.ID,
		Type:              workout.Type,
		DistanceM:         workout.DistanceM,
		DurationSec:       workout.DurationSec,
		RunDurationSec:    workout.RunDurationSec,
		CapturedCellCount: workout.CapturedCellCount,
		SetCount:          workout.StrengthSetCount,
		Route:             omitZero(workout.SharedRoute),
		Cells:             convertStrings[string](workout.SharedCells),
	}
}

func toSharedBadge(earned badge.Badge) *generated.Badge {
	if earned.AwardID == nil {
		return nil
	}
	return new(toBadge(earned))
}

func toComment(comment social.Comment) generated.Comment {
	return generated.Comment{
		ID:        comment.ID,
		Author:    mapOptional(comment.GetSocialIdentity(), toRunner),
		Text:      comment.Text,
		CreatedAt: comment.CreatedAt,
		IsOwn:     comment.IsViewer,
	}
}
