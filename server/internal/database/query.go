package database

import (
	"errors"

	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
)

// TakeRow returns the first row of query. Without one it reports resource as not found, so that a
// row hidden from the caller is indistinguishable from a missing one.
func TakeRow[Row any](query *gorm.DB, resource string) (Row, error) {
	var row Row
	err := query.Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apierror.NotFound(resource)
	}
	return row, err
}

// FindRow returns the first row of query, or nil.
func FindRow[Row any](query *gorm.DB) (*Row, error) {
	var rows []Row
	if err := query.Limit(1).Find(&rows).Error; err != nil || len(rows) == 0 {
		return nil, err
	}
	return &rows[0], nil
}
