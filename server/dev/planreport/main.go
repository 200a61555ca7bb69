// Planreport prints the plans of one runner profile as JSON. It needs no database.
//
// Usage:
//
//	go run ./dev/planreport PROFILE.json
package main

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"os"

	"stridehold/server/internal/planner"
)

func main() {
	if err := run(os.Args[1:], os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, "planreport:", err)
		os.Exit(1)
	}
}

func run(arguments []string, output io.Writer) error {
	if len(arguments) != 1 {
		return errors.New("usage: planreport PROFILE.json")
	}
	content, err := os.ReadFile(arguments[0]) //nolint:gosec // The developer names the file.
	if err != nil {
		return err
	}
	var runnerProfile profile
	if err := json.Unmarshal(content, &runnerProfile); err != nil {
		return fmt.Errorf("decode %s: %w", arguments[0], err)
	}
	input, err := runnerProfile.buildInput()
	if err != nil {
		return err
	}
	months, err := planner.ProjectMonths(input, runnerProfile.MonthCount, runnerProfile.CompletionRate)
	if err != nil {
		return err
	}
	return json.NewEncoder(output).Encode(newReport(months))
}
