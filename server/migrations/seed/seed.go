// Package seed embeds the first rows of the content tables. Each directory is named after a table,
// and each of its files is a YAML list of rows keyed by column name.
package seed

import (
	"embed"
	"encoding/json"
	"fmt"
	"path"

	"github.com/goccy/go-yaml"
)

// Files holds the seed rows.
//
//go:embed exercises lessons
var Files embed.FS

// ReadRows returns the seed rows of table as a JSON array.
func ReadRows(table string) ([]byte, error) {
	entries, err := Files.ReadDir(table)
	if err != nil {
		return nil, err
	}
	var rows []map[string]any
	for _, entry := range entries {
		filePath := path.Join(table, entry.Name())
		document, err := Files.ReadFile(filePath)
		if err != nil {
			return nil, err
		}
		var fileRows []map[string]any
		if err := yaml.Unmarshal(document, &fileRows); err != nil {
			return nil, fmt.Errorf("parse seed file %s: %w", filePath, err)
		}
		rows = append(rows, fileRows...)
	}
	return json.Marshal(rows)
}
