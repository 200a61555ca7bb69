package workout

import (
	"context"
	"encoding/xml"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
)

const gpxNamespace = "http://www.topografix.com/GPX/1/1"

type gpxDocument struct {
	XMLName   xml.Name     `xml:"gpx"`
	Namespace string       `xml:"xmlns,attr"`
	Version   string       `xml:"version,attr"`
	Creator   string       `xml:"creator,attr"`
	StartedAt time.Time    `xml:"metadata>time"`
	Name      string       `xml:"trk>name"`
	Type      string       `xml:"trk>type"`
	Segments  []gpxSegment `xml:"trk>trkseg"`
}

type gpxSegment struct {
	Points []gpxPoint `xml:"trkpt"`
}

// The coordinates are strings because GPX forbids the exponent that float64 may encode with.
type gpxPoint struct {
	Latitude  string    `xml:"lat,attr"`
	Longitude string    `xml:"lon,attr"`
	Time      time.Time `xml:"time"`
}

// ExportGPX returns the recorded fixes of one of userID's workouts as GPX 1.1, with a new segment
// after each pause.
func (s *Service) ExportGPX(ctx context.Context, userID, workoutID uuid.UUID) ([]byte, error) {
	db := s.db.WithContext(ctx)
	workout, err := findWorkout(db, userID, workoutID)
	if err != nil {
		return nil, err
	}
	stored, err := findTrack(db, workoutID)
	if err != nil {
		return nil, err
	}
	segments := toSegments(stored, workout.StartedAt)
	if len(segments) == 0 {
		return nil, apierror.Conflict("workout_has_no_route", "the workout has no GPS fixes")
	}

	document, err := xml.MarshalIndent(gpxDocument{
		Namespace: gpxNamespace,
		Version:   "1.1",
		Creator:   "Stridehold",
		StartedAt: workout.StartedAt,
		Name:      "Stridehold " + workout.LocalDate.Format(time.DateOnly),
		Type:      "running",
		Segments:  segments,
	}, "", " ")
	if err != nil {
		return nil, fmt.Errorf("encode GPX: %w", err)
	}
	return append([]byte(xml.Header), document...), nil
}

// toSegments omits the fixes that other apps would draw as spikes: those without a position, those
// out of order, and those recorded during a pause.
func toSegments(stored storedTrack, startedAt time.Time) []gpxSegment {
	var segments []gpxSegment
	pauseIndex, segmentPauseIndex, previousOffsetMs := 0, -1, -1
	for index, offsetMs := range stored.OffsetMs {
		latitude, longitude := stored.LatitudeMicrodegrees[index], stored.LongitudeMicrodegrees[index]
		if offsetMs <= previousOffsetMs || (latitude == 0 && longitude == 0) {
			continue
		}
		previousOffsetMs = offsetMs
		for pauseIndex < len(stored.PauseEndOffsetMs) && offsetMs >= stored.PauseEndOffsetMs[pauseIndex] {
			pauseIndex++
		}
		if pauseIndex < len(stored.PauseStartOffsetMs) && offsetMs > stored.PauseStartOffsetMs[pauseIndex] {
			continue
		}
		if segmentPauseIndex != pauseIndex {
			segments, segmentPauseIndex = append(segments, gpxSegment{}), pauseIndex
		}
		segment := &segments[len(segments)-1]
		segment.Points = append(segment.Points, gpxPoint{
			Latitude:  formatMicrodegrees(latitude),
			Longitude: formatMicrodegrees(longitude),
			Time:      startedAt.Add(time.Duration(offsetMs) * time.Millisecond),
		})
	}
	return segments
}

func formatMicrodegrees(microdegrees int) string {
	return strconv.FormatFloat(float64(microdegrees)/microdegreesPerDegree, 'f', 6, 64)
}
