package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"testing"

	"github.com/stretchr/testify/require"
)

// The tests start this binary again as the server, so that it can be killed for real.
func TestMain(m *testing.M) {
	if os.Getenv("RUN_AS_SERVER") != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

type process struct {
	*exec.Cmd
	announcement
	stderr bytes.Buffer
}

func newProcess(t *testing.T, dataDir string) *process {
	p := &process{Cmd: exec.CommandContext(t.Context(), os.Args[0])}
	p.Env = []string{"RUN_AS_SERVER=1", "LICENCE_ADDR=127.0.0.1:0", "LICENCE_RATE_LIMIT=100000", "LICENCE_DATA_DIR=" + dataDir}
	p.Stderr = &p.stderr
	return p
}

func startServer(t *testing.T, dataDir string) *process {
	p := newProcess(t, dataDir)
	stdout, err := p.StdoutPipe()
	require.NoError(t, err)
	require.NoError(t, p.Start())
	t.Cleanup(func() { p.Wait() })
	require.NoError(t, json.NewDecoder(stdout).Decode(&p.announcement))
	return p
}

func (p *process) shutDown(t *testing.T) {
	require.NoError(t, p.Process.Signal(os.Interrupt))
	require.NoError(t, p.Wait(), p.stderr.String())
}

type purchase struct {
	OrderID, Code, Token string
}

// buy returns as much of a purchase as the server had told when it failed.
func (p *process) buy() (bought purchase, err error) {
	if err := p.call("POST", "/licenses/checkout", &bought); err != nil {
		return bought, err
	}
	return p.pay(bought.OrderID)
}

func (p *process) pay(orderID string) (purchase, error) {
	bought := purchase{OrderID: orderID}
	if err := p.call("POST", "/checkout/"+orderID, nil); err != nil {
		return bought, err
	}
	err := p.call("GET", "/orders/"+orderID, &bought)
	return bought, err
}

// Without idle connections, which a shutdown would wait five seconds for.
var client = http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

func (p *process) call(method, path string, into any) error {
	request, err := http.NewRequest(method, p.URL+path, nil)
	if err != nil {
		return err
	}
	reply, err := client.Do(request)
	if err != nil {
		return err
	}
	defer reply.Body.Close()
	if reply.StatusCode >= http.StatusBadRequest {
		return fmt.Errorf("%s %s: %s", method, path, reply.Status)
	}
	if into == nil {
		return nil
	}
	return json.NewDecoder(reply.Body).Decode(into)
}
