package database

import (
	"fmt"
	"io"
	"testing"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

func TestCrashedConnectionIsOutage(t *testing.T) {
	require.True(t, IsOutage(fmt.Errorf("find session: %w", io.ErrUnexpectedEOF)))
}

func TestRejectedStatementIsNoOutage(t *testing.T) {
	require.False(t, IsOutage(&pgconn.PgError{Code: pgerrcode.CheckViolation}))
}
