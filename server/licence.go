// Package licence holds the rules of the one-time purchase. Its sub-packages
// each wrap one dependency, and cmd/licenced wires them together.
package licence

import "time"

// Licence is what a paid order yields.
type Licence struct {
	Code Code
	// Token proves the code to the app, which checks it offline.
	Token string
}

// Signer makes the token of a licence.
type Signer interface {
	Sign(code Code, issuedAt time.Time) (string, error)
}
