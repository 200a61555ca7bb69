package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"database/sql"
	"errors"
	"net/http"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
)

const (
	accessTokenLifetime = time.Hour
	// sessionIdleTimeout restarts at each refresh, so an active user's session never expires.
	sessionIdleTimeout = 365 * 24 * time.Hour
)

// ErrUnauthorized refuses a missing, malformed, expired or revoked token.
var ErrUnauthorized = apierror.New(http.StatusUnauthorized, "unauthorized", "the token is missing, invalid, expired or revoked")

// Principal identifies the caller of a request.
type Principal struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

// Tokens are the credentials of one session.
type Tokens struct {
	UserID       uuid.UUID
	AccessToken  string
	RefreshToken string
}

type authSession struct {
	ID               uuid.UUID
	UserID           uuid.UUID
	RefreshTokenHash []byte
	CreatedAt        time.Time
	ExpiresAt        time.Time
}

// OpenSession signs the user in without checking credentials.
func (s *Service) OpenSession(tx *gorm.DB, userID uuid.UUID) (Tokens, error) {
	now := s.config.TokenClock.Now()
	refreshToken := rand.Text()
	session := authSession{
		ID:               uuid.New(),
		UserID:           userID,
		RefreshTokenHash: hashRefreshToken(refreshToken),
		CreatedAt:        now,
		ExpiresAt:        now.Add(sessionIdleTimeout),
	}
	if err := tx.Create(&session).Error; err != nil {
		return Tokens{}, err
	}
	return s.issueTokens(session, refreshToken, now)
}

// Authenticate returns the caller that accessToken identifies, provided its session still exists.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Principal, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.config.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.config.TokenClock.Now))
	if err != nil {
		return Principal{}, ErrUnauthorized
	}
	var principal Principal
	if principal.SessionID, err = uuid.Parse(claims.ID); err != nil {
		return Principal{}, ErrUnauthorized
	}
	err = s.db.WithContext(ctx).Raw("SELECT user_id FROM auth_sessions WHERE id = ?", principal.SessionID).
		Row().Scan(&principal.UserID)
	if errors.Is(err, sql.ErrNoRows) {
		return Principal{}, ErrUnauthorized
	}
	return principal, err
}

// FilterOpenSessions returns those of sessionIDs that have not been revoked.
func FilterOpenSessions(tx *gorm.DB, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var openIDs []uuid.UUID
	err := tx.Raw("SELECT id FROM auth_sessions WHERE id = ANY($1::uuid[])", sessionIDs).Scan(&openIDs).Error
	return openIDs, err
}

// RefreshSession issues a new access token. The refresh token is not rotated, so a response lost
// on a mobile network can be requested again.
func (s *Service) RefreshSession(ctx context.Context, refreshToken string) (Tokens, error) {
	now := s.config.TokenClock.Now()
	var session authSession
	result := s.db.WithContext(ctx).Raw(`
		UPDATE auth_sessions SET expires_at = ?
		WHERE refresh_token_hash = ? AND expires_at > ?
		RETURNING id, user_id`,
		now.Add(sessionIdleTimeout), hashRefreshToken(refreshToken), now).Scan(&session)
	if result.Error != nil {
		return Tokens{}, result.Error
	}
	if result.RowsAffected == 0 {
		return Tokens{}, ErrUnauthorized
	}
	return s.issueTokens(session, refreshToken, now)
}

// CloseSession revokes the session of refreshToken, if there is one.
func (s *Service) CloseSession(ctx context.Context, refreshToken string) error {
	return s.db.WithContext(ctx).Delete(&authSession{}, "refresh_token_hash = ?", hashRefreshToken(refreshToken)).Error
}

func (s *Service) issueTokens(session authSession, refreshToken string, now time.Time) (Tokens, error) {
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        session.ID.String(),
		Subject:   session.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(now.Add(accessTokenLifetime)),
	}).SignedString(s.config.TokenSecret)
	return Tokens{UserID: session.UserID, AccessToken: accessToken, RefreshToken: refreshToken}, err
}

func hashRefreshToken(refreshToken string) []byte {
	hash := sha256.Sum256([]byte(refreshToken))
	return hash[:]
}
