package main

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"cloudkv/licence"
	"cloudkv/licence/sqlite"
	"cloudkv/licence/token"
)

// openSigner loads the signing key, or makes the first one. Installed apps trust
// one key only, so once a licence exists no other key is accepted.
func openSigner(ctx context.Context, keyPath string, orders *sqlite.Orders) (token.Signer, error) {
	issued, err := orders.AnyLicence(ctx)
	if err != nil && !errors.Is(err, licence.ErrLicenceNotFound) {
		return token.Signer{}, err
	}
	hasLicences := err == nil

	signer, err := token.ReadKeyFile(keyPath)
	isMissing := errors.Is(err, fs.ErrNotExist)
	switch {
	case isMissing && hasLicences:
		return token.Signer{}, fmt.Errorf("the database holds licences, but their signing key %s is missing: restore it from a backup", keyPath)
	case isMissing:
		return token.CreateKeyFile(keyPath)
	case err == nil && hasLicences && !signer.Signed(issued.Token):
		return token.Signer{}, fmt.Errorf("the licences in the database were not signed by %s: restore their key from a backup", keyPath)
	default:
		return signer, err
	}
}
