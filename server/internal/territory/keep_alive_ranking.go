package territory

import (
	"cmp"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"
)

// maxWalkDistanceM is about an hour on foot, which adds no running load to the plan.
const maxWalkDistanceM = 5000

// maxFreeRunRatio bounds a suggested free run by the user's median route, so that an exceptional
// distance, such as a race, is not suggested again.
const maxFreeRunRatio = 1.5

// SuggestionKind is how a suggestion reaches its targets.
type SuggestionKind string

// The kinds of suggestion, in order of preference.
const (
	SuggestionRun          SuggestionKind = "run"
	SuggestionFreeRun      SuggestionKind = "freeRun"
	SuggestionWalk         SuggestionKind = "walk"
	SuggestionNearestCells SuggestionKind = "nearestCells"
	SuggestionNone         SuggestionKind = "none"
)

// Target is an at-risk or recently lost cell.
type Target struct {
	H3Index h3.Cell
	// Expiry is nil for a lost cell.
	Expiry *Expiry
}

// PastRoute is one of the user's recorded workouts.
type PastRoute struct {
	ID        uuid.UUID
	LocalDate time.Time
	DistanceM int
	Cells     []h3.Cell `gorm:"serializer:json"`
	// Route is an encoded polyline, loaded for the suggested route only.
	Route string
}

// PlannedRun is the session that a suggested run must fit.
type PlannedRun struct {
	ID            uuid.UUID
	ScheduledDate time.Time
	DistanceM     int
}

// Suggestion is the best way to reach some of a user's targets.
type Suggestion struct {
	Kind    SuggestionKind
	Targets []Target
	// Route is set for SuggestionRun, SuggestionFreeRun and SuggestionWalk.
	Route *PastRoute
	// Session is set for SuggestionRun.
	Session *PlannedRun
}

// chooseSuggestion prefers a past route within session's distance, then a walk, then the nearest group of
// targets. targets is not empty, routes are ordered newest first, and session is nil when no run is
// planned.
func chooseSuggestion(targets []Target, routes []PastRoute, session *PlannedRun) (Suggestion, error) {
	walk := findBestRoute(targets, routes, maxWalkDistanceM)
	walk.Kind = SuggestionWalk

	if session != nil {
		reachableTargets := slices.DeleteFunc(slices.Clone(targets), func(target Target) bool {
			return target.Expiry != nil && target.Expiry.Date.Before(session.ScheduledDate)
		})
		run := findBestRoute(reachableTargets, routes, session.DistanceM)
		run.Kind, run.Session = SuggestionRun, session
		// A lost cell can be regained at any time, so a walk that saves cells beats a run that saves none.
		isWalkMoreUrgent := countAtRisk(run.Targets) == 0 && countAtRisk(walk.Targets) > 0
		if run.Route != nil && !isWalkMoreUrgent {
			return run, nil
		}
	}
	if walk.Route != nil {
		return walk, nil
	}

	origin := targets[0].H3Index
	if len(routes) > 0 {
		origin = routes[0].Cells[0]
	}
	group, err := findNearestGroup(targets, origin)
	return Suggestion{Kind: SuggestionNearestCells, Targets: group}, err
}

// suggestFreeRun returns the best route of a usual distance for a user without a plan. Route is nil
// when none passes a target.
func suggestFreeRun(targets []Target, routes []PastRoute) Suggestion {
	if len(routes) == 0 {
		return Suggestion{}
	}
	byDistance := slices.SortedFunc(slices.Values(routes), func(a, b PastRoute) int { return cmp.Compare(a.DistanceM, b.DistanceM) })
	medianDistanceM := byDistance[(len(routes)-1)/2].DistanceM
	freeRun := findBestRoute(targets, routes, max(maxWalkDistanceM, int(maxFreeRunRatio*float64(medianDistanceM))))
	freeRun.Kind = SuggestionFreeRun
	return freeRun
}

// findBestRoute returns the route within maxDistanceM that passes the most targets, preferring any
// route that saves a cell to one that saves none. Ties go to the one with more at-risk cells, then
// to the newest. Route is nil when none passes a target.
func findBestRoute(targets []Target, routes []PastRoute, maxDistanceM int) Suggestion {
	targetsByCell := indexTargets(targets)
	var best Suggestion
	for _, route := range routes {
		if route.DistanceM > maxDistanceM {
			continue
		}
		var passedTargets []Target
		for _, cell := range route.Cells {
			if target, isTarget := targetsByCell[cell]; isTarget {
				passedTargets = append(passedTargets, target)
			}
		}
		savedCount, bestSavedCount := countAtRisk(passedTargets), countAtRisk(best.Targets)
		comparison := cmp.Or(
			cmp.Compare(min(savedCount, 1), min(bestSavedCount, 1)),
			cmp.Compare(len(passedTargets), len(best.Targets)),
			cmp.Compare(savedCount, bestSavedCount))
		if comparison > 0 {
			best = Suggestion{Route: &route, Targets: passedTargets}
		}
	}
	return best
}

// findNearestGroup returns the target nearest to origin with all the targets connected to it.
func findNearestGroup(targets []Target, origin h3.Cell) ([]Target, error) {
	originCenter, err := origin.LatLng()
	if err != nil {
		return nil, err
	}
	var nearest Target
	nearestDistanceM := math.Inf(1)
	for _, target := range targets {
		center, err := target.H3Index.LatLng()
		if err != nil {
			return nil, err
		}
		if distanceM := h3.GreatCircleDistanceM(originCenter, center); distanceM < nearestDistanceM {
			nearest, nearestDistanceM = target, distanceM
		}
	}

	unvisited := indexTargets(targets)
	delete(unvisited, nearest.H3Index)
	group := []Target{nearest}
	for position := 0; position < len(group); position++ {
		neighbors, err := group[position].H3Index.GridDisk(1)
		if err != nil {
			return nil, err
		}
		for _, neighbor := range neighbors {
			if target, isTarget := unvisited[neighbor]; isTarget {
				delete(unvisited, neighbor)
				group = append(group, target)
			}
		}
	}
	return group, nil
}

func indexTargets(targets []Target) map[h3.Cell]Target {
	targetsByCell := make(map[h3.Cell]Target, len(targets))
	for _, target := range targets {
		targetsByCell[target.H3Index] = target
	}
	return targetsByCell
}

func countAtRisk(targets []Target) int {
	count := 0
	for _, target := range targets {
		if target.Expiry != nil {
			count++
		}
	}
	return count
}
