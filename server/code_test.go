package licence_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
)

const codePattern = `^[0-9A-HJKMNP-TV-Z]{4}(-[0-9A-HJKMNP-TV-Z]{4}){4}$`

func TestEveryPlaceOfACodeTakesAll32Symbols(t *testing.T) {
	type placed struct{ place, symbol int }
	seen := map[placed]bool{}
	for range 2000 {
		for place, symbol := range strings.ReplaceAll(string(licence.NewCode()), "-", "") {
			seen[placed{place, int(symbol)}] = true
		}
	}
	assert.Len(t, seen, 20*32)
}

func TestParseCodeForgivesHowItWasTyped(t *testing.T) {
	for _, typed := range []string{
		"7KQ2-M9XD-4TB1-HW0C-R6NE",
		"7kq2m9xd4tb1hw0cr6ne",
		" 7KQ2 M9XD\t4TB1\u00a0HW0C R6NE\n",
		"7KQ2–M9XD—4TB1--HW0C-R6NE",
		"7KQ2-M9XD-4TBl-HWoC-R6NE",
		"7KQ2-M9XD-4TBI-HWOC-R6NE",
	} {
		code, err := licence.ParseCode(typed)
		require.NoError(t, err, typed)
		assert.EqualValues(t, "7KQ2-M9XD-4TB1-HW0C-R6NE", code)
	}
}

func TestParseCodeRefusesAnythingElse(t *testing.T) {
	for _, typed := range []string{"", "7KQ2", "7KQ2-M9XD-4TB1-HW0C-R6NE0", "7KQ2-M9XD-4TBU-HW0C-R6NE", "7KQ2-M9XD-4Té-HW0C-R6NE"} {
		_, err := licence.ParseCode(typed)
		assert.ErrorIs(t, err, licence.ErrMalformedCode, typed)
	}
}

func FuzzParseCode(f *testing.F) {
	f.Add("7kq2 m9xd 4tbl hwoc r6ne")
	f.Add("\xff")
	f.Fuzz(func(t *testing.T, typed string) {
		code, err := licence.ParseCode(typed)
		if err != nil {
			assert.Empty(t, code)
			return
		}
		assert.Regexp(t, codePattern, code)
		again, _ := licence.ParseCode(string(code))
		assert.Equal(t, code, again)
	})
}
