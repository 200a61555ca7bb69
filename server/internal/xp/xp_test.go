package xp_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/database/databasetest"
	"stridehold/server/internal/xp"
)

func TestAwardCountsEachSourceOnce(t *testing.T) {
	db := databasetest.New(t).DB
	user, err := accounttest.CreateUser(db, time.Now())
	require.NoError(t, err)

	var addedAmounts []int
	for _, source := range []xp.Source{xp.SourceSession, xp.SourceSession, xp.SourceDistance} {
		added, err := xp.Award(db, xp.Entry{UserID: user.ID, Source: source, SourceID: "1", Amount: 50, AwardedAt: time.Now()})
		require.NoError(t, err)
		addedAmounts = append(addedAmounts, added)
	}

	user, err = account.FindUser(db, user.ID)
	require.NoError(t, err)
	assert.Equal(t, []int{50, 0, 50}, addedAmounts)
	assert.Equal(t, 100, user.XP)
}
