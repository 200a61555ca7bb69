package exercise

import (
	"encoding/json"
	"errors"
	"fmt"
	"slices"
)

const (
	maxCoordinateCm = 400
	maxPointCount   = 20
	armJointCount   = 3
	legJointCount   = 4
)

var (
	poseViews = []string{"side", "front"}
	propKinds = []string{"wall", "chair", "step", "mat", "towel", "band", "weight", "arrow"}
)

// Point is [x, y] in centimetres, to the right and above the floor.
type Point = []float64

// Figure is the drawing of an exercise.
type Figure struct {
	Start Pose `json:"start"`
	End   Pose `json:"end"`
}

// Pose holds joint positions. An arm is shoulder, elbow and wrist; a leg is hip, knee, ankle and toe.
type Pose struct {
	View    string  `json:"view"`
	Head    Point   `json:"head"`
	Spine   []Point `json:"spine"`
	NearArm []Point `json:"nearArm"`
	FarArm  []Point `json:"farArm"`
	NearLeg []Point `json:"nearLeg"`
	FarLeg  []Point `json:"farLeg"`
	Props   []Prop  `json:"props"`
}

// Prop is an object or a motion arrow drawn with a pose.
type Prop struct {
	Kind   string  `json:"kind"`
	Points []Point `json:"points"`
}

func parseFigure(document []byte) (*Figure, error) {
	var figure Figure
	if err := json.Unmarshal(document, &figure); err != nil {
		return nil, err
	}
	if err := figure.Start.validate(); err != nil {
		return nil, fmt.Errorf("start pose: %w", err)
	}
	if err := figure.End.validate(); err != nil {
		return nil, fmt.Errorf("end pose: %w", err)
	}
	return &figure, nil
}

func (p Pose) validate() error {
	if !slices.Contains(poseViews, p.View) {
		return fmt.Errorf("view is %q, expected one of %v", p.View, poseViews)
	}
	for _, prop := range p.Props {
		if !slices.Contains(propKinds, prop.Kind) {
			return fmt.Errorf("prop kind is %q, expected one of %v", prop.Kind, propKinds)
		}
		if err := validatePoints(prop.Kind, prop.Points, 2, maxPointCount); err != nil {
			return err
		}
	}
	return errors.Join(
		validatePoints("head", []Point{p.Head}, 1, 1),
		validatePoints("spine", p.Spine, 2, maxPointCount),
		validatePoints("nearArm", p.NearArm, armJointCount, armJointCount),
		validatePoints("farArm", p.FarArm, armJointCount, armJointCount),
		validatePoints("nearLeg", p.NearLeg, legJointCount, legJointCount),
		validatePoints("farLeg", p.FarLeg, legJointCount, legJointCount),
	)
}

func validatePoints(name string, points []Point, minCount, maxCount int) error {
	if len(points) < minCount || len(points) > maxCount {
		return fmt.Errorf("%s has %d points, expected %d to %d", name, len(points), minCount, maxCount)
	}
	for _, point := range points {
		if len(point) != 2 || slices.Min(point) < -maxCoordinateCm || slices.Max(point) > maxCoordinateCm {
			return fmt.Errorf("%s has the point %v, expected [x, y] within ±%d cm", name, point, maxCoordinateCm)
		}
	}
	return nil
}
