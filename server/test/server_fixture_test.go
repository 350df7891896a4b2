package test

import (
	"context"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/url"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/fakes"
	"wegbuch/server/internal/app"
	"wegbuch/server/internal/database"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 10 * time.Millisecond
	day          = 24 * time.Hour
)

// testServer is a server with the dev entry's fakes and a clock that moves only when told to.
type testServer struct {
	t         *testing.T
	db        *database.Database
	anonymous client
	log       logFile
	startedAt time.Time
	elapsed   atomic.Int64
	// stop shuts the server down and waits for it.
	stop func() error
}

func startServer(t *testing.T, overrides ...func(*app.Dependencies)) *testServer {
	t.Helper()
	return startServerOn(t, sharedDatabase, overrides...)
}

func startServerOn(t *testing.T, db *database.Database, overrides ...func(*app.Dependencies)) *testServer {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &testServer{t: t, db: db, anonymous: newClient(t, "http://"+listener.Addr().String()), startedAt: time.Now().Truncate(time.Second)}
	server.log = createLogFile(t)
	dependencies := fakes.NewDependencies(db, io.Discard)
	dependencies.Now = server.now
	dependencies.Logger = slog.New(slog.NewTextHandler(io.MultiWriter(t.Output(), server.log), &slog.HandlerOptions{Level: slog.LevelWarn}))
	for _, override := range overrides {
		override(&dependencies)
	}
	server.stop = runInBackground(t, func(ctx context.Context) error { return app.Serve(ctx, listener, dependencies) })
	server.anonymous.get("/health").requireStatus(http.StatusNoContent)
	return server
}

// runInBackground calls serve until the test ends or stop is called.
func runInBackground(t *testing.T, serve func(context.Context) error) (stop func() error) {
	ctx, cancel := context.WithCancel(t.Context())
	result := make(chan error, 1)
	go func() { result <- serve(ctx) }()
	stop = sync.OnceValue(func() error {
		cancel()
		return <-result
	})
	t.Cleanup(func() { require.NoError(t, stop()) })
	return stop
}

func (s *testServer) now() time.Time { return s.startedAt.Add(time.Duration(s.elapsed.Load())) }

func (s *testServer) advanceClock(duration time.Duration) { s.elapsed.Add(int64(duration)) }

func newEmail() string { return uuid.NewString() + "@example.com" }

// requestCode returns the code that was mailed.
func (s *testServer) requestCode(email string) string {
	s.t.Helper()
	s.anonymous.requestCode(email).requireStatus(http.StatusNoContent)
	return decode[map[string]string](s.anonymous.get("/dev/sign-in-code?email=" + url.QueryEscape(email)))["code"]
}

// signIn returns a client with a new session.
func (s *testServer) signIn(email string) client {
	s.t.Helper()
	session := decode[api.Session](s.anonymous.verifyCode(email, s.requestCode(email)))
	return s.anonymous.withToken(session.Token)
}

func (s *testServer) countRows(table string) int64 {
	s.t.Helper()
	var rowCount int64
	require.NoError(s.t, s.db.Table(table).Count(&rowCount).Error)
	return rowCount
}

// terminateConnection waits for a connection that matches condition, and ends it as a shutdown of PostgreSQL does.
func (s *testServer) terminateConnection(condition string) {
	s.t.Helper()
	statement := "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND " + condition
	require.Eventually(s.t, func() bool { return s.db.Exec(statement).RowsAffected > 0 }, waitTimeout, pollInterval)
}

// logFile can be read while a server writes to it.
type logFile struct {
	*os.File
	t *testing.T
}

func createLogFile(t *testing.T) logFile {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "log"))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, file.Close()) })
	return logFile{file, t}
}

func (f logFile) read() string {
	f.t.Helper()
	content, err := os.ReadFile(f.Name())
	require.NoError(f.t, err)
	return string(content)
}
