package httpapi

import (
	"stridehold/server/internal/account"
	"stridehold/server/internal/alert"
	"stridehold/server/internal/badge"
	"stridehold/server/internal/billing"
	"stridehold/server/internal/exercise"
	"stridehold/server/internal/healthsample"
	"stridehold/server/internal/lesson"
	"stridehold/server/internal/progress"
	"stridehold/server/internal/season"
	"stridehold/server/internal/social"
	"stridehold/server/internal/territory"
	"stridehold/server/internal/training"
	"stridehold/server/internal/workout"
)

// Handlers implements the generated strict interface, with one file of methods for each feature.
type Handlers struct {
	Account      *account.Service
	Alert        *alert.Service
	Badge        *badge.Service
	Billing      *billing.Service
	Exercise     *exercise.Service
	HealthSample *healthsample.Service
	Lesson       *lesson.Service
	Progress     *progress.Service
	Season       *season.Service
	Social       *social.Service
	Territory    *territory.Service
	Training     *training.Service
	Workout      *workout.Service
}
