package api

import (
	"database/sql"
	"database/sql/driver"
	"fmt"
	"time"
)

const (
	instantLayout = "2006-01-02T15:04:05.000Z"
	minYear       = 1900
	maxYear       = 9999
)

// Instant is the contract's date-time: UTC with millisecond precision, so that equal instants compare equal with ==.
type Instant struct{ utc time.Time }

// NewInstant converts value to UTC and truncates it to milliseconds.
func NewInstant(value time.Time) Instant {
	return Instant{value.UTC().Truncate(time.Millisecond)}
}

// ParseInstant parses an RFC 3339 timestamp.
func ParseInstant(text string) (Instant, error) {
	value, err := parseTime(time.RFC3339, text, "an RFC 3339 timestamp")
	return NewInstant(value), err
}

// Time returns the instant in UTC.
func (i Instant) Time() time.Time { return i.utc }

// Before reports whether i is earlier than other.
func (i Instant) Before(other Instant) bool { return i.utc.Before(other.utc) }

// String formats the instant like JavaScript's Date.toISOString.
func (i Instant) String() string { return i.utc.Format(instantLayout) }

// MarshalText implements encoding.TextMarshaler.
func (i Instant) MarshalText() ([]byte, error) { return []byte(i.String()), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (i *Instant) UnmarshalText(text []byte) (err error) {
	*i, err = ParseInstant(string(text))
	return err
}

// Value implements driver.Valuer.
func (i Instant) Value() (driver.Value, error) { return i.utc, nil }

// Scan implements sql.Scanner.
func (i *Instant) Scan(source any) error {
	var value sql.NullTime
	err := value.Scan(source)
	*i = NewInstant(value.Time)
	return err
}

// Date is the contract's date: a calendar day without a time zone.
type Date struct{ midnightUTC time.Time }

// ParseDate parses a date in the form YYYY-MM-DD.
func ParseDate(text string) (Date, error) {
	value, err := parseTime(time.DateOnly, text, "an existing date in the form YYYY-MM-DD")
	return Date{value}, err
}

// Time returns the start of the day in UTC.
func (d Date) Time() time.Time { return d.midnightUTC }

// MarshalText implements encoding.TextMarshaler.
func (d Date) MarshalText() ([]byte, error) { return []byte(d.midnightUTC.Format(time.DateOnly)), nil }

// UnmarshalText implements encoding.TextUnmarshaler.
func (d *Date) UnmarshalText(text []byte) (err error) {
	*d, err = ParseDate(string(text))
	return err
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) { return d.midnightUTC, nil }

// Scan implements sql.Scanner.
func (d *Date) Scan(source any) error {
	var value sql.NullTime
	err := value.Scan(source)
	*d = Date{value.Time.UTC()}
	return err
}

func parseTime(layout, text, description string) (time.Time, error) {
	value, err := time.Parse(layout, text)
	value = value.UTC()
	if err != nil || value.Year() < minYear || value.Year() > maxYear {
		return time.Time{}, fmt.Errorf("must be %s between the years %d and %d", description, minYear, maxYear)
	}
	return value, nil
}
