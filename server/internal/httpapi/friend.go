package httpapi

import (
	"context"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/social"
)

// SearchRunners finds runners by display name.
func (h *Handlers) SearchRunners(ctx context.Context, request generated.SearchRunnersRequestObject) (generated.SearchRunnersResponseObject, error) {
	runners, err := h.Social.SearchRunners(ctx, getUserID(ctx), request.Params.Query)
	if err != nil {
		return nil, err
	}
	return generated.SearchRunners200JSONResponse{Items: mapSlice(runners, toRelatedRunner)}, nil
}

// GetRunnerProfile returns the parts of a profile that the caller may see.
func (h *Handlers) GetRunnerProfile(ctx context.Context, request generated.GetRunnerProfileRequestObject) (generated.GetRunnerProfileResponseObject, error) {
	profile, err := h.Social.GetProfile(ctx, getUserID(ctx), request.UserID)
	if err != nil {
		return nil, err
	}
	return generated.GetRunnerProfile200JSONResponse(toRunnerProfile(profile)), nil
}

// ListFriends returns the caller's requests and friends.
func (h *Handlers) ListFriends(ctx context.Context, request generated.ListFriendsRequestObject) (generated.ListFriendsResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	friends, err := h.Social.ListFriends(ctx, getUserID(ctx), page)
	if err != nil {
		return nil, err
	}
	return generated.ListFriends200JSONResponse{
		Items: mapSlice(friends.Page.Items, func(friend social.Friend) generated.RelatedRunner {
			return toRelatedRunner(friend.RelatedRunner)
		}),
		NextCursor:           friends.Page.NextCursor,
		FriendCount:          friends.FriendCount,
		ReceivedRequestCount: friends.ReceivedRequestCount,
	}, nil
}

// AddFriend sends or accepts a friend request.
func (h *Handlers) AddFriend(ctx context.Context, request generated.AddFriendRequestObject) (generated.AddFriendResponseObject, error) {
	runner, err := h.Social.AddFriend(ctx, getUserID(ctx), request.UserID)
	if err != nil {
		return nil, err
	}
	return generated.AddFriend200JSONResponse(toRelatedRunner(runner)), nil
}

// RemoveFriend declines or cancels a request, or ends a friendship.
func (h *Handlers) RemoveFriend(ctx context.Context, request generated.RemoveFriendRequestObject) (generated.RemoveFriendResponseObject, error) {
	if err := h.Social.RemoveFriend(ctx, getUserID(ctx), request.UserID); err != nil {
		return nil, err
	}
	return generated.RemoveFriend204Response{}, nil
}

// ListBlocks returns the caller's blocks.
func (h *Handlers) ListBlocks(ctx context.Context, request generated.ListBlocksRequestObject) (generated.ListBlocksResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	blocks, err := h.Social.ListBlocks(ctx, getUserID(ctx), page)
	if err != nil {
		return nil, err
	}
	return generated.ListBlocks200JSONResponse{Items: mapSlice(blocks.Items, toUserBlock), NextCursor: blocks.NextCursor}, nil
}

// BlockRunner blocks a user, or the author of a comment.
func (h *Handlers) BlockRunner(ctx context.Context, request generated.BlockRunnerRequestObject) (generated.BlockRunnerResponseObject, error) {
	var err error
	switch userID, commentID := request.Body.UserID, request.Body.CommentID; {
	case userID != nil && commentID != nil:
		err = apierror.InvalidField("commentId", "not_allowed")
	case userID != nil:
		err = h.Social.BlockUser(ctx, getUserID(ctx), *userID)
	case commentID != nil:
		err = h.Social.BlockCommenter(ctx, getUserID(ctx), *commentID)
	default:
		err = apierror.InvalidField("userId", "required")
	}
	if err != nil {
		return nil, err
	}
	return generated.BlockRunner204Response{}, nil
}

// UnblockRunner removes one of the caller's blocks.
func (h *Handlers) UnblockRunner(ctx context.Context, request generated.UnblockRunnerRequestObject) (generated.UnblockRunnerResponseObject, error) {
	if err := h.Social.Unblock(ctx, getUserID(ctx), request.BlockID); err != nil {
		return nil, err
	}
	return generated.UnblockRunner204Response{}, nil
}

// CreateReport reports a user, post or comment.
func (h *Handlers) CreateReport(ctx context.Context, request generated.CreateReportRequestObject) (generated.CreateReportResponseObject, error) {
	report := social.Report{
		Subject:   social.ReportSubject(request.Body.Subject),
		SubjectID: request.Body.SubjectID,
		Reason:    string(request.Body.Reason),
	}
	if err := h.Social.CreateReport(ctx, getUserID(ctx), report); err != nil {
		return nil, err
	}
	return generated.CreateReport204Response{}, nil
}

func toRelatedRunner(runner social.RelatedRunner) generated.RelatedRunner {
	return generated.RelatedRunner{Runner: toRunner(runner.Runner), Relationship: generated.Relationship(runner.Relationship)}
}

func toRunnerProfile(profile social.Profile) generated.RunnerProfile {
	converted := generated.RunnerProfile{
		Runner:       toRunner(profile.Runner),
		Relationship: generated.Relationship(profile.Relationship),
		Badges:       []generated.Badge{},
	}
	if details := profile.Details; details != nil {
		converted.RegionName = &details.RegionName
		converted.Badges = mapSlice(details.Badges, toBadge)
		converted.Totals = &generated.RunnerTotals{
			DistanceM:         details.Totals.DistanceM,
			WorkoutCount:      details.Totals.WorkoutCount,
			CapturedCellCount: details.Totals.CapturedCellCount,
			Xp:                details.XP,
		}
	}
	return converted
}

func toUserBlock(block social.Block) generated.UserBlock {
	return generated.UserBlock{ID: block.ID, CreatedAt: block.CreatedAt, Runner: mapOptional(omitZero(block.Runner), toRunner)}
}
