package account

import (
	netmail "net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/usertext"
)

const (
	minPasswordCharacters = 8
	maxPasswordBytes      = 72
)

// normalizeEmail returns the trimmed, lower-case form of a bare address such as ana@example.com.
func normalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(usertext.NormalizeLine(email))
	address, err := netmail.ParseAddress(normalized)
	_, domain, _ := strings.Cut(normalized, "@")
	if err != nil || address.Address != normalized || !strings.Contains(domain, ".") {
		return "", apierror.InvalidField("email", "invalid")
	}
	return normalized, nil
}

// encodePassword applies NFC, since keyboards differ in how they compose accented letters.
func encodePassword(password string) []byte {
	return []byte(norm.NFC.String(password))
}

// hashPassword validates a new password and reports a problem on the request field called field.
func (s *Service) hashPassword(field, password string) (string, error) {
	encoded := encodePassword(password)
	if utf8.RuneCount(encoded) < minPasswordCharacters {
		return "", apierror.InvalidField(field, "too_short")
	}
	if len(encoded) > maxPasswordBytes {
		return "", apierror.InvalidField(field, "too_long")
	}
	hash, err := bcrypt.GenerateFromPassword(encoded, s.config.BcryptCost)
	return string(hash), err
}

// matchesPassword checks the length itself, because bcrypt compares only the first 72 bytes.
func matchesPassword(hash, password string) bool {
	encoded := encodePassword(password)
	return len(encoded) <= maxPasswordBytes && bcrypt.CompareHashAndPassword([]byte(hash), encoded) == nil
}
