// Command wegbuch is the production server and its administration tool.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"wegbuch/server/internal/cli"
	"wegbuch/server/internal/jobs"
)

func main() {
	jobs.RedirectRedisLog(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := cli.Run(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "wegbuch:", err)
		os.Exit(1)
	}
}
