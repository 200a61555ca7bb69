// Package planner holds every training rule. It is pure: it uses no database,
// clock or randomness, so equal inputs give equal plans.
//
// A date is a time.Time at midnight UTC that stands for the runner's local
// calendar day; the zero value means "none". Durations are in seconds.
// docs/training.md describes the rules.
package planner
