package alert

import (
	"context"
	"fmt"
	"time"
)

const (
	readAlertRetention = 180 * 24 * time.Hour
	deletionBatchSize  = 5000
)

// DeleteExpired deletes the read alerts that are older than readAlertRetention. It skips rows that
// an account deletion has locked, because waiting for them could deadlock.
func (s *Service) DeleteExpired(ctx context.Context) error {
	cutoff := s.clock.Now().Add(-readAlertRetention)
	for {
		result := s.db.WithContext(ctx).Exec(`
			DELETE FROM alerts WHERE id = ANY(ARRAY(
				SELECT id FROM alerts WHERE is_read AND created_at < $1 LIMIT $2 FOR UPDATE SKIP LOCKED
			))`, cutoff, deletionBatchSize)
		if result.Error != nil {
			return fmt.Errorf("delete expired alerts: %w", result.Error)
		}
		if result.RowsAffected < deletionBatchSize {
			return nil
		}
	}
}
