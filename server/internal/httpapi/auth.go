package httpapi

import (
	"context"

	"stridehold/server/internal/account"
	"stridehold/server/internal/httpapi/generated"
)

// SignUp implements POST /auth/signup.
func (h *Handlers) SignUp(ctx context.Context, request generated.SignUpRequestObject) (generated.SignUpResponseObject, error) {
	return generated.SignUp204Response{}, h.Account.SignUp(ctx, request.Body.Email, request.Body.Password)
}

// ResendVerificationCode implements POST /auth/resend.
func (h *Handlers) ResendVerificationCode(ctx context.Context, request generated.ResendVerificationCodeRequestObject) (generated.ResendVerificationCodeResponseObject, error) {
	return generated.ResendVerificationCode204Response{}, h.Account.ResendVerificationCode(ctx, request.Body.Email, request.Body.Password)
}

// VerifyEmail implements POST /auth/verify.
func (h *Handlers) VerifyEmail(ctx context.Context, request generated.VerifyEmailRequestObject) (generated.VerifyEmailResponseObject, error) {
	tokens, err := h.Account.VerifyEmail(ctx, request.Body.Email, request.Body.Password, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return generated.VerifyEmail200JSONResponse(toAuthTokens(tokens)), nil
}

// LogIn implements POST /auth/login.
func (h *Handlers) LogIn(ctx context.Context, request generated.LogInRequestObject) (generated.LogInResponseObject, error) {
	tokens, err := h.Account.LogIn(ctx, request.Body.Email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return generated.LogIn200JSONResponse(toAuthTokens(tokens)), nil
}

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

// RequestPasswordReset implements POST /auth/password-reset.
func (h *Handlers) RequestPasswordReset(ctx context.Context, request generated.RequestPasswordResetRequestObject) (generated.RequestPasswordResetResponseObject, error) {
	return generated.RequestPasswordReset204Response{}, h.Account.RequestPasswordReset(ctx, request.Body.Email)
}

// ConfirmPasswordReset implements POST /auth/password-reset/confirm.
func (h *Handlers) ConfirmPasswordReset(ctx context.Context, request generated.ConfirmPasswordResetRequestObject) (generated.ConfirmPasswordResetResponseObject, error) {
	tokens, err := h.Account.ConfirmPasswordReset(ctx, request.Body.Email, request.Body.Code, request.Body.NewPassword)
	if err != nil {
		return nil, err
	}
	return generated.ConfirmPasswordReset200JSONResponse(toAuthTokens(tokens)), nil
}

// ChangePassword implements PUT /me/password.
func (h *Handlers) ChangePassword(ctx context.Context, request generated.ChangePasswordRequestObject) (generated.ChangePasswordResponseObject, error) {
	return generated.ChangePassword204Response{}, h.Account.ChangePassword(ctx, getPrincipal(ctx), request.Body.CurrentPassword, request.Body.NewPassword)
}

func toAuthTokens(tokens account.Tokens) generated.AuthTokens {
	return generated.AuthTokens{UserID: tokens.UserID, AccessToken: tokens.AccessToken, RefreshToken: tokens.RefreshToken}
}
