// Package relationship holds the rules that every feature shares about how one user appears to
// another: friendship, blocking and anonymity.
package relationship

import "github.com/google/uuid"

// Runner is the identity of a user that a viewer may see.
type Runner struct {
	ID          uuid.UUID
	DisplayName string
	PhotoID     *uuid.UUID
}

// Counterpart is a user as related to a viewer. Embed it in a row struct and select its columns
// with SelectCounterpart.
type Counterpart struct {
	CounterpartID      uuid.UUID
	CounterpartName    string
	CounterpartPhotoID *uuid.UUID
	IsNamedOnMap       bool
	IsViewer           bool
	IsFriend           bool
	IsBlocked          bool
	IsMinor            bool
}

// GetSocialIdentity returns the identity for rankings, comments and social alerts. It is nil for a
// blocked user and for a minor who is not the viewer's friend.
func (c Counterpart) GetSocialIdentity() *Runner {
	isAnonymous := c.IsBlocked || (c.IsMinor && !c.IsFriend)
	if isAnonymous && !c.IsViewer {
		return nil
	}
	return &Runner{ID: c.CounterpartID, DisplayName: c.CounterpartName, PhotoID: c.CounterpartPhotoID}
}

// GetTerritoryIdentity returns the identity for cells and invasion alerts. These reveal where a
// user runs, so it is also nil until that user chooses to show their name.
func (c Counterpart) GetTerritoryIdentity() *Runner {
	if !c.IsNamedOnMap && !c.IsViewer {
		return nil
	}
	return c.GetSocialIdentity()
}
