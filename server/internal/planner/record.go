package planner

import (
	"slices"
	"time"
)

const (
	// HistoryDays is how far before a month's start its history must reach.
	HistoryDays = 90
	// longestRunWindowDays is how long a run counts as the recent longest.
	longestRunWindowDays = 30
)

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

func (r Record) isQuality() bool {
	return r.Type.IsQuality() || r.Format == FormatLongTempo || r.Format == FormatLongFastFinish
}

func (r Record) isExertion() bool {
	return r.RunSec > 0 || r.HasStrength
}

// selectRecords returns the records from firstDate to before endDate. The
// records must be in date order.
func selectRecords(records []Record, firstDate, endDate time.Time) []Record {
	compareDate := func(record Record, date time.Time) int { return record.Date.Compare(date) }
	start, _ := slices.BinarySearchFunc(records, firstDate, compareDate)
	end, _ := slices.BinarySearchFunc(records, endDate, compareDate)
	return records[start:max(start, end)]
}

// selectPrecedingRecords returns the records of the dayCount days before date.
func selectPrecedingRecords(records []Record, date time.Time, dayCount int) []Record {
	return selectRecords(records, addDays(date, -dayCount), date)
}

// removeSkippedRecords returns a copy without the sessions that did not happen.
func removeSkippedRecords(records []Record) []Record {
	return slices.DeleteFunc(slices.Clone(records), func(record Record) bool { return record.Status == StatusSkipped })
}

// findLongestRunSec ignores walks outside the volume.
func findLongestRunSec(records []Record) int {
	longestSec := 0
	for _, record := range records {
		if record.Type != TypeWalk || !record.IsOptional {
			longestSec = max(longestSec, record.RunSec)
		}
	}
	return longestSec
}

// countConsecutiveDays returns how many days in a row have exertion, starting
// next to date and moving by step days.
func countConsecutiveDays(records []Record, date time.Time, step int) int {
	dayCount := 0
	for {
		date = addDays(date, step)
		if !slices.ContainsFunc(selectRecords(records, date, addDays(date, 1)), Record.isExertion) {
			return dayCount
		}
		dayCount++
	}
}
