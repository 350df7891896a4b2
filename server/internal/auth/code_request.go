package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/netip"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

// CodeLifetime is counted from the request, not from the delivery of the mail.
const CodeLifetime = 10 * time.Minute

// ErrUndeliverable is what a Mailer returns if no further attempt can reach the address.
var ErrUndeliverable = errors.New("e-mail address is undeliverable")

// SignInMail is the content of one sign-in mail.
type SignInMail struct {
	RequestID uuid.UUID
	Email     string
	Language  api.SignInCodeRequestLanguage
	Code      string
}

// Mailer delivers sign-in mails. Its errors are logged, so they must contain neither the address nor the code.
type Mailer interface {
	SendSignInMail(ctx context.Context, mail SignInMail) error
}

// MailQueue schedules a call of SignIn.SendCode.
type MailQueue interface {
	EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error
}

// SignIn issues and verifies sign-in codes.
type SignIn struct {
	DB         *gorm.DB
	Sessions   *Sessions
	Mailer     Mailer
	MailQueue  MailQueue
	RateLimits RateLimits
	Now        func() time.Time
}

type signInChallenge struct {
	Email        string `gorm:"primaryKey"`
	RequestID    *uuid.UUID
	Language     api.SignInCodeRequestLanguage
	MailPending  bool
	CodeHash     *string
	ExpiresAt    *time.Time
	FailureCount int
	LastFailedAt *time.Time
}

// RequestCode invalidates the address's previous code and queues the mail with a new one.
func (s *SignIn) RequestCode(ctx context.Context, emailInput string, language api.SignInCodeRequestLanguage, ip netip.Addr) error {
	email, err := NormaliseEmail(emailInput)
	if err != nil {
		return err
	}
	if err := s.countRequest(ctx, "code requests per IP address", formatSubscriber(ip), s.RateLimits.CodeRequestsPerIP); err != nil {
		return err
	}
	if err := s.countRequest(ctx, "code requests per e-mail address", email, s.RateLimits.CodeRequestsPerEmail); err != nil {
		return err
	}

	requestID := uuid.New()
	err = s.DB.WithContext(ctx).Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"request_id", "language", "mail_pending", "code_hash", "expires_at"}),
	}).Create(&signInChallenge{
		Email: email, RequestID: &requestID, Language: language, MailPending: true, ExpiresAt: new(s.Now().Add(CodeLifetime)),
	}).Error
	if err != nil {
		return fmt.Errorf("store code request: %w", err)
	}
	if err := s.MailQueue.EnqueueSignInMail(ctx, requestID); err != nil {
		return fmt.Errorf("%w: %w", apierror.ErrUnavailable, err)
	}
	return nil
}

// SendCode generates the code of a request, stores its hash and mails it. It does nothing if the request is already
// served, superseded or expired, so a job may call it repeatedly.
func (s *SignIn) SendCode(ctx context.Context, requestID uuid.UUID) error {
	code, err := generateCode()
	if err != nil {
		return err
	}
	codeHash, err := bcrypt.GenerateFromPassword([]byte(code), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}

	db := s.DB.WithContext(ctx)
	var challenge signInChallenge
	result := db.Model(&challenge).Clauses(clause.Returning{}).
		Where("request_id = ? AND mail_pending AND expires_at > ?", requestID, s.Now()).
		Update("code_hash", string(codeHash))
	if result.Error != nil {
		return fmt.Errorf("store code hash: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return nil
	}

	mail := SignInMail{RequestID: requestID, Email: challenge.Email, Language: challenge.Language, Code: code}
	if err := s.Mailer.SendSignInMail(ctx, mail); err != nil {
		return fmt.Errorf("send sign-in mail: %w", err)
	}
	return db.Model(&signInChallenge{}).Where("request_id = ?", requestID).Update("mail_pending", false).Error
}

func generateCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}
