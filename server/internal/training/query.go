package training

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// upsertRows inserts rows, replacing those with the same primary key.
func upsertRows[Row any](db *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}
