// Package localdb manages the databases and job queues of development, tests and benchmarks.
package localdb

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	connectTimeout      = 5 * time.Second
	maintenanceDatabase = "postgres"
	connectionHint      = "start PostgreSQL, or set DATABASE_URL to a role that may create databases, " +
		"such as postgres://USER:PASSWORD@127.0.0.1:5432/wegbuch_dev"
)

// defaultURLs reach a local PostgreSQL as the current OS user: by its socket, then by TCP.
var defaultURLs = []string{"postgres:///wegbuch_dev", "postgres://127.0.0.1:5432/wegbuch_dev"}

// Prepare returns DATABASE_URL or the local default, after creating that database if it is missing.
func Prepare(ctx context.Context) (databaseURL string, err error) {
	location, exists, err := locateServer(ctx)
	if err != nil {
		return "", err
	}
	if !exists {
		err := executeOnServer(ctx, location, "CREATE DATABASE "+pgx.Identifier{getDatabaseName(location)}.Sanitize())
		// Another process may be creating the same database.
		if err != nil && !hasErrorCode(err, pgerrcode.DuplicateDatabase) && !hasErrorCode(err, pgerrcode.UniqueViolation) {
			return "", fmt.Errorf("cannot create the database: %s: %w", connectionHint, err)
		}
	}
	return location.String(), nil
}

// CreateTemporary creates an empty database on the server of DATABASE_URL or the local default.
func CreateTemporary(ctx context.Context) (databaseURL string, drop func() error, err error) {
	location, _, err := locateServer(ctx)
	if err != nil {
		return "", nil, err
	}
	name := "wegbuch_tmp_" + strings.ReplaceAll(uuid.NewString(), "-", "")
	if err := executeOnServer(ctx, location, "CREATE DATABASE "+name); err != nil {
		return "", nil, fmt.Errorf("cannot create a temporary database: %s: %w", connectionHint, err)
	}
	drop = func() error {
		return executeOnServer(context.WithoutCancel(ctx), location, "DROP DATABASE "+name+" WITH (FORCE)")
	}
	return replaceDatabaseName(location, name), drop, nil
}

// locateServer returns the first URL whose server accepts the login, and whether that URL's database exists.
func locateServer(ctx context.Context) (location *url.URL, databaseExists bool, err error) {
	candidates := defaultURLs
	if configured := os.Getenv("DATABASE_URL"); configured != "" {
		candidates = []string{configured}
	}
	var failures []error
	for _, candidate := range candidates {
		location, err := url.Parse(candidate)
		if err != nil || location.Scheme == "" || getDatabaseName(location) == "" {
			return nil, false, errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
		}
		err = checkConnection(ctx, candidate)
		if err == nil || hasErrorCode(err, pgerrcode.InvalidCatalogName) {
			return location, err == nil, nil
		}
		failures = append(failures, err)
	}
	return nil, false, fmt.Errorf("cannot connect to PostgreSQL: %s\n%w", connectionHint, errors.Join(failures...))
}

func checkConnection(ctx context.Context, databaseURL string) error {
	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	return connection.Close(ctx)
}

func executeOnServer(ctx context.Context, location *url.URL, statement string) error {
	connection, err := pgx.Connect(ctx, replaceDatabaseName(location, maintenanceDatabase))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

func getDatabaseName(location *url.URL) string { return strings.TrimPrefix(location.Path, "/") }

func replaceDatabaseName(location *url.URL, name string) string {
	replaced := *location
	replaced.Path = "/" + name
	return replaced.String()
}

func hasErrorCode(err error, code string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == code
}
