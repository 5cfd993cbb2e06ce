package main

import (
	"cmp"
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"unicode"
)

type settings struct {
	addr    string
	dataDir string
	// publicURL is empty when buyers reach the server at the address it listens on.
	publicURL      string
	price          string
	returnURLs     []string
	allowedOrigins []string
	trustedProxies []string
	rateLimit      int
}

// readSettings reports every bad setting at once.
func readSettings(getenv func(string) string) (settings, error) {
	s := settings{
		addr:           cmp.Or(getenv("LICENCE_ADDR"), "127.0.0.1:8788"),
		dataDir:        cmp.Or(getenv("LICENCE_DATA_DIR"), "data"),
		publicURL:      strings.TrimRight(getenv("LICENCE_PUBLIC_URL"), "/"),
		price:          cmp.Or(strings.TrimSpace(getenv("LICENCE_PRICE")), "$19"),
		returnURLs:     splitList(cmp.Or(getenv("LICENCE_RETURN_URLS"), "cloudkv://purchase")),
		allowedOrigins: splitList(getenv("LICENCE_ALLOWED_ORIGINS")),
		trustedProxies: splitList(getenv("LICENCE_TRUSTED_PROXIES")),
	}

	var problems []error
	require := func(ok bool, name, what string) {
		if !ok {
			problems = append(problems, fmt.Errorf("%s must be %s, not %q", name, what, getenv(name)))
		}
	}
	var err error
	s.rateLimit, err = strconv.Atoi(cmp.Or(getenv("LICENCE_RATE_LIMIT"), "30"))
	require(err == nil && s.rateLimit >= 1 && s.rateLimit <= 1_000_000, "LICENCE_RATE_LIMIT", "a whole number from 1 to 1000000")
	require(s.publicURL == "" || isWebAddress(s.publicURL), "LICENCE_PUBLIC_URL", "an http or https address")
	for _, address := range s.returnURLs {
		parsed, err := url.Parse(address)
		require(err == nil && parsed.IsAbs(), "LICENCE_RETURN_URLS", "absolute addresses such as cloudkv://purchase")
	}
	for _, network := range s.trustedProxies {
		_, err := netip.ParsePrefix(network)
		require(err == nil, "LICENCE_TRUSTED_PROXIES", "networks such as 127.0.0.1/32")
	}
	return s, errors.Join(problems...)
}

func splitList(text string) []string {
	return strings.FieldsFunc(text, func(r rune) bool { return r == ',' || unicode.IsSpace(r) })
}

func isWebAddress(address string) bool {
	parsed, err := url.Parse(address)
	return err == nil && parsed.Host != "" && (parsed.Scheme == "http" || parsed.Scheme == "https")
}
