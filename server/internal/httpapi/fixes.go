package httpapi

import (
	"errors"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/track"
)

func fromFixes(fixes generated.Fixes) track.Fixes {
	return track.Fixes{OffsetMs: fixes.OffsetMs, Latitude: fixes.Latitude, Longitude: fixes.Longitude, AccuracyM: fixes.AccuracyM}
}

// toTrackAPIError turns a *track.ValidationError into a 400, and returns any other error unchanged.
func toTrackAPIError(err error) error {
	trackError, isTrackError := errors.AsType[*track.ValidationError](err)
	if !isTrackError {
		return err
	}
	refusal := apierror.InvalidField(trackError.Field, "invalid")
	refusal.Message = trackError.Error()
	return refusal
}
