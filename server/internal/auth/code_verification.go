package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

const (
	failuresPerShortBlock = 5
	shortBlockDuration    = 15 * time.Minute
	failuresPerLongBlock  = 20
	// longBlockDuration is also the time after the last failure at which the count restarts.
	longBlockDuration = 24 * time.Hour
)

var errInvalidCode = &apierror.Error{Code: api.APIErrorCodeInvalidCode, Field: "code", Message: "code: wrong, expired or already used"}

// Credentials are the result of a sign-in.
type Credentials struct {
	UserID uuid.UUID
	Token  string
}

// lockChallengeQuery creates a missing row, so that failures count whether or not a code was requested.
const lockChallengeQuery = `
	INSERT INTO sign_in_challenges (email) VALUES (?)
	ON CONFLICT (email) DO UPDATE SET email = excluded.email
	RETURNING *`

const findOrCreateUserQuery = `
	INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
	ON CONFLICT (email) DO UPDATE SET email = excluded.email
	RETURNING id AS user_id`

// VerifyCode consumes the address's code and starts a session. The first sign-in creates the account.
func (s *SignIn) VerifyCode(ctx context.Context, emailInput, code string, ip netip.Addr) (Credentials, error) {
	email, err := NormaliseEmail(emailInput)
	if err != nil {
		return Credentials{}, err
	}
	if err := s.countRequest(ctx, "verifications per IP address", formatSubscriber(ip), s.RateLimits.VerificationsPerIP); err != nil {
		return Credentials{}, err
	}

	var credentials Credentials
	var isCodeValid bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var challenge signInChallenge
		if err := tx.Raw(lockChallengeQuery, email).Scan(&challenge).Error; err != nil {
			return err
		}
		now := s.Now()
		if err := challenge.checkBlock(now); err != nil {
			return err
		}
		if isCodeValid = challenge.matchesCode(code, now); !isCodeValid {
			// Returning errInvalidCode here would roll the count back.
			return tx.Model(&challenge).Updates(map[string]any{"failure_count": challenge.countRecentFailures(now) + 1, "last_failed_at": now}).Error
		}

		if err := tx.Model(&challenge).Updates(map[string]any{"code_hash": nil, "mail_pending": false, "failure_count": 0}).Error; err != nil {
			return err
		}
		if err := tx.Raw(findOrCreateUserQuery, uuid.New(), email, now).Scan(&credentials).Error; err != nil {
			return err
		}
		credentials.Token, err = s.Sessions.createToken(tx, credentials.UserID)
		return err
	})
	if err != nil {
		return Credentials{}, fmt.Errorf("verify code: %w", err)
	}
	if !isCodeValid {
		return Credentials{}, errInvalidCode
	}
	return credentials, nil
}

func (c signInChallenge) matchesCode(code string, now time.Time) bool {
	return c.CodeHash != nil && now.Before(*c.ExpiresAt) && bcrypt.CompareHashAndPassword([]byte(*c.CodeHash), []byte(code)) == nil
}

func (c signInChallenge) countRecentFailures(now time.Time) int {
	if c.LastFailedAt == nil || now.Sub(*c.LastFailedAt) >= longBlockDuration {
		return 0
	}
	return c.FailureCount
}

func (c signInChallenge) checkBlock(now time.Time) error {
	failureCount := c.countRecentFailures(now)
	if failureCount == 0 || failureCount%failuresPerShortBlock != 0 {
		return nil
	}
	blockDuration := shortBlockDuration
	if failureCount >= failuresPerLongBlock {
		blockDuration = longBlockDuration
	}
	remaining := c.LastFailedAt.Add(blockDuration).Sub(now)
	if remaining <= 0 {
		return nil
	}
	return &apierror.Error{
		Code:       api.APIErrorCodeTooManyAttempts,
		Message:    fmt.Sprintf("e-mail address is blocked after %d wrong codes", failureCount),
		RetryAfter: remaining,
	}
}
