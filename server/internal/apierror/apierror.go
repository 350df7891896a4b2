// Package apierror defines the errors that are reported to clients. Any other error is logged and answered with a 5xx.
package apierror

import (
	"time"

	"wegbuch/server/api"
)

// Error is a rejected request. Its Message is sent to the client.
type Error struct {
	Code    api.APIErrorCode
	Message string
	// Field names the invalid parameter or body field, if there is one.
	Field string
	// RetryAfter is set if the same request can succeed later.
	RetryAfter time.Duration
}

func (e *Error) Error() string { return e.Message }

// Errors that several packages report.
var (
	ErrUnauthorized   = &Error{Code: api.APIErrorCodeUnauthorized, Message: "session token is missing, invalid, revoked or expired"}
	ErrAccountDeleted = &Error{Code: api.APIErrorCodeAccountDeleted, Message: "account is deleted"}
	ErrUnavailable    = &Error{Code: api.APIErrorCodeUnavailable, Message: "a dependency of the server is unreachable or too slow"}
)

// NewInvalidField reports that field violates a rule, which reason describes.
func NewInvalidField(field, reason string) *Error {
	return &Error{Code: api.APIErrorCodeInvalidRequest, Field: field, Message: field + ": " + reason}
}
