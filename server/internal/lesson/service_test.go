package lesson_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/lesson"
	"stridehold/server/internal/xp"
)

const (
	seedLessonCount = 16
	completionPath  = "/lessons/run-tall/completion"
)

func listLessons(runner *apitest.Runner) []generated.Lesson {
	return apitest.Decode[generated.LessonList](runner.Get("/lessons")).Items
}

func completeLesson(runner *apitest.Runner) generated.LessonCompletion {
	return apitest.Decode[generated.LessonCompletion](runner.Put(completionPath, nil))
}

func updateFirstLesson(t *testing.T, server *apitest.Server, column string, value any) {
	t.Helper()
	require.NoError(t, server.DB.Table("lessons").Where("id = 'run-tall'").Update(column, value).Error)
}

func sumLessonXP(t *testing.T, server *apitest.Server, runner *apitest.Runner) int {
	t.Helper()
	var total int
	require.NoError(t, server.DB.Table("xp_awards").Select("sum(amount)").
		Where("user_id = ? AND source = ?", runner.ID, xp.SourceLesson).Scan(&total).Error)
	return total
}

func TestEverySeedLessonHasADiagramAndADrill(t *testing.T) {
	lessons := listLessons(apitest.NewServer(t).CreateRunner())

	require.Len(t, lessons, seedLessonCount)
	for _, item := range lessons {
		require.NotNil(t, item.Diagram, item.ID)
		assert.NotEmpty(t, item.Diagram.Description, item.ID)
		assert.NotNil(t, item.Drill, item.ID)
	}
}

func TestLessonThatAnEditorAddsIsListedLast(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO lessons (id, topic, title, body, video_url)
		VALUES ('rain', 'weather', 'Run in the rain', 'Wear a cap.', ' https://example.com/rain ')`).Error)

	lessons := listLessons(server.CreateRunner())

	assert.Equal(t, generated.Lesson{
		ID:             "rain",
		Topic:          "weather",
		Title:          "Run in the rain",
		Body:           "Wear a cap.",
		VideoURL:       new("https://example.com/rain"),
		ReadingMinutes: 1,
		Xp:             20,
	}, lessons[seedLessonCount])
}

func TestMalformedDiagramIsLeftOutOfItsLesson(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	for _, document := range []string{`<svg viewBox="0 0 1 1"><g></svg>`, `<svg/>`, `<p viewBox="0 0 1 1"/>`, "a drawing"} {
		updateFirstLesson(t, server, "diagram_svg", document)

		lessons := listLessons(runner)

		assert.Len(t, lessons, seedLessonCount)
		assert.Nil(t, lessons[0].Diagram, document)
	}
}

func TestVideoAddressWithoutHTTPSIsLeftOut(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	for _, address := range []string{"http://example.com/video", "example.com/video", "coming soon"} {
		updateFirstLesson(t, server, "video_url", address)

		assert.Nil(t, listLessons(runner)[0].VideoURL, address)
	}
}

func TestUnpublishedLessonIsNeitherListedNorCompletable(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	updateFirstLesson(t, server, "is_published", false)

	assert.Len(t, listLessons(runner), seedLessonCount-1)
	runner.Put(completionPath, nil).RequireError(http.StatusNotFound, "not_found")
}

func TestCompletionAwardsTheXPSetOnTheLesson(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	updateFirstLesson(t, server, "xp", 35)

	assert.Equal(t, 35, completeLesson(runner).XpEarned)
	assert.Equal(t, 35, sumLessonXP(t, server, runner))
}

func TestRepeatedCompletionKeepsItsTimeAndAwardsNothing(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	completeLesson(runner)
	server.Clock.Advance(time.Hour)

	assert.Equal(t, generated.LessonCompletion{CompletedAt: apitest.StartTime}, completeLesson(runner))
	assert.Equal(t, 20, sumLessonXP(t, server, runner))
}

func TestConcurrentCompletionsAwardOnce(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	var group sync.WaitGroup
	for range 4 {
		group.Go(func() {
			_, err := server.Lesson.CompleteLesson(t.Context(), runner.ID, "run-tall")
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.Equal(t, 20, sumLessonXP(t, server, runner))
}

func TestFirstCompletionCountsTowardsABadge(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()

	completeLesson(runner)

	var badgeCount int64
	require.NoError(t, server.DB.Table("badge_awards").Where("user_id = ?", runner.ID).Count(&badgeCount).Error)
	assert.EqualValues(t, 1, badgeCount)
}

func TestCompletionShowsOnlyForItsRunner(t *testing.T) {
	server := apitest.NewServer(t)
	runner := server.CreateRunner()
	completeLesson(runner)

	assert.Equal(t, &apitest.StartTime, listLessons(runner)[0].CompletedAt)
	assert.Nil(t, listLessons(server.CreateRunner())[0].CompletedAt)
}

func TestTopicLinksToItsFirstPublishedLesson(t *testing.T) {
	server := apitest.NewServer(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO lessons (id, topic, position, title, body, is_published)
		VALUES ('draft', 'posture', 1, 'Draft', 'Text', false), ('later', 'posture', 11, 'Later', 'Text', true)`).Error)

	links, err := lesson.LoadLinksByTopic(server.DB)

	require.NoError(t, err)
	assert.Equal(t, lesson.Link{ID: "run-tall", Topic: "posture", Title: "Run tall", ReadingMinutes: 2, XP: 20}, links["posture"])
}
