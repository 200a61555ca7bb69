package territory

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/track"
)

var today = time.Date(2027, time.January, 4, 0, 0, 0, 0, time.UTC)

// listAdjacentCells returns a path of more than 10 cells in which neighbors are adjacent.
func listAdjacentCells(t *testing.T) []h3.Cell {
	t.Helper()
	first, err := h3.NewLatLng(38.70, -9.14).Cell(track.CellResolution)
	require.NoError(t, err)
	last, err := h3.NewLatLng(38.75, -9.14).Cell(track.CellResolution)
	require.NoError(t, err)
	cells, err := h3.GridPath(first, last)
	require.NoError(t, err)
	return cells
}

func buildAtRisk(daysLeft int, cells ...h3.Cell) []Target {
	targets := buildLost(cells...)
	for index := range targets {
		targets[index].Expiry = &Expiry{Date: today.AddDate(0, 0, daysLeft), DaysLeft: daysLeft, IsAtRisk: true}
	}
	return targets
}

func buildLost(cells ...h3.Cell) []Target {
	var targets []Target
	for _, cell := range cells {
		targets = append(targets, Target{H3Index: cell})
	}
	return targets
}

func buildRoute(distanceM int, cells ...h3.Cell) PastRoute {
	return PastRoute{DistanceM: distanceM, Cells: cells}
}

func TestSuggestionRanksRoutes(t *testing.T) {
	cells := listAdjacentCells(t)
	sevenKmToday := &PlannedRun{ScheduledDate: today, DistanceM: 7000}
	sevenKmInThreeDays := &PlannedRun{ScheduledDate: today.AddDate(0, 0, 3), DistanceM: 7000}

	for name, scenario := range map[string]struct {
		targets           []Target
		routes            []PastRoute
		session           *PlannedRun
		expectedKind      SuggestionKind
		expectedDistanceM int
		expectedCellCount int
	}{
		"the route with the most targets wins": {
			append(buildAtRisk(2, cells[0], cells[1]), buildLost(cells[2], cells[3])...),
			[]PastRoute{buildRoute(6000, cells[0], cells[1]), buildRoute(6500, cells[1], cells[2], cells[3])},
			sevenKmToday, SuggestionRun, 6500, 3,
		},
		"a route longer than the session is never offered": {
			buildAtRisk(2, cells[:3]...),
			[]PastRoute{buildRoute(7001, cells[:3]...), buildRoute(7000, cells[0])},
			sevenKmToday, SuggestionRun, 7000, 1,
		},
		"a route that saves a cell beats one that only regains cells": {
			append(buildAtRisk(2, cells[0]), buildLost(cells[1], cells[2])...),
			[]PastRoute{buildRoute(6000, cells[1], cells[2]), buildRoute(4000, cells[0])},
			sevenKmToday, SuggestionRun, 4000, 1,
		},
		"at-risk cells break a tie": {
			append(buildAtRisk(2, cells[0], cells[1]), buildLost(cells[2])...),
			[]PastRoute{buildRoute(6000, cells[1], cells[2]), buildRoute(6500, cells[0], cells[1])},
			sevenKmToday, SuggestionRun, 6500, 2,
		},
		"the newest route breaks a remaining tie": {
			buildAtRisk(2, cells[0]),
			[]PastRoute{buildRoute(6500, cells[0]), buildRoute(6000, cells[0])},
			sevenKmToday, SuggestionRun, 6500, 1,
		},
		"cells that fade before the session do not count for it": {
			append(buildAtRisk(1, cells[0], cells[1]), buildAtRisk(3, cells[2])...),
			[]PastRoute{buildRoute(6000, cells[0], cells[1]), buildRoute(6500, cells[2])},
			sevenKmInThreeDays, SuggestionRun, 6500, 1,
		},
		"a walk saves cells that fade before the session": {
			append(buildAtRisk(1, cells[0]), buildLost(cells[1], cells[2])...),
			[]PastRoute{buildRoute(6000, cells[1], cells[2]), buildRoute(4000, cells[0])},
			sevenKmInThreeDays, SuggestionWalk, 4000, 1,
		},
		"a walk is offered without a planned run": {
			buildAtRisk(2, cells[0], cells[1]),
			[]PastRoute{buildRoute(5001, cells[0], cells[1]), buildRoute(5000, cells[0])},
			nil, SuggestionWalk, 5000, 1,
		},
	} {
		t.Run(name, func(t *testing.T) {
			suggestion, err := chooseSuggestion(scenario.targets, scenario.routes, scenario.session)

			require.NoError(t, err)
			require.Equal(t, scenario.expectedKind, suggestion.Kind)
			require.Equal(t, scenario.expectedDistanceM, suggestion.Route.DistanceM)
			require.Len(t, suggestion.Targets, scenario.expectedCellCount)
		})
	}
}

func TestSuggestionFallsBackToTheGroupNearestToTheLastStart(t *testing.T) {
	cells := listAdjacentCells(t)
	nearGroup, farGroup := buildAtRisk(2, cells[2], cells[3]), buildAtRisk(1, cells[7], cells[8], cells[9])

	suggestion, err := chooseSuggestion(append(farGroup, nearGroup...), []PastRoute{buildRoute(15_000, cells...)}, nil)

	require.NoError(t, err)
	require.Equal(t, Suggestion{Kind: SuggestionNearestCells, Targets: nearGroup}, suggestion)
}

func TestSuggestFreeRunLeavesOutAnExceptionalDistance(t *testing.T) {
	cells := listAdjacentCells(t)
	routes := []PastRoute{buildRoute(6000), buildRoute(6000), buildRoute(6000), buildRoute(9001, cells[:3]...), buildRoute(9000, cells[0])}

	suggestion := suggestFreeRun(buildAtRisk(2, cells[:3]...), routes)

	require.Equal(t, 9000, suggestion.Route.DistanceM)
}
