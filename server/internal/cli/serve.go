package cli

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"
	"strconv"
	"time"

	"wegbuch/server/internal/app"
	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/config"
	"wegbuch/server/internal/database"
	"wegbuch/server/internal/httpapi"
	"wegbuch/server/internal/jobs"
	"wegbuch/server/internal/mail"
)

// serveAPI passes no receipt verifier, so no request can obtain Premium.
func serveAPI(ctx context.Context, environment map[string]string, logOutput io.Writer) error {
	settings, err := config.LoadServer(environment)
	if err != nil {
		return fmt.Errorf("invalid configuration: %w", err)
	}
	logger := slog.New(slog.NewJSONHandler(logOutput, &slog.HandlerOptions{Level: settings.LogLevel}))
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}

	db, err := database.Open(settings.Database.URL)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckMigrations(ctx); err != nil {
		return err
	}

	redis, err := jobs.ConnectRedis(ctx, settings.RedisURL)
	if err != nil {
		return err
	}
	defer redis.Close()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", net.JoinHostPort(settings.Host, strconv.Itoa(settings.Port)))
	if err != nil {
		return err
	}
	return app.Serve(ctx, listener, app.Dependencies{
		Database:   db,
		JobRunner:  jobs.NewRedisRunner(redis, settings.JobQueueName, logger),
		Mailer:     mailer,
		SigningKey: []byte(settings.SigningKey),
		RateLimits: auth.DefaultRateLimits,
		HTTP:       httpapi.Options{TrustedProxies: settings.TrustedProxies},
		Now:        time.Now,
		Logger:     logger,
	})
}
