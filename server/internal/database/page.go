package database

import (
	"encoding/base64"
	"encoding/json"

	"stridehold/server/internal/apierror"
)

const defaultPageLimit = 20

// PageRequest selects one page of a keyset-paginated list.
type PageRequest struct {
	// Cursor is empty for the first page.
	Cursor string
	Limit  int
}

// NewPageRequest applies defaults to the optional cursor and limit query parameters.
func NewPageRequest(cursor *string, limit *int) PageRequest {
	request := PageRequest{Limit: defaultPageLimit}
	if cursor != nil {
		request.Cursor = *cursor
	}
	if limit != nil {
		request.Limit = *limit
	}
	return request
}

// Page is one page of a list. NextCursor is nil on the last page.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// DecodeCursor returns the sort key of the previous page's last row, or nil for the first page.
func DecodeCursor[Key any](request PageRequest) (*Key, error) {
	if request.Cursor == "" {
		return nil, nil
	}
	var key Key
	keyJSON, err := base64.RawURLEncoding.DecodeString(request.Cursor)
	if err != nil || json.Unmarshal(keyJSON, &key) != nil {
		return nil, apierror.InvalidField("cursor", "invalid")
	}
	return &key, nil
}

// NewPage builds a page from rows queried with LIMIT request.Limit + 1. getKey returns a row's sort
// key, which clients can read, so it must hold nothing secret.
func NewPage[Item, Key any](rows []Item, request PageRequest, getKey func(Item) Key) (Page[Item], error) {
	if len(rows) <= request.Limit {
		return Page[Item]{Items: rows}, nil
	}
	items := rows[:request.Limit]
	keyJSON, err := json.Marshal(getKey(items[len(items)-1]))
	if err != nil {
		return Page[Item]{}, err
	}
	return Page[Item]{Items: items, NextCursor: new(base64.RawURLEncoding.EncodeToString(keyJSON))}, nil
}
