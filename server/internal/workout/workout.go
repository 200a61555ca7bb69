package workout

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/territory"
)

// Source is the origin of a workout's distance.
type Source string

// The sources. Only SourceGPS captures cells.
const (
	SourceGPS       Source = "gps"
	SourceTreadmill Source = "treadmill"
	SourceWatch     Source = "watch"
	SourceNone      Source = "none"
)

// Status tells whether a workout counts.
type Status string

// The statuses. StatusInvalid means that the workout exceeded the speed limit and earned nothing.
const (
	StatusFinished Status = "finished"
	StatusInvalid  Status = "invalid"
)

// NoCaptureReason explains why a valid GPS workout captured nothing.
type NoCaptureReason string

// The reasons for capturing nothing.
const (
	ReasonMockedLocation  NoCaptureReason = "mockedLocation"
	ReasonUploadedTooLate NoCaptureReason = "uploadedTooLate"
)

// Workout is a row of the workouts table.
type Workout struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	SessionID *uuid.UUID
	Type      string
	Source    Source
	Status    Status
	StartedAt time.Time
	EndedAt   time.Time
	LocalDate time.Time

	DurationSec      int
	RunDurationSec   int
	DistanceM        int
	StrengthSetCount int
	TrainingLoad     int
	Zones            ZoneDurations `gorm:"embedded"`
	BestEfforts      BestEfforts   `gorm:"embedded"`
	Breakdown        Breakdown     `gorm:"serializer:json"`

	AvgHr               *int
	MaxHr               *int
	Steps               *int
	Calories            *int
	IsCaloriesEstimated bool

	IsSessionCompleted bool
	XPEarned           int `gorm:"column:xp_earned"`
	PointsEarned       int
	NoCaptureReason    NoCaptureReason
	CellCounts         CellCounts             `gorm:"embedded"`
	Cells              []territory.CellResult `gorm:"serializer:json"`

	Route       string
	SharedRoute string
	SharedCells []h3.Cell `gorm:"serializer:json"`

	Feedback Feedback `gorm:"embedded"`
}

// PaceSecPerKm returns the mean pace of the run blocks, or 0 without a distance.
func (w Workout) PaceSecPerKm() float64 {
	return getPaceSecPerKm(float64(w.RunDurationSec), float64(w.DistanceM))
}

// CellCounts is the number of cells with each outcome.
type CellCounts struct {
	Captured   int `gorm:"column:captured_count"`
	Retaken    int `gorm:"column:retaken_count"`
	Refreshed  int `gorm:"column:refreshed_count"`
	Saved      int `gorm:"column:saved_count"`
	Superseded int `gorm:"column:superseded_count"`
}

// BestEfforts holds the fastest time over each record distance that the workout covers.
type BestEfforts struct {
	OneKmSec        *int `gorm:"column:best_1k_sec"`
	FiveKmSec       *int `gorm:"column:best_5k_sec"`
	TenKmSec        *int `gorm:"column:best_10k_sec"`
	HalfMarathonSec *int `gorm:"column:best_21k_sec"`
	MarathonSec     *int `gorm:"column:best_42k_sec"`
}

const breakdownVersion = 1

// Breakdown holds the details that only the summary shows.
type Breakdown struct {
	Version    int           `json:"version"`
	KmSplits   []Split       `json:"kmSplits,omitempty"`
	MileSplits []Split       `json:"mileSplits,omitempty"`
	Blocks     []BlockResult `json:"blocks,omitempty"`
	Sets       []Set         `json:"sets,omitempty"`
}

// Split is one kilometer or mile, or the remainder after the last.
type Split struct {
	DistanceM   float64 `json:"distanceM"`
	DurationSec float64 `json:"durationSec"`
}

// PaceSecPerKm returns the split's mean pace.
func (s Split) PaceSecPerKm() float64 {
	return getPaceSecPerKm(s.DurationSec, s.DistanceM)
}

// Set is one strength set. It has either Reps or HoldSec.
type Set struct {
	ExerciseID string `json:"exerciseId"`
	Reps       int    `json:"reps,omitempty"`
	HoldSec    int    `json:"holdSec,omitempty"`
	Side       string `json:"side,omitempty"`
	IsDone     bool   `json:"isDone"`
}

// listFinishedSets counts a hold on each side as one set, by its left side.
func listFinishedSets(sets []Set) []Set {
	return slices.DeleteFunc(slices.Clone(sets), func(set Set) bool { return !set.IsDone || set.Side == "right" })
}

func getPaceSecPerKm(durationSec, distanceM float64) float64 {
	if distanceM == 0 {
		return 0
	}
	return roundToTenth(durationSec / distanceM * 1000)
}
