package social

import (
	"fmt"

	"github.com/rivo/uniseg"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/usertext"
)

const (
	maxPostLength    = 280
	maxCommentLength = 500
)

// normalizeText returns text as it is stored. maxLength counts grapheme clusters, so an emoji made
// of several code points is one character.
func normalizeText(text string, maxLength int) (string, error) {
	normalized := usertext.Normalize(text)
	if length := uniseg.GraphemeClusterCount(normalized); length > maxLength {
		err := apierror.InvalidField("text", "too_long")
		err.Message = fmt.Sprintf("text has %d characters; the limit is %d", length, maxLength)
		return "", err
	}
	return normalized, nil
}
