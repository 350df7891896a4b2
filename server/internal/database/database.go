// Package database opens and migrates the PostgreSQL database.
package database

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"wegbuch/server/migrations"
)

const (
	poolSize              = 20
	maxConnectionLifetime = 30 * time.Minute
	maxConnectionIdleTime = 30 * time.Second
	connectTimeout        = 5 * time.Second
)

// Database is a connection pool.
type Database struct {
	*gorm.DB
	config *pgx.ConnConfig
}

// Open connects to databaseURL.
func Open(databaseURL string) (*Database, error) {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	if config.ConnectTimeout == 0 {
		config.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*config, stdlib.OptionAfterConnect(registerUUIDCodec))
	pool.SetMaxOpenConns(poolSize)
	pool.SetMaxIdleConns(poolSize)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	pool.SetConnMaxIdleTime(maxConnectionIdleTime)

	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM logs statements with their values, which are personal data. Callers log the returned errors.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("connect to PostgreSQL: %w", err), pool.Close())
	}
	return &Database{DB: db, config: config}, nil
}

// registerUUIDCodec spares pgx its fallback for uuid.UUID, which formats and parses each value after a failed attempt.
func registerUUIDCodec(_ context.Context, connection *pgx.Conn) error {
	pgxuuid.Register(connection.TypeMap())
	return nil
}

// OpenDedicatedConnection opens a connection outside the pool, as LISTEN requires.
func (d *Database) OpenDedicatedConnection(ctx context.Context) (*pgx.Conn, error) {
	return pgx.ConnectConfig(ctx, d.config)
}

// Ping reports whether PostgreSQL answers.
func (d *Database) Ping(ctx context.Context) error {
	return d.WithContext(ctx).Exec("SELECT 1").Error
}

// Close closes all connections of the pool.
func (d *Database) Close() error {
	pool, err := d.DB.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. Concurrent callers wait for each other.
func (d *Database) Migrate(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrations returns an error if a migration is pending.
func (d *Database) CheckMigrations(ctx context.Context) error {
	provider, err := d.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read migration state: %w", err)
	}
	if hasPending {
		return errors.New("database has pending migrations: run `wegbuch migrate`")
	}
	return nil
}

func (d *Database) newMigrationProvider() (*goose.Provider, error) {
	pool, err := d.DB.DB()
	if err != nil {
		return nil, err
	}
	locker, err := lock.NewPostgresSessionLocker()
	if err != nil {
		return nil, err
	}
	return goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
}
