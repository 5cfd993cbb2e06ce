package licence

import "errors"

// These messages reach buyers and logs, so none of them quotes its input.
var (
	ErrOrderNotFound    = errors.New("no such order")
	ErrLicenceNotFound  = errors.New("no licence has this code")
	ErrMalformedCode    = errors.New("a licence code is 20 letters and digits")
	ErrUnknownReturnURL = errors.New("the return address is not one of the configured ones")
	ErrGatewayFailed    = errors.New("the payment gateway failed")
)
