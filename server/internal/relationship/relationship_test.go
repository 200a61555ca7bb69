package relationship_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/relationship"
)

func TestIdentityIsShownOnlyWherePermitted(t *testing.T) {
	type counterpart = relationship.Counterpart
	tests := map[string]struct {
		counterpart     counterpart
		isNamedSocially bool
		isNamedOnTheMap bool
	}{
		"adult who hides their name":  {counterpart{}, true, false},
		"adult who shows their name":  {counterpart{IsNamedOnMap: true}, true, true},
		"friend who hides their name": {counterpart{IsFriend: true}, true, false},
		"blocked adult":               {counterpart{IsNamedOnMap: true, IsBlocked: true}, false, false},
		"minor who is a stranger":     {counterpart{IsNamedOnMap: true, IsMinor: true}, false, false},
		"minor who is a friend":       {counterpart{IsNamedOnMap: true, IsMinor: true, IsFriend: true}, true, true},
		"minor who is the viewer":     {counterpart{IsMinor: true, IsViewer: true}, true, true},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.isNamedSocially, test.counterpart.GetSocialIdentity() != nil)
			assert.Equal(t, test.isNamedOnTheMap, test.counterpart.GetTerritoryIdentity() != nil)
		})
	}
}
