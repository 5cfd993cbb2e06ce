// Command licenced is the licence server. docs/licence-server.md lists its settings.
package main

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"sync"
	"syscall"
	"time"

	"cloudkv/licence"
	"cloudkv/licence/api"
	"cloudkv/licence/localpay"
	"cloudkv/licence/sqlite"
)

const (
	databaseFile   = "licences.db"
	signingKeyFile = "signing-key.pem"
	publicKeyFile  = "public-key.txt"
)

// announcement is the one line on standard output, written once the server listens.
type announcement struct {
	URL       string `json:"url"`
	PublicKey string `json:"publicKey"`
}

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	if err := run(ctx, os.Stdout, slog.New(slog.NewTextHandler(os.Stderr, nil))); err != nil {
		fmt.Fprintln(os.Stderr, "licenced:", err)
		os.Exit(1)
	}
}

func run(ctx context.Context, stdout io.Writer, log *slog.Logger) error {
	settings, err := readSettings(os.Getenv)
	if err != nil {
		return err
	}
	if err := os.MkdirAll(settings.dataDir, 0o700); err != nil {
		return err
	}
	orders, err := sqlite.Open(ctx, filepath.Join(settings.dataDir, databaseFile))
	if err != nil {
		return err
	}
	defer orders.Close()
	signer, err := openSigner(ctx, filepath.Join(settings.dataDir, signingKeyFile), orders)
	if err != nil {
		return err
	}
	if err := os.WriteFile(filepath.Join(settings.dataDir, publicKeyFile), []byte(signer.PublicKey()+"\n"), 0o644); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", settings.addr)
	if err != nil {
		return err
	}
	defer listener.Close()
	publicURL := cmp.Or(settings.publicURL, "http://"+listener.Addr().String())

	shop := &licence.Shop{
		Orders:     orders,
		Gateway:    localpay.Gateway{PagesURL: publicURL + "/checkout"},
		Signer:     signer,
		Now:        time.Now,
		Log:        log,
		Price:      settings.price,
		ReturnURLs: settings.returnURLs,
	}
	router := api.NewRouter(shop, api.Options{
		AllowedOrigins: settings.allowedOrigins,
		TrustedProxies: settings.trustedProxies,
		RateLimit:      settings.rateLimit,
		CheckoutPages:  localpay.Pages(shop),
	})
	if err := json.NewEncoder(stdout).Encode(announcement{publicURL, signer.PublicKey()}); err != nil {
		return err
	}

	ctx, stopClearing := context.WithCancel(ctx)
	var clearing sync.WaitGroup
	defer clearing.Wait()
	defer stopClearing()
	clearing.Go(func() { clearStaleOrdersHourly(ctx, shop) })
	return api.Serve(ctx, listener, router)
}

func clearStaleOrdersHourly(ctx context.Context, shop *licence.Shop) {
	for {
		cleared, err := shop.ClearStaleOrders(ctx)
		if cleared > 0 {
			shop.Log.Info("stale orders cleared", "count", cleared)
		}
		if err != nil && ctx.Err() == nil {
			shop.Log.Error("stale orders kept", "error", err)
		}
		select {
		case <-ctx.Done():
			return
		case <-time.After(time.Hour):
		}
	}
}
