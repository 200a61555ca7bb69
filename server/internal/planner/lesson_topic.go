package planner

// LessonTopic is the topic of the lesson that a session links to.
type LessonTopic string

// lessonTopics lists the topics that each session type rotates through.
var lessonTopics = map[SessionType][]LessonTopic{
	TypeEasy:      {"pacing", "posture", "cadence", "arms", "foot-strike", "recovery"},
	TypeLong:      {"long-run", "pacing", "hills"},
	TypeTempo:     {"breathing", "pacing"},
	TypeThreshold: {"breathing", "warm-up"},
	TypeIntervals: {"intervals", "warm-up"},
	TypeRunWalk:   {"run-walk", "posture", "breathing", "cadence", "recovery", "foot-strike"},
	TypeWalk:      {"posture", "arms", "breathing"},
	TypeStrength:  {"strength"},
	TypeMobility:  {"mobility"},
	TypeTest:      {"test"},
	TypeRace:      {"race-day"},
}

// selectLessonTopic returns the next topic after the sessions of the same type
// in records.
func selectLessonTopic(sessionType SessionType, records []Record) LessonTopic {
	sessionCount := 0
	for _, record := range records {
		if record.Type == sessionType {
			sessionCount++
		}
	}
	topics := lessonTopics[sessionType]
	return topics[sessionCount%len(topics)]
}
