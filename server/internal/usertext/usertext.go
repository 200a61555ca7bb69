// Package usertext normalizes text that users type.
package usertext

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
)

// Normalize returns multi-line text in NFC, trimmed, without control characters other than line
// feeds and tabs.
func Normalize(text string) string {
	printable := strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, text)
	return strings.TrimSpace(norm.NFC.String(printable))
}

// NormalizeLine is Normalize with each run of white space replaced by one space.
func NormalizeLine(text string) string {
	return strings.Join(strings.Fields(Normalize(text)), " ")
}

// FoldCase returns the key under which names are compared. It ignores case, compatibility forms
// and invisible formatting characters.
func FoldCase(text string) string {
	visible := removeCategories(text, unicode.Cf, unicode.Variation_Selector, unicode.Other_Default_Ignorable_Code_Point)
	return NormalizeLine(cases.Fold().String(norm.NFKC.String(visible)))
}

// FoldDiacritics is FoldCase without combining marks, so that "sao" matches "São".
func FoldDiacritics(text string) string {
	return removeCategories(norm.NFD.String(FoldCase(text)), unicode.Mn)
}

var likeEscaper = strings.NewReplacer(`\`, `\\`, `%`, `\%`, `_`, `\_`)

// EscapeLike makes text match literally in a LIKE pattern.
func EscapeLike(text string) string {
	return likeEscaper.Replace(text)
}

func removeCategories(text string, categories ...*unicode.RangeTable) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, categories...) {
			return -1
		}
		return character
	}, text)
}
