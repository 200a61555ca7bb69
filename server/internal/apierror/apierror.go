// Package apierror defines the errors that reach clients. Any other error becomes a 500.
package apierror

import (
	"errors"
	"maps"
	"net/http"
	"slices"
	"strings"
	"time"
)

// Error is a refusal with an HTTP status and a stable code.
type Error struct {
	Status  int
	Code    string
	Message string
	// Fields maps the dotted path of each rejected field to a snake_case reason code.
	Fields map[string]string
	// RetryAfter, when positive, is sent as the Retry-After header.
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns an error with the given status and code.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// NotFound reports a resource that does not exist or belongs to another user.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, "not_found", resource+" not found")
}

// Forbidden reports an action that the caller is not entitled to.
func Forbidden(code, message string) *Error {
	return New(http.StatusForbidden, code, message)
}

// Conflict reports an action that the current state does not allow.
func Conflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// InvalidFields reports rejected input, with a reason code for each field.
func InvalidFields(fields map[string]string) *Error {
	var descriptions []string
	for _, field := range slices.Sorted(maps.Keys(fields)) {
		descriptions = append(descriptions, field+" ("+fields[field]+")")
	}
	message := "invalid fields: " + strings.Join(descriptions, ", ")
	return &Error{Status: http.StatusBadRequest, Code: "validation_failed", Message: message, Fields: fields}
}

// InvalidField reports one rejected field.
func InvalidField(field, reason string) *Error {
	return InvalidFields(map[string]string{field: reason})
}

// HasCode reports whether err wraps an Error with the given code.
func HasCode(err error, code string) bool {
	apiError, isAPIError := errors.AsType[*Error](err)
	return isAPIError && apiError.Code == code
}
