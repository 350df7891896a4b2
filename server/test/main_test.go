// Package test drives the server over HTTP, on real PostgreSQL and Redis. Every response is validated against the
// OpenAPI file.
package test

import (
	"context"
	"errors"
	"fmt"
	"os"
	"testing"

	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/localdb"
	"wegbuch/server/internal/database"
)

var (
	contract       = lo.Must(api.LoadContract())
	contractRouter = lo.Must(gorillamux.NewRouter(contract))

	// sharedDatabase serves all tests that keep to their own users.
	sharedDatabase *database.Database
)

func TestMain(m *testing.M) {
	db, drop, err := createDatabase(context.Background())
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	sharedDatabase = db
	exitCode := m.Run()
	lo.Must0(drop())
	os.Exit(exitCode)
}

func createDatabase(ctx context.Context) (db *database.Database, drop func() error, err error) {
	databaseURL, dropDatabase, err := localdb.CreateTemporary(ctx)
	if err != nil {
		return nil, nil, err
	}
	if db, err = database.Open(databaseURL); err != nil {
		return nil, nil, errors.Join(err, dropDatabase())
	}
	drop = func() error { return errors.Join(db.Close(), dropDatabase()) }
	if err := db.Migrate(ctx); err != nil {
		return nil, nil, errors.Join(err, drop())
	}
	return db, drop, nil
}

// createIsolatedDatabase is for tests that affect or inspect all users.
func createIsolatedDatabase(t *testing.T) *database.Database {
	t.Helper()
	db, drop, err := createDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, drop()) })
	return db
}
