package httpapi

import (
	"context"

	"stridehold/server/internal/badge"
	"stridehold/server/internal/httpapi/generated"
)

// ListBadges returns the caller's earned and available badges.
func (h *Handlers) ListBadges(ctx context.Context, _ generated.ListBadgesRequestObject) (generated.ListBadgesResponseObject, error) {
	collection, err := h.Badge.ListBadges(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListBadges200JSONResponse{Month: collection.Month, Items: mapSlice(collection.Items, toBadgeProgress)}, nil
}

// MarkBadgesSeen records that unlocks were shown.
func (h *Handlers) MarkBadgesSeen(ctx context.Context, request generated.MarkBadgesSeenRequestObject) (generated.MarkBadgesSeenResponseObject, error) {
	if err := h.Badge.MarkSeen(ctx, getUserID(ctx), request.Body.AwardIds); err != nil {
		return nil, err
	}
	return generated.MarkBadgesSeen204Response{}, nil
}

func toBadgeProgress(progress badge.Progress) generated.BadgeProgress {
	return generated.BadgeProgress{
		Badge:    toBadge(progress.Badge),
		Value:    progress.Value,
		EarnedAt: progress.EarnedAt,
		IsUnseen: progress.IsUnseen,
	}
}

func toBadge(source badge.Badge) generated.Badge {
	converted := generated.Badge{
		Code:     source.Code,
		Month:    omitZero(source.Month),
		Title:    source.Title,
		Category: generated.BadgeCategory(source.Category),
		Criteria: generated.BadgeCriteria{Metric: source.Metric, Target: source.Target},
		Xp:       source.XP,
		Emblem:   source.Emblem,
		Hue:      source.Hue,
	}
	if source.AwardID != nil {
		converted.Award = &generated.BadgeAward{ID: *source.AwardID, Rank: source.Rank}
	}
	return converted
}
