package apitest

import (
	"slices"

	"github.com/stretchr/testify/require"

	"stridehold/server/internal/httpapi/generated"
)

// ListBadges returns the runner's earned and available badges.
func (r *Runner) ListBadges() []generated.BadgeProgress {
	r.t.Helper()
	return Decode[generated.BadgeList](r.Get("/badges")).Items
}

// FindBadge returns the runner's progress on the newest edition of the badge called code.
func (r *Runner) FindBadge(code string) generated.BadgeProgress {
	r.t.Helper()
	badges := r.ListBadges()
	index := slices.IndexFunc(badges, func(item generated.BadgeProgress) bool { return item.Badge.Code == code })
	require.GreaterOrEqual(r.t, index, 0, "badge %s is not listed", code)
	return badges[index]
}
