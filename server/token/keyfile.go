package token

import (
	"crypto/ed25519"
	"crypto/x509"
	"encoding/pem"
	"errors"
	"fmt"
	"os"
	"path/filepath"
)

// ReadKeyFile loads a PKCS #8 key, as `openssl genpkey -algorithm ed25519` writes one.
func ReadKeyFile(path string) (Signer, error) {
	text, err := os.ReadFile(path)
	if err != nil {
		return Signer{}, err
	}
	if block, _ := pem.Decode(text); block != nil {
		parsed, _ := x509.ParsePKCS8PrivateKey(block.Bytes)
		if key, ok := parsed.(ed25519.PrivateKey); ok {
			return Signer{Key: key}, nil
		}
	}
	return Signer{}, fmt.Errorf("%s is not an Ed25519 private key in PEM form", path)
}

// CreateKeyFile makes a new key that only its owner can read. It never replaces
// a file, and a crash leaves either the whole key or none.
func CreateKeyFile(path string) (Signer, error) {
	_, key, err := ed25519.GenerateKey(nil)
	if err != nil {
		return Signer{}, err
	}
	der, err := x509.MarshalPKCS8PrivateKey(key)
	if err != nil {
		return Signer{}, err
	}
	draft, err := os.CreateTemp(filepath.Dir(path), ".key-*")
	if err != nil {
		return Signer{}, err
	}
	defer os.Remove(draft.Name())
	err = errors.Join(pem.Encode(draft, &pem.Block{Type: "PRIVATE KEY", Bytes: der}), draft.Sync(), draft.Close())
	if err != nil {
		return Signer{}, err
	}
	return Signer{Key: key}, os.Link(draft.Name(), path)
}
