package jobs

import (
	"log/slog"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestRedisMessageIsLoggedAsJSON(t *testing.T) {
	var log strings.Builder

	redisLogger{slog.New(slog.NewJSONHandler(&log, nil))}.Printf(t.Context(), "discarding %s", "connection")

	require.Contains(t, log.String(), `"level":"WARN","msg":"discarding connection"`)
}
