package database

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
)

// IsOutage reports whether err means that PostgreSQL is unreachable, restarting or overloaded. The same statement can
// then succeed later.
func IsOutage(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		code := serverError.Code
		return pgerrcode.IsConnectionException(code) || pgerrcode.IsOperatorIntervention(code) || pgerrcode.IsInsufficientResources(code)
	}
	_, isNetworkError := errors.AsType[net.Error](err)
	isConnectionLost := errors.Is(err, io.ErrUnexpectedEOF) || errors.Is(err, pgconn.ErrConnClosed) || errors.Is(err, driver.ErrBadConn)
	return isNetworkError || isConnectionLost || errors.Is(err, context.DeadlineExceeded)
}
