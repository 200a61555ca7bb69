package planner

import "time"

// HistoryDays is how far before a month's start its history must reach.
const HistoryDays = 90

// Status is the state of a recorded session.
type Status string

// The statuses. A planned session whose date has passed is StatusSkipped here.
const (
	StatusPlanned Status = "planned"
	StatusDone    Status = "done"
	StatusSkipped Status = "skipped"
)

// Rating is the runner's feedback on a session.
type Rating string

// The ratings.
const (
	RatingTooEasy    Rating = "tooEasy"
	RatingAboutRight Rating = "aboutRight"
	RatingTooHard    Rating = "tooHard"
)

// Record is a stored session, or a run or test outside the plan, as later
// planning sees it.
type Record struct {
	Date         time.Time
	Type         SessionType
	Format       Format
	Status       Status
	IsOptional   bool // Also true outside the plan.
	RunSec       int  // The recorded duration if known, otherwise the planned one.
	HasStrength  bool
	RunWalkStage int
	Rating       Rating
	PainAreas    []Area
}

// NewRecord returns the record of a session without feedback.
func NewRecord(session Session, status Status) Record {
	return Record{
		Date:         session.Date,
		Type:         session.Type,
		Format:       session.Format,
		Status:       status,
		IsOptional:   session.IsOptional,
		RunSec:       SumRunSec(session.Blocks),
		HasStrength:  containsStrength(session.Blocks),
		RunWalkStage: session.RunWalkStage,
	}
}

// Pause is a break from the plan. Both dates are paused days; EndDate is zero
// while the pause is open.
type Pause struct {
	StartDate time.Time
	EndDate   time.Time
}

// MonthInput is everything that a month depends on. To rebuild the future
// after a retest, feedback, a pause or a profile change, generate the same
// month again with FirstDate set.
type MonthInput struct {
	Runner        Runner
	Exercises     []Exercise
	ChainProgress ChainProgress

	// AnchorDate is the start of month 1; anniversaries count from it.
	AnchorDate   time.Time
	StartDate    time.Time
	MonthIndex   int // From 1.
	WeeklyRunSec int
	// FirstDate is the first day to schedule; zero means StartDate.
	FirstDate time.Time

	// History has the records before FirstDate, oldest first, for HistoryDays.
	History []Record
	Pauses  []Pause // Oldest first.
	// RetestDueDate makes the first quality session from that date a test.
	RetestDueDate time.Time
}

// Month is a generated plan.
type Month struct {
	MonthIndex int
	StartDate  time.Time
	EndDate    time.Time // The last day, before the next anniversary.
	// WeeklyRunSec is the input's volume within the runner's current bounds.
	WeeklyRunSec int
	Sessions     []Session
	Reasons      []Reason
}
