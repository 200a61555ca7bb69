// Command trackreport prints the distance, validity and captured cells of GPS
// recordings, one JSON line a file. docs/recording.md describes the format.
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"math"
	"os"

	"stridehold/server/internal/track"
)

type recording struct {
	Name   string `json:"name"`
	Pauses []struct {
		StartOffsetSec float64 `json:"startOffsetSec"`
		EndOffsetSec   float64 `json:"endOffsetSec"`
	} `json:"pauses"`
	Fixes []struct {
		OffsetSec float64 `json:"offsetSec"`
		Latitude  float64 `json:"latitude"`
		Longitude float64 `json:"longitude"`
		// A null accuracy decodes as 0, which counts as good.
		AccuracyM float64 `json:"accuracyM"`
	} `json:"fixes"`
}

type report struct {
	Name          string   `json:"name"`
	DistanceM     int      `json:"distanceM"`
	IsValid       bool     `json:"isValid"`
	CellsCaptured []string `json:"cellsCaptured"`
}

func main() {
	if err := writeReports(os.Stdout, os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "trackreport:", err)
		os.Exit(1)
	}
}

func writeReports(output io.Writer, paths []string) error {
	if len(paths) == 0 {
		return errors.New("expected at least one FILE argument")
	}
	encoder := json.NewEncoder(output)
	for _, path := range paths {
		result, err := buildReport(path)
		if err != nil {
			return fmt.Errorf("%s: %w", path, err)
		}
		if err := encoder.Encode(result); err != nil {
			return fmt.Errorf("write report: %w", err)
		}
	}
	return nil
}

func buildReport(path string) (report, error) {
	content, err := os.ReadFile(path) //nolint:gosec // Reading the files named on the command line is the purpose of the tool.
	if err != nil {
		return report{}, err
	}
	var input recording
	if err := json.Unmarshal(content, &input); err != nil {
		return report{}, err
	}

	var fixes track.Fixes
	for _, fix := range input.Fixes {
		fixes.OffsetMs = append(fixes.OffsetMs, convertToMs(fix.OffsetSec))
		fixes.Latitude = append(fixes.Latitude, fix.Latitude)
		fixes.Longitude = append(fixes.Longitude, fix.Longitude)
		fixes.AccuracyM = append(fixes.AccuracyM, fix.AccuracyM)
	}
	var pauses []track.Interval
	for _, pause := range input.Pauses {
		pauses = append(pauses, track.Interval{StartOffsetMs: convertToMs(pause.StartOffsetSec), EndOffsetMs: convertToMs(pause.EndOffsetSec)})
	}
	if err := errors.Join(fixes.Validate(), track.ValidatePauses(pauses)); err != nil {
		return report{}, err
	}

	analyzed := track.Analyze(fixes, pauses)
	result := report{
		Name:          input.Name,
		DistanceM:     int(math.Round(analyzed.DistanceM())),
		IsValid:       !analyzed.ExceedsSpeedLimit(),
		CellsCaptured: []string{},
	}
	if result.IsValid {
		for _, cell := range analyzed.CapturedCells() {
			result.CellsCaptured = append(result.CellsCaptured, cell.String())
		}
	}
	return result, nil
}

func convertToMs(seconds float64) int {
	return int(math.Round(seconds * 1000))
}
