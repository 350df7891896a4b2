package httpapi

import (
	"context"
	"errors"
	"io"

	"github.com/gofiber/fiber/v3"

	"wegbuch/server/api"
)

func (h handlers) GetAccount(ctx context.Context, _ api.GetAccountRequestObject) (api.GetAccountResponseObject, error) {
	account, err := h.Accounts.Find(ctx, getSession(ctx).UserID)
	return api.GetAccount200JSONResponse(account), err
}

func (h handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	return api.DeleteAccount204Response{}, h.Accounts.Delete(ctx, getSession(ctx).UserID)
}

func (h handlers) RedeemReceipt(ctx context.Context, request api.RedeemReceiptRequestObject) (api.RedeemReceiptResponseObject, error) {
	userID := getSession(ctx).UserID
	if err := h.Billing.RedeemReceipt(ctx, userID, *request.Body); err != nil {
		return nil, err
	}
	account, err := h.Accounts.Find(ctx, userID)
	return api.RedeemReceipt200JSONResponse(account), err
}

func (h handlers) ExportAccount(ctx context.Context, _ api.ExportAccountRequestObject) (api.ExportAccountResponseObject, error) {
	reader, writer := io.Pipe()
	go func() {
		// The stream outlives the handler and therefore the request's deadline.
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), writeTimeout)
		defer cancel()
		err := h.Exporter.WriteArchive(ctx, getSession(ctx).UserID, writer)
		if isDownloadAbandoned := errors.Is(err, io.ErrClosedPipe); err != nil && !isDownloadAbandoned {
			h.Logger.Error("export failed", "error", err)
		}
		// An error closes the connection, so that a client cannot mistake a truncated archive for a complete one.
		writer.CloseWithError(err)
	}()
	return archiveResponse{reader}, nil
}

// archiveResponse replaces the generated response type, which would buffer the whole archive.
type archiveResponse struct{ archive io.ReadCloser }

func (r archiveResponse) VisitExportAccountResponse(c fiber.Ctx) error {
	c.Attachment("wegbuch-export.zip")
	return c.SendStream(r.archive)
}
