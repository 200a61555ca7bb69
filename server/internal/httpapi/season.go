package httpapi

import (
	"context"

	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/season"
)

// GetRanking returns a page of a ranking with the caller's standing.
func (h *Handlers) GetRanking(ctx context.Context, request generated.GetRankingRequestObject) (generated.GetRankingResponseObject, error) {
	ranking, err := h.Season.GetRanking(ctx, getUserID(ctx), season.RankingRequest{
		Month:         valueOrZero(request.Params.Month),
		IsFriendsOnly: valueOrZero(request.Params.Scope) == generated.RankingScopeFriends,
		Page:          database.NewPageRequest(request.Params.Cursor, request.Params.Limit),
	})
	if err != nil {
		return nil, err
	}
	return generated.GetRanking200JSONResponse{
		Season: generated.Season{
			RegionName: ranking.Season.Region.Name,
			Month:      ranking.Season.Month,
			EndsAt:     ranking.Season.EndsAt.UTC(),
			DaysLeft:   ranking.DaysLeft,
		},
		Standing:   toRankingStanding(ranking.Standing),
		Items:      mapSlice(ranking.Entries.Items, toRankingEntry),
		NextCursor: ranking.Entries.NextCursor,
	}, nil
}

// ListPastSeasons returns the caller's results in ended seasons.
func (h *Handlers) ListPastSeasons(ctx context.Context, request generated.ListPastSeasonsRequestObject) (generated.ListPastSeasonsResponseObject, error) {
	page := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	seasons, err := h.Season.ListPastSeasons(ctx, getUserID(ctx), page)
	if err != nil {
		return nil, err
	}
	return generated.ListPastSeasons200JSONResponse{Items: mapSlice(seasons.Items, toPastSeason), NextCursor: seasons.NextCursor}, nil
}

func toRankingStanding(standing season.Standing) generated.RankingStanding {
	return generated.RankingStanding{
		Runner:           toRunner(standing.Runner),
		Rank:             standing.Rank,
		Points:           standing.Points,
		CellCount:        standing.CellCount,
		PointsToNextRank: standing.PointsToNextRank,
		PointsToBadge:    standing.PointsToBadge,
	}
}

func toRankingEntry(entry season.Entry) generated.RankingEntry {
	return generated.RankingEntry{
		Runner:    mapOptional(entry.GetSocialIdentity(), toRunner),
		IsViewer:  entry.IsViewer,
		Rank:      entry.Rank,
		Points:    entry.Points,
		CellCount: entry.CellCount,
	}
}

func toPastSeason(result season.PastSeason) generated.PastSeason {
	return generated.PastSeason{
		RegionName: result.RegionName,
		Month:      result.Month,
		Points:     result.Points,
		Rank:       result.Rank,
	}
}
