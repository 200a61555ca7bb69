package clock_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/clock"
)

func TestLoadLocationRefusesNamesThatAreNotInTheIANADatabase(t *testing.T) {
	for _, name := range []string{"", "Local", "Europe//Lisbon", "./Europe/Lisbon", "Europe/Atlantis"} {
		_, err := clock.LoadLocation(name)

		assert.Error(t, err, name)
	}
}
