package httpapi

import (
	"time"

	"github.com/oapi-codegen/runtime/types"
)

// mapSlice converts each item. The result is never nil, so it encodes as [] and not as null.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// mapOptional converts a value that may be absent.
func mapOptional[From, To any](value *From, convert func(From) To) *To {
	if value == nil {
		return nil
	}
	return new(convert(*value))
}

// convertStrings converts between plain strings and generated enums, never returning nil.
func convertStrings[To, From ~string](values []From) []To {
	return mapSlice(values, func(value From) To { return To(value) })
}

// omitZero makes a zero value absent from the response.
func omitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return &value
}

// valueOrZero reads an optional request field.
func valueOrZero[Value any](value *Value) Value {
	if value == nil {
		var zero Value
		return zero
	}
	return *value
}

func toDate(date time.Time) types.Date {
	return types.Date{Time: date}
}

func fromDate(date types.Date) time.Time {
	return date.Time
}
