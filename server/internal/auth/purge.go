package auth

import (
	"context"
	"errors"
)

// A challenge outlives its code for as long as its failed attempts count.
const purgeChallengesQuery = `
	DELETE FROM sign_in_challenges
	WHERE (expires_at IS NULL OR expires_at <= ?) AND (failure_count = 0 OR last_failed_at <= ?)`

// PurgeExpired deletes expired codes, rate limit windows and sessions.
func (s *SignIn) PurgeExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Now()
	return errors.Join(
		db.Exec(purgeChallengesQuery, now, now.Add(-longBlockDuration)).Error,
		db.Exec("DELETE FROM rate_limits WHERE window_ends_at <= ?", now).Error,
		db.Exec("DELETE FROM sessions WHERE last_used_at <= ?", now.Add(-sessionIdleTimeout)).Error,
	)
}
