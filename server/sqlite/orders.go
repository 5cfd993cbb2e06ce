package sqlite

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"cloudkv/licence"
)

// Orders implements licence.OrderStore.
type Orders struct {
	db *sql.DB
}

func (o *Orders) Close() error {
	return o.db.Close()
}

func (o *Orders) Create(ctx context.Context, order licence.Order) error {
	_, err := o.db.ExecContext(ctx,
		`INSERT INTO orders (id, state, price, return_url, payment_ref, created_at) VALUES (?, ?, ?, ?, ?, ?)`,
		order.ID, order.State, order.Price, order.ReturnURL, order.PaymentRef, order.CreatedAt.Unix())
	return err
}

func (o *Orders) Find(ctx context.Context, id string) (licence.Order, error) {
	order := licence.Order{ID: id}
	var createdAt int64
	err := o.db.QueryRowContext(ctx,
		`SELECT state, price, return_url, payment_ref, created_at, ifnull(code, ''), ifnull(token, '')
		 FROM orders WHERE id = ?`, id,
	).Scan(&order.State, &order.Price, &order.ReturnURL, &order.PaymentRef, &createdAt, &order.Licence.Code, &order.Licence.Token)
	if errors.Is(err, sql.ErrNoRows) {
		return licence.Order{}, licence.ErrOrderNotFound
	}
	order.CreatedAt = time.Unix(createdAt, 0)
	return order, err
}

func (o *Orders) FindLicence(ctx context.Context, code licence.Code) (licence.Licence, error) {
	return scanLicence(o.db.QueryRowContext(ctx, `SELECT code, token FROM orders WHERE code = ?`, code))
}

// AnyLicence returns one of the issued licences, or licence.ErrLicenceNotFound.
func (o *Orders) AnyLicence(ctx context.Context) (licence.Licence, error) {
	return scanLicence(o.db.QueryRowContext(ctx, `SELECT code, token FROM orders WHERE state = 'paid' LIMIT 1`))
}

func (o *Orders) Settle(ctx context.Context, id string, state licence.State, issued licence.Licence) (bool, error) {
	return changedRow(o.db.ExecContext(ctx,
		`UPDATE orders SET state = ?, code = nullif(?, ''), token = nullif(?, '') WHERE id = ? AND state = 'pending'`,
		state, issued.Code, issued.Token, id))
}

func (o *Orders) UnpaidBefore(ctx context.Context, cutoff time.Time) ([]string, error) {
	rows, err := o.db.QueryContext(ctx, `SELECT id FROM orders WHERE state != 'paid' AND created_at < ?`, cutoff.Unix())
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	var ids []string
	for rows.Next() {
		var id string
		if err := rows.Scan(&id); err != nil {
			return nil, err
		}
		ids = append(ids, id)
	}
	return ids, rows.Err()
}

func (o *Orders) DeleteUnpaid(ctx context.Context, id string) (bool, error) {
	return changedRow(o.db.ExecContext(ctx, `DELETE FROM orders WHERE id = ? AND state != 'paid'`, id))
}

func scanLicence(row *sql.Row) (licence.Licence, error) {
	var found licence.Licence
	err := row.Scan(&found.Code, &found.Token)
	if errors.Is(err, sql.ErrNoRows) {
		return found, licence.ErrLicenceNotFound
	}
	return found, err
}

func changedRow(result sql.Result, err error) (bool, error) {
	if err != nil {
		return false, err
	}
	rows, err := result.RowsAffected()
	return rows > 0, err
}
