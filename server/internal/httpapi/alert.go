package httpapi

import (
	"context"

	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/alert"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/relationship"
)

func (h *Handlers) ListAlerts(ctx context.Context, request generated.ListAlertsRequestObject) (generated.ListAlertsResponseObject, error) {
	pageRequest := database.NewPageRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Alert.List(ctx, getUserID(ctx), valueOrZero(request.Params.IsUnreadOnly), pageRequest)
	if err != nil {
		return nil, err
	}
	return generated.ListAlerts200JSONResponse{Items: mapSlice(page.Items, ToAlert), NextCursor: page.NextCursor}, nil
}

func (h *Handlers) GetUnreadAlertCount(ctx context.Context, _ generated.GetUnreadAlertCountRequestObject) (generated.GetUnreadAlertCountResponseObject, error) {
	unreadCount, err := h.Alert.CountUnread(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetUnreadAlertCount200JSONResponse{UnreadCount: unreadCount}, nil
}

func (h *Handlers) MarkAlertsRead(ctx context.Context, request generated.MarkAlertsReadRequestObject) (generated.MarkAlertsReadResponseObject, error) {
	unreadCount, err := h.Alert.MarkRead(ctx, getUserID(ctx), valueOrZero(request.Body.AlertIds))
	if err != nil {
		return nil, err
	}
	return generated.MarkAlertsRead200JSONResponse{UnreadCount: unreadCount}, nil
}

// ToAlert is exported because the WebSocket sends the same representation.
func ToAlert(source alert.Alert) generated.Alert {
	return generated.Alert{
		ID:          source.ID,
		Kind:        generated.AlertKind(source.Kind),
		CreatedAt:   source.CreatedAt,
		IsRead:      source.IsRead,
		Actor:       mapOptional(source.Actor, toRunner),
		H3Indexes:   mapSlice(source.Cells, h3.Cell.String),
		PostID:      source.PostID,
		SeasonMonth: omitZero(source.SeasonMonth),
		Rank:        omitZero(source.Rank),
	}
}

func toRunner(runner relationship.Runner) generated.Runner {
	return generated.Runner{ID: runner.ID, DisplayName: runner.DisplayName, PhotoPath: toPhotoPath(runner.PhotoID)}
}
