// Package fakes holds the stand-ins that the dev entry and the tests pass to the server.
package fakes

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"

	"wegbuch/server/api"
	"wegbuch/server/internal/billing"
)

// ReceiptVerifier accepts receipts of the form `fake:<expiry as RFC 3339>`, even if the expiry is past.
type ReceiptVerifier struct{}

// VerifyReceipt implements billing.ReceiptVerifier.
func (ReceiptVerifier) VerifyReceipt(_ context.Context, _ uuid.UUID, receipt api.PurchaseReceipt) (time.Time, error) {
	expiry, hasPrefix := strings.CutPrefix(receipt.Receipt, "fake:")
	expiresAt, err := api.ParseInstant(expiry)
	if !hasPrefix || err != nil {
		return time.Time{}, billing.ErrInvalidReceipt
	}
	return expiresAt.Time(), nil
}
