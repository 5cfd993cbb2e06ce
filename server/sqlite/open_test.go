package sqlite

import (
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestOpenRefusesANewerSchema(t *testing.T) {
	path := filepath.Join(t.TempDir(), "licences.db")
	orders, err := Open(t.Context(), path)
	require.NoError(t, err)
	_, err = orders.db.Exec("PRAGMA user_version = 2")
	require.NoError(t, err)
	require.NoError(t, orders.Close())

	_, err = Open(t.Context(), path)
	assert.ErrorContains(t, err, "schema version 2")
}

func TestOpenTakesAPathLiterally(t *testing.T) {
	dir := t.TempDir()
	path := filepath.Join(dir, "100% odd?#.db")
	orders, err := Open(t.Context(), path)
	require.NoError(t, err)
	require.NoError(t, orders.Close())

	files, _ := filepath.Glob(filepath.Join(dir, "*"))
	assert.Equal(t, []string{path}, files)
}
