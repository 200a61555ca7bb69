package social

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
)

// ReportSubject is the kind of thing that a report is about.
type ReportSubject string

// The subjects of a report.
const (
	SubjectUser    ReportSubject = "user"
	SubjectPost    ReportSubject = "post"
	SubjectComment ReportSubject = "comment"
)

// Report is a complaint for the operator to review.
type Report struct {
	Subject   ReportSubject
	SubjectID uuid.UUID
	Reason    string
}

// CreateReport stores report with a copy of the reported text. A reported post or comment is hidden
// from the viewer from then on.
func (s *Service) CreateReport(ctx context.Context, viewerID uuid.UUID, report Report) error {
	db, viewer := s.db.WithContext(ctx), s.newViewer(viewerID)

	// A repeated report could not find its post again, since the first one has hidden it.
	update := db.Exec("UPDATE reports SET reason = $4 WHERE user_id = $1 AND subject = $2 AND subject_id = $3",
		viewerID, report.Subject, report.SubjectID, report.Reason)
	if update.Error != nil || update.RowsAffected > 0 {
		return update.Error
	}

	reported, err := findReportedContent(db, viewer, report)
	if err != nil {
		return err
	}
	if reported.IsViewer {
		return apierror.InvalidField("subjectId", "self")
	}
	return db.Exec(`
		INSERT INTO reports (user_id, subject, subject_id, reported_user_id, reported_text, reason, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7)
		ON CONFLICT DO NOTHING`,
		viewerID, report.Subject, report.SubjectID, reported.CounterpartID, reported.Text, report.Reason, viewer.now).Error
}

func findReportedContent(tx *gorm.DB, viewer viewer, report Report) (content, error) {
	switch report.Subject {
	case SubjectPost:
		return findVisiblePost(tx, viewer, report.SubjectID)
	case SubjectComment:
		return findComment(tx, viewer, report.SubjectID)
	default:
		return findUser(tx, viewer, report.SubjectID)
	}
}
