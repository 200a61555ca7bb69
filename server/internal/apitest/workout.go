package apitest

import (
	"math"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

const (
	runSpeedKmh     = 12
	fixAccuracyM    = 5
	metersPerDegree = 111_195
)

// Lisbon is where test runs start by default.
var Lisbon = track.Coordinate{Latitude: 38.7369, Longitude: -9.1427}

// ListCellsInLine returns count adjacent cells, starting with the one that contains origin.
func (s *Server) ListCellsInLine(origin track.Coordinate, count int) []h3.Cell {
	s.t.Helper()
	first, err := h3.LatLngToCell(h3.NewLatLng(origin.Latitude, origin.Longitude), track.CellResolution)
	require.NoError(s.t, err)
	position, err := h3.CellToLocalIJ(first, first)
	require.NoError(s.t, err)
	cells := make([]h3.Cell, count)
	for index := range cells {
		cells[index], err = h3.LocalIJToCell(first, h3.CoordIJ{I: position.I + index, J: position.J})
		require.NoError(s.t, err)
	}
	return cells
}

// BuildRunThrough returns a run at 12 km/h through the centers of two or more adjacent cells, which
// earns exactly those cells and ends now.
func (s *Server) BuildRunThrough(cells []h3.Cell) generated.WorkoutUpload {
	s.t.Helper()
	waypoints := make([]track.Coordinate, len(cells))
	for index, cell := range cells {
		center, err := cell.LatLng()
		require.NoError(s.t, err)
		waypoints[index] = track.Coordinate{Latitude: center.Lat, Longitude: center.Lng}
	}
	fixes := generated.Fixes{}
	appendFix(&fixes, waypoints[0])
	for index, to := range waypoints[1:] {
		from := waypoints[index]
		appendLeg(&fixes, from, to, int(math.Round(track.GetDistanceM(from, to)/runSpeedKmh*3.6)))
	}
	return s.buildUpload(fixes)
}

// Leg is a stretch of constant speed.
type Leg struct {
	DurationSec int
	SpeedKmh    float64
}

// BuildStraightRun returns a run due north from Lisbon that ends now.
func (s *Server) BuildStraightRun(legs ...Leg) generated.WorkoutUpload {
	fixes, position := generated.Fixes{}, Lisbon
	appendFix(&fixes, position)
	for _, leg := range legs {
		end := position
		end.Latitude += leg.SpeedKmh / 3.6 * float64(leg.DurationSec) / metersPerDegree
		appendLeg(&fixes, position, end, leg.DurationSec)
		position = end
	}
	return s.buildUpload(fixes)
}

// BuildReportedRun returns a treadmill or watch run that ends now.
func (s *Server) BuildReportedRun(source generated.WorkoutSource, distanceM int, duration time.Duration) generated.WorkoutUpload {
	now := s.Clock.Now()
	return generated.WorkoutUpload{Source: source, DistanceM: &distanceM, ElapsedMs: int(duration.Milliseconds()), EndedAt: now, SentAt: now}
}

func (s *Server) buildUpload(fixes generated.Fixes) generated.WorkoutUpload {
	return generated.WorkoutUpload{
		Source:    generated.WorkoutSourceGps,
		Fixes:     &fixes,
		ElapsedMs: fixes.OffsetMs[len(fixes.OffsetMs)-1],
		EndedAt:   s.Clock.Now(),
		SentAt:    s.Clock.Now(),
	}
}

// appendLeg adds one fix a second, taking the short way across the antimeridian.
func appendLeg(fixes *generated.Fixes, from, to track.Coordinate, durationSec int) {
	for second := 1; second <= durationSec; second++ {
		fraction := float64(second) / float64(durationSec)
		appendFix(fixes, track.Coordinate{
			Latitude:  from.Latitude + fraction*(to.Latitude-from.Latitude),
			Longitude: math.Remainder(from.Longitude+fraction*math.Remainder(to.Longitude-from.Longitude, 360), 360),
		})
	}
}

func appendFix(fixes *generated.Fixes, position track.Coordinate) {
	fixes.OffsetMs = append(fixes.OffsetMs, 1000*len(fixes.OffsetMs))
	fixes.Latitude = append(fixes.Latitude, math.Round(position.Latitude*1e6)/1e6)
	fixes.Longitude = append(fixes.Longitude, math.Round(position.Longitude*1e6)/1e6)
	fixes.AccuracyM = append(fixes.AccuracyM, fixAccuracyM)
}

// StartPlan saves a 6-minute test with a MAS of 12 km/h, and returns the resulting plan.
func (s *Server) StartPlan(runner *Runner) generated.Plan {
	s.t.Helper()
	run := s.BuildStraightRun(Leg{DurationSec: 360, SpeedKmh: 12})
	path := "/tests/" + uuid.NewString()
	Decode[generated.FitnessTest](runner.Put(path, generated.TestUpload{Type: "6min", EndedAt: run.EndedAt, SentAt: run.SentAt, Fixes: *run.Fixes}))
	Decode[generated.FitnessTest](runner.Post(path+"/save", struct{}{}))
	return Decode[generated.Plan](runner.Get("/plans/current"))
}

// PutWorkout uploads body under workoutID.
func (r *Runner) PutWorkout(workoutID uuid.UUID, body any) *Response {
	r.t.Helper()
	return r.Put("/workouts/"+workoutID.String(), body)
}

// UploadWorkout uploads body under a new id, and fails the test unless the server accepts it.
func (r *Runner) UploadWorkout(body generated.WorkoutUpload) generated.Workout {
	r.t.Helper()
	return Decode[generated.Workout](r.PutWorkout(uuid.New(), body))
}
