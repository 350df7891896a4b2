// Package app assembles the server from the dependencies that an entry point passes in.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"sync"
	"time"

	"github.com/gofiber/fiber/v3"

	"wegbuch/server/internal/account"
	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/billing"
	"wegbuch/server/internal/database"
	"wegbuch/server/internal/events"
	"wegbuch/server/internal/httpapi"
	"wegbuch/server/internal/jobs"
	"wegbuch/server/internal/logbook"
)

const shutdownTimeout = 15 * time.Second

// Dependencies are the parts that differ between entry points.
type Dependencies struct {
	Database  *database.Database
	JobRunner jobs.Runner
	Mailer    auth.Mailer
	// ReceiptVerifier may be nil, which refuses every purchase.
	ReceiptVerifier billing.ReceiptVerifier
	SigningKey      []byte
	RateLimits      auth.RateLimits
	HTTP            httpapi.Options
	Now             func() time.Time
	Logger          *slog.Logger
}

// Serve answers requests on listener until ctx is done. It then finishes the running requests and jobs, and returns.
func Serve(ctx context.Context, listener net.Listener, dependencies Dependencies) error {
	defer listener.Close()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	services := newServices(dependencies)
	server, err := httpapi.NewApp(ctx, services, dependencies.HTTP)
	if err != nil {
		return err
	}

	if err := dependencies.JobRunner.Start(services.SignIn); err != nil {
		return fmt.Errorf("start job runner: %w", err)
	}
	defer dependencies.JobRunner.Stop()

	// The broker stops after the HTTP server, so that it publishes the writes of the last requests.
	brokerCtx, stopBroker := context.WithCancel(context.WithoutCancel(ctx))
	var broker sync.WaitGroup
	broker.Go(func() { services.Events.Run(brokerCtx) })
	defer broker.Wait()
	defer stopBroker()

	return serveHTTP(ctx, server, listener, dependencies.Logger)
}

func serveHTTP(ctx context.Context, server *fiber.App, listener net.Listener, logger *slog.Logger) error {
	stopped := make(chan error, 1)
	go func() { stopped <- server.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-stopped:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	logger.Info("shutting down")
	if err := server.ShutdownWithTimeout(shutdownTimeout); err != nil {
		return fmt.Errorf("shut down HTTP server: %w", err)
	}
	return nil
}

func newServices(dependencies Dependencies) httpapi.Services {
	db, now := dependencies.Database.DB, dependencies.Now
	broker := events.NewBroker(dependencies.Database, dependencies.Logger)
	sessions := auth.NewSessions(db, dependencies.SigningKey, now, broker.Publish)
	return httpapi.Services{
		SignIn: &auth.SignIn{
			DB:         db,
			Sessions:   sessions,
			Mailer:     dependencies.Mailer,
			MailQueue:  dependencies.JobRunner,
			RateLimits: dependencies.RateLimits,
			Now:        now,
		},
		Sessions: sessions,
		Accounts: account.NewService(db, now, broker.Publish),
		Exporter: account.NewExporter(db, now),
		Billing:  billing.NewService(db, dependencies.ReceiptVerifier, broker.Publish),
		Logbook:  logbook.NewStore(db, now, broker.Publish),
		Events:   broker,
		Logger:   dependencies.Logger,
		CheckReadiness: func(ctx context.Context) error {
			return errors.Join(dependencies.Database.Ping(ctx), dependencies.JobRunner.Ping(ctx))
		},
	}
}
