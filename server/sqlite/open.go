// Package sqlite keeps orders and their licences in one embedded table.
package sqlite

import (
	"context"
	"database/sql"
	"fmt"
	"net/url"
	"os"

	_ "modernc.org/sqlite" // Registers the driver.
)

const schemaVersion = 1

const schema = `
BEGIN;
CREATE TABLE orders (
	id          TEXT PRIMARY KEY,
	state       TEXT NOT NULL CHECK (state IN ('pending', 'paid', 'declined')),
	price       TEXT NOT NULL,
	return_url  TEXT NOT NULL,
	payment_ref TEXT NOT NULL,
	created_at  INTEGER NOT NULL,
	code        TEXT UNIQUE,
	token       TEXT,
	CHECK ((state = 'paid') = (code IS NOT NULL AND token IS NOT NULL))
) STRICT;
PRAGMA user_version = 1;
COMMIT;`

// A commit reaches the disk before it returns, and a backup in progress only delays it.
const pragmas = "?_pragma=busy_timeout(5000)&_pragma=journal_mode(WAL)&_pragma=synchronous(FULL)"

// Open opens the database at path, creating it if need be.
func Open(ctx context.Context, path string) (*Orders, error) {
	// SQLite would make the file readable by everyone. Its journals copy this mode.
	file, err := os.OpenFile(path, os.O_CREATE|os.O_RDWR, 0o600)
	if err != nil {
		return nil, err
	}
	file.Close()

	db, err := sql.Open("sqlite", "file:"+url.PathEscape(path)+pragmas)
	if err != nil {
		return nil, err
	}
	// SQLite has one writer at a time; waiting here is fairer than in its busy loop.
	db.SetMaxOpenConns(1)
	if err := migrate(ctx, db); err != nil {
		db.Close()
		return nil, fmt.Errorf("open %s: %w", path, err)
	}
	return &Orders{db: db}, nil
}

func migrate(ctx context.Context, db *sql.DB) error {
	var version int
	if err := db.QueryRowContext(ctx, "PRAGMA user_version").Scan(&version); err != nil {
		return err
	}
	switch version {
	case schemaVersion:
		return nil
	case 0:
		_, err := db.ExecContext(ctx, schema)
		return err
	default:
		return fmt.Errorf("it has schema version %d, and this server knows only %d", version, schemaVersion)
	}
}
