package clock_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/clock"
)

func TestPeriodsFollowLocalMidnightAcrossDaylightSaving(t *testing.T) {
	berlin, err := clock.LoadLocation("Europe/Berlin")
	require.NoError(t, err)

	weeks := clock.ListPeriods(time.Date(2027, time.March, 22, 0, 0, 0, 0, time.UTC), 7, 2, berlin)

	assert.Equal(t, "2027-03-21T23:00:00Z", weeks.StartTimes[0].UTC().Format(time.RFC3339))
	assert.Equal(t, "2027-03-28T22:00:00Z", weeks.EndTimes[0].UTC().Format(time.RFC3339))
	assert.Equal(t, weeks.EndTimes[0], weeks.StartTimes[1])
	assert.Equal(t, "2027-03-29", weeks.StartDates[1].Format(time.DateOnly))
}
