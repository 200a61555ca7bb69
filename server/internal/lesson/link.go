package lesson

import (
	"fmt"

	"gorm.io/gorm"
)

// Link is what a session shows of its lesson.
type Link struct {
	ID             string
	Topic          string
	Title          string
	ReadingMinutes int
	XP             int `gorm:"column:xp"`
}

// LoadLinksByTopic returns the first published lesson of each topic.
func LoadLinksByTopic(tx *gorm.DB) (map[string]Link, error) {
	var links []Link
	err := tx.Raw(`
		SELECT DISTINCT ON (topic) id, topic, title, reading_minutes, xp
		FROM lessons WHERE is_published
		ORDER BY topic, position, id`).Scan(&links).Error
	if err != nil {
		return nil, fmt.Errorf("load lesson links: %w", err)
	}
	linksByTopic := make(map[string]Link, len(links))
	for _, link := range links {
		linksByTopic[link.Topic] = link
	}
	return linksByTopic, nil
}
