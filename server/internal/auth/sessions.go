// Package auth implements sign-in by e-mail code and revocable sessions.
package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wegbuch/server/internal/apierror"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// sessionRenewalInterval saves a write on nearly every request.
	sessionRenewalInterval = time.Hour
)

// Session is one signed-in device.
type Session struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	CreatedAt  time.Time
	LastUsedAt time.Time
}

// Sessions issues and checks session tokens. A token has no expiry of its own: it is valid as long as its row is.
type Sessions struct {
	db            *gorm.DB
	signingKey    []byte
	now           func() time.Time
	publishChange func(userID uuid.UUID)
}

// NewSessions returns Sessions that call publishChange after a revocation.
func NewSessions(db *gorm.DB, signingKey []byte, now func() time.Time, publishChange func(userID uuid.UUID)) *Sessions {
	return &Sessions{db: db, signingKey: signingKey, now: now, publishChange: publishChange}
}

// Authenticate returns and renews the session of token. It fails with apierror.ErrUnauthorized, or with
// apierror.ErrAccountDeleted if the token belonged to a deleted account.
func (s *Sessions) Authenticate(ctx context.Context, token string) (Session, error) {
	sessionID, userID, err := s.parseToken(token)
	if err != nil {
		return Session{}, apierror.ErrUnauthorized
	}

	db, now := s.db.WithContext(ctx), s.now()
	var session Session
	result := db.Where("id = ? AND user_id = ? AND last_used_at > ?", sessionID, userID, now.Add(-sessionIdleTimeout)).Find(&session)
	if result.Error != nil {
		return Session{}, fmt.Errorf("find session: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return Session{}, explainMissingSession(db, userID)
	}
	if now.Sub(session.LastUsedAt) >= sessionRenewalInterval {
		if err := db.Model(&session).Update("last_used_at", now).Error; err != nil {
			return Session{}, fmt.Errorf("renew session: %w", err)
		}
	}
	return session, nil
}

// Revoke invalidates the token of session.
func (s *Sessions) Revoke(ctx context.Context, session Session) error {
	if err := s.db.WithContext(ctx).Where("id = ?", session.ID).Delete(&Session{}).Error; err != nil {
		return fmt.Errorf("revoke session: %w", err)
	}
	s.publishChange(session.UserID)
	return nil
}

func (s *Sessions) createToken(tx *gorm.DB, userID uuid.UUID) (string, error) {
	now := s.now()
	session := Session{ID: uuid.New(), UserID: userID, CreatedAt: now, LastUsedAt: now}
	if err := tx.Create(&session).Error; err != nil {
		return "", fmt.Errorf("create session: %w", err)
	}
	claims := jwt.RegisteredClaims{ID: session.ID.String(), Subject: userID.String(), IssuedAt: jwt.NewNumericDate(now)}
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingKey)
}

func (s *Sessions) parseToken(token string) (sessionID, userID uuid.UUID, err error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.signingKey, nil }
	if _, err := jwt.ParseWithClaims(token, &claims, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})); err != nil {
		return uuid.Nil, uuid.Nil, err
	}
	sessionID, sessionErr := uuid.Parse(claims.ID)
	userID, userErr := uuid.Parse(claims.Subject)
	return sessionID, userID, errors.Join(sessionErr, userErr)
}

func explainMissingSession(db *gorm.DB, userID uuid.UUID) error {
	var isDeleted bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM deleted_users WHERE id = ?)", userID).Scan(&isDeleted).Error; err != nil {
		return fmt.Errorf("find deleted user: %w", err)
	}
	if isDeleted {
		return apierror.ErrAccountDeleted
	}
	return apierror.ErrUnauthorized
}
