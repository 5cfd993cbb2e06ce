package licence

import (
	"crypto/rand"
	"strings"
	"unicode"
)

// Code names a licence: 100 random bits, written like 7KQ2-M9XD-4TBA-HW0C-R6NE.
type Code string

const (
	// Crockford's base 32 leaves out the letters that are mistaken for digits.
	codeAlphabet = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
	codeLength   = 20
	groupLength  = 4
)

// NewCode returns a fresh random code.
func NewCode() Code {
	symbols := make([]byte, codeLength)
	rand.Read(symbols)
	for i, random := range symbols {
		symbols[i] = codeAlphabet[int(random)%len(codeAlphabet)]
	}
	return group(string(symbols))
}

// ParseCode reads a code as a person types it. Letter case, spaces and dashes
// do not matter, O stands for zero, and I and L for one.
func ParseCode(typed string) (Code, error) {
	symbols := strings.Map(toSymbol, typed)
	if len(symbols) != codeLength || strings.Trim(symbols, codeAlphabet) != "" {
		return "", ErrMalformedCode
	}
	return group(symbols), nil
}

func toSymbol(r rune) rune {
	switch r = unicode.ToUpper(r); {
	case unicode.IsSpace(r) || unicode.Is(unicode.Dash, r):
		return -1
	case r == 'O':
		return '0'
	case r == 'I' || r == 'L':
		return '1'
	default:
		return r
	}
}

func group(symbols string) Code {
	var groups []string
	for at := 0; at < len(symbols); at += groupLength {
		groups = append(groups, symbols[at:at+groupLength])
	}
	return Code(strings.Join(groups, "-"))
}
