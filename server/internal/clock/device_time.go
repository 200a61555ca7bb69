package clock

import "time"

const maxDeviceOffset = 2 * time.Minute

// CorrectDeviceTime converts a reading of a phone's clock to the server's clock. sentAt is the
// phone's time at now. An offset up to 2 minutes is kept, and the result is never after now.
func CorrectDeviceTime(reading, sentAt, now time.Time) time.Time {
	if now.Sub(sentAt).Abs() > maxDeviceOffset {
		reading = now.Add(reading.Sub(sentAt))
	}
	if reading.After(now) {
		reading = now
	}
	return reading.UTC().Truncate(time.Microsecond)
}
