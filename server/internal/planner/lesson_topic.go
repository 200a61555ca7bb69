package planner

// LessonTopic is the slug of the lesson that a session links to.
type LessonTopic string

// lessonTopics lists the topics that each session type rotates through.
var lessonTopics = map[SessionType][]LessonTopic{
	TypeEasy:      {"easy-pace", "posture", "cadence", "arm-swing", "foot-strike", "recovery"},
	TypeLong:      {"long-run", "fueling"},
	TypeTempo:     {"pacing", "breathing"},
	TypeThreshold: {"breathing", "pacing"},
	TypeIntervals: {"intervals", "warm-up"},
	TypeRunWalk:   {"run-walk", "easy-pace", "posture", "breathing", "cadence", "recovery"},
	TypeWalk:      {"easy-pace", "posture", "arm-swing"},
	TypeStrength:  {"strength"},
	TypeMobility:  {"mobility"},
	TypeTest:      {"mas"},
	TypeRace:      {"race-day"},
}
