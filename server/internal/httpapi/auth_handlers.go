package httpapi

import (
	"context"

	"github.com/samber/lo"

	"wegbuch/server/api"
)

func (h handlers) RequestSignInCode(ctx context.Context, request api.RequestSignInCodeRequestObject) (api.RequestSignInCodeResponseObject, error) {
	language := lo.FromPtrOr(request.Body.Language, api.SignInCodeRequestLanguageDe)
	return api.RequestSignInCode204Response{}, h.SignIn.RequestCode(ctx, request.Body.Email, language, getClientIP(ctx))
}

func (h handlers) VerifySignInCode(ctx context.Context, request api.VerifySignInCodeRequestObject) (api.VerifySignInCodeResponseObject, error) {
	credentials, err := h.SignIn.VerifyCode(ctx, request.Body.Email, request.Body.Code, getClientIP(ctx))
	if err != nil {
		return nil, err
	}
	account, err := h.Accounts.Find(ctx, credentials.UserID)
	return api.VerifySignInCode200JSONResponse{Token: credentials.Token, Account: account}, err
}

func (h handlers) RevokeSession(ctx context.Context, _ api.RevokeSessionRequestObject) (api.RevokeSessionResponseObject, error) {
	return api.RevokeSession204Response{}, h.Sessions.Revoke(ctx, getSession(ctx))
}
