package httpapi

import (
	"context"

	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/lesson"
)

// ListLessons implements GET /lessons.
func (h *Handlers) ListLessons(ctx context.Context, _ generated.ListLessonsRequestObject) (generated.ListLessonsResponseObject, error) {
	lessons, err := h.Lesson.ListLessons(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.ListLessons200JSONResponse{Items: mapSlice(lessons, toLesson)}, nil
}

// CompleteLesson implements PUT /lessons/{lessonId}/completion.
func (h *Handlers) CompleteLesson(ctx context.Context, request generated.CompleteLessonRequestObject) (generated.CompleteLessonResponseObject, error) {
	completion, err := h.Lesson.CompleteLesson(ctx, getUserID(ctx), request.LessonID)
	if err != nil {
		return nil, err
	}
	return generated.CompleteLesson200JSONResponse{CompletedAt: completion.CompletedAt, XpEarned: completion.XPEarned}, nil
}

func toLesson(row lesson.Lesson) generated.Lesson {
	converted := generated.Lesson{
		ID:             row.ID,
		Topic:          row.Topic,
		Title:          row.Title,
		Summary:        row.Summary,
		Body:           row.Body,
		Drill:          omitZero(row.Drill),
		VideoURL:       omitZero(row.VideoURL),
		ReadingMinutes: row.ReadingMinutes,
		Xp:             row.XP,
		CompletedAt:    row.CompletedAt,
	}
	if row.DiagramSVG != "" {
		converted.Diagram = &generated.LessonDiagram{Svg: row.DiagramSVG, Description: row.DiagramDescription}
	}
	return converted
}
