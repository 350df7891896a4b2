// Package staging provides what the production server needs in tests and benchmarks: a throw-away database, a
// throw-away queue on Redis and an SMTP listener.
package staging

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"strconv"
	"time"

	"github.com/redis/go-redis/v9"

	"wegbuch/server/dev/localdb"
	"wegbuch/server/internal/jobs"
)

const (
	defaultRedisURL = "redis://127.0.0.1:6379"
	waitTimeout     = 30 * time.Second
	pollInterval    = 20 * time.Millisecond
)

// Environment is the surroundings of one production server.
type Environment struct {
	// Variables configure `wegbuch`.
	Variables map[string]string
	// BaseURL is where `wegbuch serve` listens.
	BaseURL string
	Inbox   *Inbox

	redis        *redis.Client
	dropDatabase func() error
}

// NewEnvironment returns an Environment whose database is not yet migrated.
func NewEnvironment(ctx context.Context) (*Environment, error) {
	redisURL := cmp.Or(os.Getenv("REDIS_URL"), defaultRedisURL)
	redisClient, err := jobs.ConnectRedis(ctx, redisURL)
	if err != nil {
		return nil, fmt.Errorf("start Redis on %s or set REDIS_URL: %w", defaultRedisURL, err)
	}
	inbox, err := startInbox(ctx)
	if err != nil {
		return nil, err
	}
	port, err := findFreePort(ctx)
	if err != nil {
		return nil, err
	}
	databaseURL, dropDatabase, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return nil, err
	}

	variables := map[string]string{
		"DATABASE_URL":        databaseURL,
		"REDIS_URL":           redisURL,
		"JOB_QUEUE_NAME":      "wegbuch-tmp-" + rand.Text(),
		"SESSION_SIGNING_KEY": rand.Text() + rand.Text(),
		"SMTP_HOST":           "127.0.0.1",
		"SMTP_PORT":           strconv.Itoa(inbox.port),
		"SMTP_SECURITY":       "none",
		"SMTP_FROM":           "Wegbuch <login@example.com>",
		"HOST":                "127.0.0.1",
		"PORT":                port,
		// Clients on loopback can state their address, which keeps them from sharing one rate limit.
		"TRUSTED_PROXIES": "127.0.0.1",
	}
	return &Environment{Variables: variables, BaseURL: "http://127.0.0.1:" + port, Inbox: inbox, redis: redisClient, dropDatabase: dropDatabase}, nil
}

// WaitUntilReady polls the readiness route.
func (e *Environment) WaitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, e.BaseURL+"/ready", nil)
	if err != nil {
		return err
	}
	for ctx.Err() == nil {
		response, err := http.DefaultClient.Do(request)
		if err == nil && response.Body.Close() == nil && response.StatusCode == http.StatusNoContent {
			return nil
		}
		time.Sleep(pollInterval)
	}
	return fmt.Errorf("wait for %s/ready: %w", e.BaseURL, ctx.Err())
}

// Close removes the database and the queue.
func (e *Environment) Close() error {
	return errors.Join(localdb.DeleteQueue(e.redis, e.Variables["JOB_QUEUE_NAME"]), e.redis.Close(), e.Inbox.server.Close(), e.dropDatabase())
}

func findFreePort(ctx context.Context) (string, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return "", err
	}
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port), listener.Close()
}
