package logbook

import "wegbuch/server/api"

var conflictMessages = map[api.TripConflictErrorCode]string{
	api.TripConflictErrorCodeTripFinalised:    "trip is finalised and cannot be changed",
	api.TripConflictErrorCodeTripDeleted:      "trip is deleted",
	api.TripConflictErrorCodeRevisionConflict: "another session has written the trip since the given revision",
}

// ConflictError rejects a write to a trip and carries the server's copies.
type ConflictError struct {
	Code   api.TripConflictErrorCode
	Copies api.TripSet
}

func (e *ConflictError) Error() string { return conflictMessages[e.Code] }

func newConflictError(code api.TripConflictErrorCode, states ...tripState) *ConflictError {
	return &ConflictError{Code: code, Copies: collectCopies(states...)}
}
