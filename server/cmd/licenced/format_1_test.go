package main

import (
	"crypto/x509"
	"encoding/pem"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"cloudkv/licence"
	"cloudkv/licence/internal/shoptest"
	"cloudkv/licence/sqlite"
)

// Release 1.0.0 (commit 289a5d6) wrote testdata/format-1, with the tests' all-zero
// signing key. Every later release must open it, so it is never written again.
var paidInFormat1 = licence.Order{
	ID: "FEQ2VAOYQPPPNJBEWHUXZJTFSI", State: licence.Paid, Price: "$19",
	ReturnURL: "cloudkv://purchase", CreatedAt: time.Unix(1799242339, 0),
	Licence: licence.Licence{
		Code:  "Z5Q8-J4X8-52HC-24H6-RZM3",
		Token: "eyJhbGciOiJFZERTQSIsInR5cCI6IkpXVCJ9.eyJpYXQiOjE3OTkyNDIzMzksInBybyI6dHJ1ZSwic3ViIjoiWjVROC1KNFg4LTUySEMtMjRINi1SWk0zIn0.F8ezJCiyzc7_jM6EaoKyVwfL0ZSqtnY4DgO3BRUPNlEWBrjUSmdKyS-1oUGdZmin6V1TpPoUyX5olkp69u4EBg",
	},
}

func copyOfFormat1(t *testing.T) string {
	dataDir := t.TempDir()
	require.NoError(t, os.CopyFS(dataDir, os.DirFS("testdata/format-1")))
	return dataDir
}

func TestFormat1KeepsAnOrderInEachState(t *testing.T) {
	orders, err := sqlite.Open(t.Context(), filepath.Join(copyOfFormat1(t), databaseFile))
	require.NoError(t, err)
	defer orders.Close()

	for _, stored := range []licence.Order{
		paidInFormat1,
		{ID: "NI7XSDO64FSWHX5GMCH7YMFR4I", State: licence.Declined, Price: "$19", CreatedAt: time.Unix(1799242339, 0)},
		{ID: "IN6NJNPDNEZ5XYSD2AFYANUUDW", State: licence.Pending, Price: "$19", ReturnURL: "cloudkv://purchase", CreatedAt: time.Unix(1799242340, 0)},
	} {
		found, err := orders.Find(t.Context(), stored.ID)
		require.NoError(t, err)
		assert.Equal(t, stored, found)
	}
}

func TestAServerStartedOnFormat1RestoresItsLicenceAndSellsAnother(t *testing.T) {
	dataDir := copyOfFormat1(t)
	der, err := x509.MarshalPKCS8PrivateKey(shoptest.Signer.Key)
	require.NoError(t, err)
	keyFile := pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der})
	require.NoError(t, os.WriteFile(filepath.Join(dataDir, "signing-key.pem"), keyFile, 0o600))
	server := startServer(t, dataDir)

	var restored purchase
	require.NoError(t, server.call("GET", "/licenses/"+string(paidInFormat1.Licence.Code), &restored))
	assert.Equal(t, paidInFormat1.Licence.Token, restored.Token)
	bought, err := server.buy()
	require.NoError(t, err)
	assert.True(t, shoptest.Signer.Signed(bought.Token))
}
