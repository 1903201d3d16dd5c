package rowsync

import "time"

// An offset can move a valid RFC 3339 time into a UTC year that JSON cannot encode, which would fail every later pull.
const (
	minYear = 1900
	maxYear = 9999
)

// IsValidTime reports whether value is nil or can be stored and returned.
func IsValidTime(value *time.Time) bool {
	return value == nil || (value.UTC().Year() >= minYear && value.UTC().Year() <= maxYear)
}
