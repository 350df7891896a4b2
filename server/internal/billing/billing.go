// Package billing is the only writer of a user's premiumUntil.
package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
	"wegbuch/server/internal/auth"
)

var (
	// ErrInvalidReceipt is what a ReceiptVerifier returns for a receipt that the store does not confirm.
	ErrInvalidReceipt = &apierror.Error{Code: api.APIErrorCodeInvalidReceipt, Field: "receipt", Message: "receipt: not confirmed by the store"}
	// ErrUnknownEmail reports that no account has the given address.
	ErrUnknownEmail = errors.New("no account has this e-mail address")

	errBillingUnavailable = &apierror.Error{Code: api.APIErrorCodeBillingUnavailable, Message: "server has no receipt verifier"}
)

// ReceiptVerifier asks a store until when a user's purchase is valid.
type ReceiptVerifier interface {
	VerifyReceipt(ctx context.Context, userID uuid.UUID, receipt api.PurchaseReceipt) (expiresAt time.Time, err error)
}

// Service redeems store receipts.
type Service struct {
	db            *gorm.DB
	verifier      ReceiptVerifier
	publishChange func(userID uuid.UUID)
}

// NewService returns a Service that refuses every receipt if verifier is nil.
func NewService(db *gorm.DB, verifier ReceiptVerifier, publishChange func(userID uuid.UUID)) *Service {
	return &Service{db: db, verifier: verifier, publishChange: publishChange}
}

// RedeemReceipt sets the user's premiumUntil to the expiry of a verified receipt.
func (s *Service) RedeemReceipt(ctx context.Context, userID uuid.UUID, receipt api.PurchaseReceipt) error {
	if s.verifier == nil {
		return errBillingUnavailable
	}
	expiresAt, err := s.verifier.VerifyReceipt(ctx, userID, receipt)
	if err != nil {
		return fmt.Errorf("verify receipt: %w", err)
	}
	if err := setPremiumUntil(s.db.WithContext(ctx).Where("id = ?", userID), expiresAt).Error; err != nil {
		return fmt.Errorf("redeem receipt: %w", err)
	}
	s.publishChange(userID)
	return nil
}

// GrantPremium sets premiumUntil on the operator's behalf.
func GrantPremium(ctx context.Context, db *gorm.DB, emailInput string, expiresAt time.Time) error {
	email, err := auth.NormaliseEmail(emailInput)
	if err != nil {
		return err
	}
	result := setPremiumUntil(db.WithContext(ctx).Where("email = ?", email), expiresAt)
	if result.Error != nil {
		return fmt.Errorf("grant Premium: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrUnknownEmail
	}
	return nil
}

// setPremiumUntil also raises the revision, so that the user's devices read the account again.
func setPremiumUntil(selectedUser *gorm.DB, expiresAt time.Time) *gorm.DB {
	return selectedUser.Table("users").Updates(map[string]any{"premium_until": expiresAt, "revision": gorm.Expr("revision + 1")})
}
