package season_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/season"
)

// lisbonJanuaryEnd is the end of the season in which the test clock starts.
var lisbonJanuaryEnd = time.Date(2027, time.February, 1, 0, 0, 0, 0, time.UTC)

type fixture struct {
	*apitest.Server
	t *testing.T
}

func newFixture(t *testing.T) fixture {
	return fixture{Server: apitest.NewServer(t), t: t}
}

// addPoints reports whether the points of a workout that ended at endedAt were counted.
func (f fixture) addPoints(runner *apitest.Runner, points int, endedAt time.Time) bool {
	f.t.Helper()
	score := season.Score{Points: points, CellCount: points / 10, EndedAt: endedAt}
	isCounted, err := season.AddPoints(f.DB, runner.User, score, f.Clock.Now())
	require.NoError(f.t, err)
	return isCounted
}

func (f fixture) createScorer(name string, points int, options ...accounttest.Option) *apitest.Runner {
	f.t.Helper()
	runner := f.CreateRunner(append(options, accounttest.WithName(name))...)
	require.True(f.t, f.addPoints(runner, points, f.Clock.Now()))
	return runner
}

// createScorers returns runners in rank order, ten points apart, the last one with ten points.
func (f fixture) createScorers(runnerCount int) []*apitest.Runner {
	f.t.Helper()
	runners := make([]*apitest.Runner, runnerCount)
	for index := range runners {
		runners[index] = f.createScorer(fmt.Sprintf("Rank%d", index+1), (runnerCount-index)*10)
	}
	return runners
}

func getRanking(runner *apitest.Runner, query string) generated.Ranking {
	return apitest.Decode[generated.Ranking](runner.Get("/ranking?" + query))
}

func listPastSeasons(runner *apitest.Runner) []generated.PastSeason {
	return apitest.Decode[generated.PastSeasonList](runner.Get("/seasons")).Items
}

// formatEntries returns "rank name points" for each entry.
func formatEntries(ranking generated.Ranking) []string {
	var lines []string
	for _, entry := range ranking.Items {
		name := "anonymous"
		if entry.Runner != nil {
			name = entry.Runner.DisplayName
		}
		lines = append(lines, fmt.Sprintf("%d %s %d", entry.Rank, name, entry.Points))
	}
	return lines
}
