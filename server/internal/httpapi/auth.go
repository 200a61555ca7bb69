package httpapi

import (
	"context"

	"stridehold/server/internal/account"
	"stridehold/server/internal/httpapi/generated"
)

// RefreshSession implements POST /auth/refresh.
func (h *Handlers) RefreshSession(ctx context.Context, request generated.RefreshSessionRequestObject) (generated.RefreshSessionResponseObject, error) {
	tokens, err := h.Account.RefreshSession(ctx, request.Body.RefreshToken)
	if err != nil {
		return nil, err
	}
	return generated.RefreshSession200JSONResponse(toAuthTokens(tokens)), nil
}

// LogOut implements POST /auth/logout.
func (h *Handlers) LogOut(ctx context.Context, request generated.LogOutRequestObject) (generated.LogOutResponseObject, error) {
	return generated.LogOut204Response{}, h.Account.CloseSession(ctx, request.Body.RefreshToken)
}

func toAuthTokens(tokens account.Tokens) generated.AuthTokens {
	return generated.AuthTokens{UserID: tokens.UserID, AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken}
}
