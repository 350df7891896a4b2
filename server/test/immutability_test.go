package test

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestPostgreSQLRejectsChangesToFinalisedTripsAndLogEntries(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	d.fillLogbook()

	for _, statement := range []string{
		"UPDATE trips SET purpose = 'changed'",
		"UPDATE trips SET status = 'draft'",
		"DELETE FROM trips",
		"TRUNCATE trips",
		"UPDATE change_log_entries SET new_value = 'changed'",
		"DELETE FROM change_log_entries",
		"TRUNCATE change_log_entries",
	} {
		require.ErrorContains(t, d.server.db.Exec(statement).Error, "the record is immutable", statement)
	}
}
