package healthsample

import "time"

const (
	typeHeartRate = "hr"
	typeSteps     = "steps"
	typeCalories  = "calories"

	aggregateSource = "aggregate"
)

// Batch is one page of an import.
type Batch struct {
	HeartRates  []HeartRate
	DailyTotals []DailyTotal
}

// HeartRate is one measurement.
type HeartRate struct {
	At     time.Time
	BPM    int
	Source string
}

// DailyTotal is the health store's aggregate for Date, which is midnight UTC. A nil value leaves
// the stored one unchanged.
type DailyTotal struct {
	Date     time.Time
	Steps    *int
	Calories *int
}

// sampleColumns holds rows of health_samples as parallel arrays.
type sampleColumns struct {
	types   []string
	times   []time.Time
	values  []int
	sources []string
}

func (c *sampleColumns) appendRow(sampleType string, sampledAt time.Time, value int, source string) {
	c.types = append(c.types, sampleType)
	c.times = append(c.times, sampledAt)
	c.values = append(c.values, value)
	c.sources = append(c.sources, source)
}

func (b Batch) buildColumns() sampleColumns {
	var columns sampleColumns
	for _, heartRate := range b.HeartRates {
		columns.appendRow(typeHeartRate, heartRate.At, heartRate.BPM, heartRate.Source)
	}
	for _, total := range b.DailyTotals {
		if total.Steps != nil {
			columns.appendRow(typeSteps, total.Date, *total.Steps, aggregateSource)
		}
		if total.Calories != nil {
			columns.appendRow(typeCalories, total.Date, *total.Calories, aggregateSource)
		}
	}
	return columns
}
