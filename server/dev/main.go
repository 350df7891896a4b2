// Command dev runs the server with stand-ins for mail, billing and, unless REDIS_URL is set, the job queue.
package main

import (
	"context"
	"errors"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/google/uuid"

	"wegbuch/server/dev/fakes"
	"wegbuch/server/dev/localdb"
	"wegbuch/server/internal/app"
	"wegbuch/server/internal/database"
	"wegbuch/server/internal/jobs"
)

type settings struct {
	Host     string `env:"HOST" envDefault:"127.0.0.1"`
	Port     string `env:"PORT" envDefault:"8080"`
	RedisURL string `env:"REDIS_URL"`
}

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, "wegbuch dev server:", err)
		os.Exit(1)
	}
}

func runDevServer() (err error) {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	settings, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}

	databaseURL, err := localdb.Prepare(ctx)
	if err != nil {
		return err
	}
	db, err := database.Open(databaseURL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}

	dependencies := fakes.NewDependencies(db, os.Stdout)
	if settings.RedisURL != "" {
		redis, connectErr := jobs.ConnectRedis(ctx, settings.RedisURL)
		if connectErr != nil {
			return connectErr
		}
		defer redis.Close()
		// The fake mailer keeps codes in memory, so no other dev server on this Redis may take this one's jobs.
		queueName := "wegbuch-dev-" + uuid.NewString()
		defer func() { err = errors.Join(err, localdb.DeleteQueue(redis, queueName)) }()
		dependencies.JobRunner = jobs.NewRedisRunner(redis, queueName, dependencies.Logger)
	}

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, settings.Port))
	if err != nil {
		return fmt.Errorf("cannot listen; set HOST and PORT to a free address: %w", err)
	}
	fmt.Printf("Wegbuch dev server listening on http://%s\n", listener.Addr())
	return app.Serve(ctx, listener, dependencies)
}
