package training

import (
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// findFirst returns the first row of query, or nil.
func findFirst[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}

// upsertRows inserts rows, replacing those with the same primary key.
func upsertRows[Row any](db *gorm.DB, rows []Row) error {
	if len(rows) == 0 {
		return nil
	}
	return db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&rows).Error
}
