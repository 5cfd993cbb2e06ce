package main

import (
	"os"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence/token"
)

func TestAKilledServerLosesNoLicenceAndIssuesNoneTwice(t *testing.T) {
	const buyers, purchasesBeforeKill = 8, 40
	dataDir := t.TempDir()
	first := startServer(t, dataDir)

	var (
		mu       sync.Mutex
		started  []purchase
		shopping sync.WaitGroup
	)
	for range buyers {
		shopping.Go(func() {
			for err := error(nil); err == nil; {
				var bought purchase
				bought, err = first.buy()
				mu.Lock()
				if bought.OrderID != "" {
					started = append(started, bought)
				}
				if len(started) == purchasesBeforeKill {
					first.Process.Kill()
				}
				mu.Unlock()
			}
		})
	}
	shopping.Wait()
	require.ErrorContains(t, first.Wait(), "killed")

	second := startServer(t, dataDir)
	assert.Equal(t, first.PublicKey, second.PublicKey)
	codes := map[string]bool{}
	for _, before := range started {
		if before.Code != "" {
			var restored purchase
			require.NoError(t, second.call("GET", "/licenses/"+before.Code, &restored))
			assert.Equal(t, before.Token, restored.Token)
		}
		after, err := second.pay(before.OrderID)
		require.NoError(t, err)
		if before.Code != "" {
			assert.Equal(t, before, after)
		}
		codes[after.Code] = true
	}
	assert.Len(t, codes, len(started))
	assert.NotContains(t, codes, "")
}

func TestLicencesWithoutTheirKeyRefuseToStart(t *testing.T) {
	dataDir := t.TempDir()
	keyPath := filepath.Join(dataDir, signingKeyFile)
	server := startServer(t, dataDir)
	_, err := server.buy()
	require.NoError(t, err)
	server.shutDown(t)
	refusal := func() string {
		refused := newProcess(t, dataDir)
		assert.EqualError(t, refused.Run(), "exit status 1")
		return refused.stderr.String()
	}

	require.NoError(t, os.Remove(keyPath))
	assert.Contains(t, refusal(), "is missing: restore it from a backup")
	assert.NoFileExists(t, keyPath)

	_, err = token.CreateKeyFile(keyPath)
	require.NoError(t, err)
	assert.Contains(t, refusal(), "were not signed by")

	require.NoError(t, os.WriteFile(keyPath, []byte("damaged"), 0o600))
	assert.Contains(t, refusal(), "is not an Ed25519 private key")
}

func TestSecretsAreReadableByTheirOwnerOnly(t *testing.T) {
	dataDir := t.TempDir()
	startServer(t, dataDir)

	for _, name := range []string{signingKeyFile, databaseFile, databaseFile + "-wal"} {
		info, err := os.Stat(filepath.Join(dataDir, name))
		require.NoError(t, err)
		assert.EqualValues(t, 0o600, info.Mode().Perm(), name)
	}
}

func TestTheLogHoldsNoCodeTokenOrAddress(t *testing.T) {
	server := startServer(t, t.TempDir())
	bought, err := server.buy()
	require.NoError(t, err)
	assert.NoError(t, server.call("GET", "/licenses/"+bought.Code, nil))
	assert.Error(t, server.call("GET", "/licenses/"+bought.Code+"X", nil))
	assert.Error(t, server.call("GET", "/nowhere/"+bought.Token, nil))
	server.shutDown(t)

	log := server.stderr.String()
	assert.Contains(t, log, "state=paid")
	for _, secret := range []string{bought.OrderID, bought.Code, bought.Token, "127.0.0.1"} {
		assert.NotContains(t, log, secret)
	}
}

func TestSettingsDefaultToLoopback(t *testing.T) {
	defaults, err := readSettings(func(string) string { return "" })

	require.NoError(t, err)
	assert.Equal(t, "127.0.0.1:8788", defaults.addr)
	assert.Empty(t, defaults.allowedOrigins)
	assert.Empty(t, defaults.trustedProxies)
}

func TestEveryBadSettingIsNamed(t *testing.T) {
	bad := map[string]string{
		"LICENCE_RATE_LIMIT":      "0",
		"LICENCE_PUBLIC_URL":      "licence.example",
		"LICENCE_RETURN_URLS":     "cloudkv://purchase, /relative",
		"LICENCE_TRUSTED_PROXIES": "127.0.0.1",
	}
	_, err := readSettings(func(name string) string { return bad[name] })

	for name := range bad {
		assert.ErrorContains(t, err, name)
	}
}
