package httpapi

import (
	"cmp"
	"context"

	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/territory"
)

func (h *Handlers) GetViewportCells(ctx context.Context, request generated.GetViewportCellsRequestObject) (generated.GetViewportCellsResponseObject, error) {
	params := request.Params
	bounds := territory.Bounds{North: params.North, South: params.South, East: params.East, West: params.West}
	maxCells := cmp.Or(valueOrZero(params.MaxCells), territory.DefaultMaxCells)
	viewport, err := h.Territory.GetViewport(ctx, getUserID(ctx), bounds, maxCells)
	if err != nil {
		return nil, err
	}
	return generated.GetViewportCells200JSONResponse{
		Resolution: viewport.Resolution,
		Cells:      mapSlice(viewport.Cells, toViewportCell),
		Aggregates: mapSlice(viewport.Aggregates, toCellAggregate),
	}, nil
}

func (h *Handlers) GetCell(ctx context.Context, request generated.GetCellRequestObject) (generated.GetCellResponseObject, error) {
	cell, err := h.Territory.GetCell(ctx, getUserID(ctx), request.H3Index)
	if err != nil {
		return nil, err
	}
	response := generated.GetCell200JSONResponse{
		H3Index:   cell.H3Index.String(),
		Ownership: generated.CellDetailOwnership(cell.Ownership),
		Owner:     mapOptional(cell.Owner, toRunner),
		IsAtRisk:  cell.Expiry.IsAtRisk,
		WasMine:   cell.WasMine,
	}
	if cell.Ownership != territory.OwnershipNeutral {
		response.CapturedOn = new(toDate(cell.CapturedOn))
		response.ExpiresOn = new(toDate(cell.Expiry.Date))
		response.DaysLeft = &cell.Expiry.DaysLeft
	}
	return response, nil
}

func (h *Handlers) GetTerritory(ctx context.Context, _ generated.GetTerritoryRequestObject) (generated.GetTerritoryResponseObject, error) {
	summary, err := h.Territory.GetSummary(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.GetTerritory200JSONResponse{
		CellCount:   summary.CellCount,
		AtRiskCount: summary.AtRiskCount,
		AreaKm2:     summary.AreaKm2,
		Center:      mapOptional(summary.Center, toMapPosition),
		ExpiryDays:  mapSlice(summary.ExpiryDays, toCellExpiryDay),
		LostCells:   mapSlice(summary.Losses, toLostCell),
	}, nil
}

func (h *Handlers) GetKeepAlive(ctx context.Context, request generated.GetKeepAliveRequestObject) (generated.GetKeepAliveResponseObject, error) {
	keepAlive, err := h.Territory.GetKeepAlive(ctx, getUserID(ctx), request.Params.SessionID)
	if err != nil {
		return nil, err
	}
	response := generated.GetKeepAlive200JSONResponse{
		Kind:        generated.KeepAliveKind(keepAlive.Kind),
		AtRiskCount: len(keepAlive.AtRiskTargets),
		LostCount:   keepAlive.LostCount,
		Targets:     mapSlice(keepAlive.Targets, toKeepAliveTarget),
		Route:       mapOptional(keepAlive.Route, toKeepAliveRoute),
		Session:     mapOptional(keepAlive.Session, toKeepAliveSession),
	}
	if atRisk := keepAlive.AtRiskTargets; len(atRisk) > 0 {
		response.FirstExpiresOn = new(toDate(atRisk[0].Expiry.Date))
		response.LastExpiresOn = new(toDate(atRisk[len(atRisk)-1].Expiry.Date))
	}
	return response, nil
}

func toViewportCell(cell territory.ViewportCell) generated.ViewportCell {
	if cell.OwnExpiry == nil {
		return generated.ViewportCell{H3Index: cell.H3Index.String(), Ownership: generated.ViewportCellOwnershipRival}
	}
	return generated.ViewportCell{
		H3Index:   cell.H3Index.String(),
		Ownership: generated.ViewportCellOwnershipMine,
		DaysLeft:  &cell.OwnExpiry.DaysLeft,
		IsAtRisk:  &cell.OwnExpiry.IsAtRisk,
	}
}

func toCellAggregate(aggregate territory.Aggregate) generated.CellAggregate {
	return generated.CellAggregate{
		H3Index:     aggregate.H3Index.String(),
		MineCount:   aggregate.MineCount,
		AtRiskCount: aggregate.AtRiskCount,
		RivalCount:  aggregate.RivalCount,
	}
}

func toMapPosition(position h3.LatLng) generated.MapPosition {
	return generated.MapPosition{Latitude: position.Lat, Longitude: position.Lng}
}

func toCellExpiryDay(day territory.ExpiryDay) generated.CellExpiryDay {
	return generated.CellExpiryDay{
		Date:           toDate(day.Date),
		DaysLeft:       day.DaysLeft,
		FirstExpiresAt: day.FirstExpiresAt,
		IsAtRisk:       day.IsAtRisk,
		H3Indexes:      mapSlice(day.Cells, h3.Cell.String),
	}
}

func toLostCell(loss territory.Loss) generated.LostCell {
	return generated.LostCell{H3Index: loss.H3Index.String(), Cause: generated.LostCellCause(loss.Cause), Date: toDate(loss.Date)}
}

func toKeepAliveTarget(target territory.Target) generated.KeepAliveTarget {
	if target.Expiry == nil {
		return generated.KeepAliveTarget{H3Index: target.H3Index.String(), Reason: generated.KeepAliveTargetReasonLost}
	}
	return generated.KeepAliveTarget{
		H3Index:  target.H3Index.String(),
		Reason:   generated.KeepAliveTargetReasonAtRisk,
		DaysLeft: &target.Expiry.DaysLeft,
	}
}

func toKeepAliveRoute(route territory.PastRoute) generated.KeepAliveRoute {
	return generated.KeepAliveRoute{WorkoutID: route.ID, Date: toDate(route.LocalDate), DistanceM: route.DistanceM, Route: route.Route}
}

func toKeepAliveSession(session territory.PlannedRun) generated.KeepAliveSession {
	return generated.KeepAliveSession{ID: session.ID, ScheduledDate: toDate(session.ScheduledDate), DistanceM: session.DistanceM}
}
