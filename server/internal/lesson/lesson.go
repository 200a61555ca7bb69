package lesson

import (
	"encoding/xml"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"
)

// Lesson is a published lesson as one user sees it. Optional text is empty when absent.
type Lesson struct {
	ID                 string
	Topic              string
	Title              string
	Summary            string
	Body               string
	Drill              string
	DiagramSVG         string `gorm:"column:diagram_svg"`
	DiagramDescription string
	VideoURL           string
	ReadingMinutes     int
	XP                 int `gorm:"column:xp"`
	CompletedAt        *time.Time
}

// removeMalformedMedia clears a diagram or video address that a client could not show, and returns
// the causes.
func (l *Lesson) removeMalformedMedia() error {
	l.VideoURL = strings.TrimSpace(l.VideoURL)
	diagramErr := validateDiagram(l.DiagramSVG)
	if diagramErr != nil {
		l.DiagramSVG = ""
	}
	videoErr := validateVideoURL(l.VideoURL)
	if videoErr != nil {
		l.VideoURL = ""
	}
	return errors.Join(diagramErr, videoErr)
}

func validateDiagram(document string) error {
	if document == "" {
		return nil
	}
	var root struct {
		XMLName xml.Name `xml:"svg"`
		ViewBox string   `xml:"viewBox,attr"`
	}
	if err := xml.Unmarshal([]byte(document), &root); err != nil {
		return fmt.Errorf("diagram_svg is not an SVG document: %w", err)
	}
	if root.ViewBox == "" {
		return errors.New("diagram_svg has no viewBox attribute")
	}
	return nil
}

func validateVideoURL(address string) error {
	if address == "" {
		return nil
	}
	parsed, err := url.Parse(address)
	if err != nil || parsed.Scheme != "https" || parsed.Host == "" {
		return fmt.Errorf("video_url is %q, expected an HTTPS address", address)
	}
	return nil
}
