package territory_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"github.com/uber/h3-go/v4"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

const day = 24 * time.Hour

// porto is far enough from Lisbon to share no cell or viewport with it.
var porto = track.Coordinate{Latitude: 41.1496, Longitude: -8.611}

func getCell(runner *apitest.Runner, cell h3.Cell) generated.CellDetail {
	return apitest.Decode[generated.CellDetail](runner.Get("/cells/" + cell.String()))
}

func getTerritory(runner *apitest.Runner) generated.Territory {
	return apitest.Decode[generated.Territory](runner.Get("/territory"))
}

func listAlerts(runner *apitest.Runner) []generated.Alert {
	return apitest.Decode[generated.AlertPage](runner.Get("/alerts")).Items
}

func formatViewportPath(center track.Coordinate, radiusDegrees float64) string {
	return fmt.Sprintf("/cells?north=%f&south=%f&east=%f&west=%f",
		center.Latitude+radiusDegrees, center.Latitude-radiusDegrees,
		center.Longitude+radiusDegrees, center.Longitude-radiusDegrees)
}

func getViewport(runner *apitest.Runner, center track.Coordinate, radiusDegrees float64) generated.ViewportCells {
	return apitest.Decode[generated.ViewportCells](runner.Get(formatViewportPath(center, radiusDegrees)))
}

func formatCells(cells []h3.Cell) []string {
	indexes := make([]string, len(cells))
	for position, cell := range cells {
		indexes[position] = cell.String()
	}
	return indexes
}

func queryInteger(t *testing.T, server *apitest.Server, query string, arguments ...any) int {
	t.Helper()
	var value int
	require.NoError(t, server.DB.Raw(query, arguments...).Scan(&value).Error)
	return value
}

func getSeasonPoints(t *testing.T, server *apitest.Server, runner *apitest.Runner) int {
	t.Helper()
	return queryInteger(t, server, "SELECT coalesce(sum(points), 0) FROM ranking_entries WHERE user_id = ?", runner.ID)
}
