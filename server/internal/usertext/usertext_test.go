package usertext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"stridehold/server/internal/usertext"
)

func TestNormalizeKeepsLinesAndDropsControlCharacters(t *testing.T) {
	assert.Equal(t, "Ol\u00e1\nmundo", usertext.Normalize(" Ola\u0301\r\nmun\x00do\n"))
}

func TestNormalizeKeepsJoinedEmoji(t *testing.T) {
	const womanRunning = "\U0001F3C3\u200d\u2640\ufe0f"

	assert.Equal(t, womanRunning, usertext.Normalize(womanRunning))
}

func TestNormalizeLineCollapsesWhiteSpace(t *testing.T) {
	assert.Equal(t, "Ana Maria", usertext.NormalizeLine("Ana\u00a0 \n Maria"))
}

func TestFoldCaseEquatesNamesThatLookAlike(t *testing.T) {
	for _, name := range []string{"STRASSE", "Straße", "ｓｔｒａｓｓｅ", "stra\u200bsse"} {
		assert.Equal(t, "strasse", usertext.FoldCase(name), name)
	}
}
