// Package token signs licences as Ed25519 JSON Web Tokens, and keeps the key.
package token

import (
	"crypto/ed25519"
	"encoding/hex"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"cloudkv/licence"
)

// Signer implements licence.Signer.
type Signer struct {
	Key ed25519.PrivateKey
}

// Sign returns a token that never expires: the purchase is for good.
func (s Signer) Sign(code licence.Code, issuedAt time.Time) (string, error) {
	claims := jwt.MapClaims{"sub": code, "pro": true, "iat": issuedAt.Unix()}
	return jwt.NewWithClaims(jwt.SigningMethodEdDSA, claims).SignedString(s.Key)
}

// Signed reports whether this key made the token.
func (s Signer) Signed(token string) bool {
	_, err := jwt.Parse(token,
		func(*jwt.Token) (any, error) { return s.Key.Public(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodEdDSA.Alg()}))
	return err == nil
}

// PublicKey returns the key that the app verifies with, in hexadecimal.
func (s Signer) PublicKey() string {
	return hex.EncodeToString(s.Key.Public().(ed25519.PublicKey))
}
