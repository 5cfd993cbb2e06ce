package token_test

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/internal/shoptest"
	"cloudkv/licence/token"
)

// The app's tests verify the same file, which ties the two languages together.
func TestSignProducesTheTokenThatTheAppVerifies(t *testing.T) {
	var want struct {
		PublicKey, Token string
		Code             licence.Code
		IssuedAt         int64
	}
	text, err := os.ReadFile("testdata/licence.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(text, &want))

	signed, err := shoptest.Signer.Sign(want.Code, time.Unix(want.IssuedAt, 0))

	require.NoError(t, err)
	assert.Equal(t, want.Token, signed)
	assert.Equal(t, want.PublicKey, shoptest.Signer.PublicKey())
}

func TestAKeyFileIsNeverReplaced(t *testing.T) {
	path := filepath.Join(t.TempDir(), "key.pem")
	created, err := token.CreateKeyFile(path)
	require.NoError(t, err)

	_, err = token.CreateKeyFile(path)
	assert.ErrorIs(t, err, os.ErrExist)

	read, err := token.ReadKeyFile(path)
	require.NoError(t, err)
	assert.Equal(t, created.PublicKey(), read.PublicKey())
}
