package exercise

// Exercise is a row of the catalogue. Exactly one of RepCount and DurationSec is set.
type Exercise struct {
	Definition
	Name          string
	SetCount      int
	RepCount      *int
	Purpose       string
	Cues          []string `gorm:"serializer:json"`
	CommonMistake string
	FigureJSON    []byte `gorm:"column:figure"`
	// Figure is nil when FigureJSON is absent or malformed.
	Figure *Figure `gorm:"-"`
}
