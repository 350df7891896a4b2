package account

import (
	"archive/zip"
	"context"
	"database/sql"
	"fmt"
	"io"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"
)

// maxConcurrentExports keeps slow downloads, each of which holds a connection, from exhausting the pool.
const maxConcurrentExports = 4

// exportFiles select all columns, so that a new column is exported without a change here. The hash of a pending
// code is left out, because six digits can be recovered from it.
var exportFiles = []struct{ name, query string }{
	{"account.csv", "SELECT * FROM users WHERE id = ?"},
	{"sessions.csv", "SELECT * FROM sessions WHERE user_id = ? ORDER BY created_at"},
	{"sign_in_challenges.csv", `SELECT email, request_id, language, mail_pending, expires_at, failure_count, last_failed_at
		FROM sign_in_challenges WHERE email = ` + selectEmail},
	{"rate_limits.csv", "SELECT * FROM rate_limits WHERE subject = " + selectEmail},
	{"vehicles.csv", "SELECT * FROM vehicles WHERE user_id = ? ORDER BY name"},
	{"companies.csv", "SELECT * FROM companies WHERE user_id = ? ORDER BY name"},
	{"partners.csv", "SELECT * FROM partners WHERE user_id = ? ORDER BY name"},
	{"rate_periods.csv", "SELECT * FROM rate_periods WHERE user_id = ? ORDER BY nullif(id, 'initial') NULLS FIRST"},
	{"saved_locations.csv", "SELECT * FROM saved_locations WHERE user_id = ? ORDER BY name"},
	{"odometer_readings.csv", "SELECT * FROM odometer_readings WHERE user_id = ? ORDER BY read_at"},
	{"trips.csv", "SELECT * FROM trips WHERE user_id = ? ORDER BY start_at"},
	{"trip_tombstones.csv", "SELECT * FROM trip_tombstones WHERE user_id = ? ORDER BY revision"},
	{"change_log_entries.csv", "SELECT * FROM change_log_entries WHERE user_id = ? ORDER BY at, revision"},
}

// Exporter writes account archives.
type Exporter struct {
	db    *gorm.DB
	now   func() time.Time
	slots *semaphore.Weighted
}

// NewExporter returns an Exporter that reads from db.
func NewExporter(db *gorm.DB, now func() time.Time) *Exporter {
	return &Exporter{db: db, now: now, slots: semaphore.NewWeighted(maxConcurrentExports)}
}

// WriteArchive streams a ZIP archive with one CSV file per table, all from one snapshot.
func (e *Exporter) WriteArchive(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	if err := e.slots.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for other exports: %w", err)
	}
	defer e.slots.Release(1)

	return e.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		archive := zip.NewWriter(output)
		for _, file := range exportFiles {
			entry, err := archive.CreateHeader(&zip.FileHeader{Name: file.name, Method: zip.Deflate, Modified: e.now()})
			if err != nil {
				return fmt.Errorf("add %s: %w", file.name, err)
			}
			if err := writeCSV(entry, tx.Raw(file.query, userID)); err != nil {
				return fmt.Errorf("write %s: %w", file.name, err)
			}
		}
		return archive.Close()
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
