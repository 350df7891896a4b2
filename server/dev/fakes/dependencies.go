package fakes

import (
	"io"
	"log/slog"
	"math"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"

	"wegbuch/server/internal/app"
	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/database"
	"wegbuch/server/internal/httpapi"
)

// signingKey is constant, so that sessions survive a restart, and too short for production to accept.
const signingKey = "development-only"

// NewDependencies returns a server configuration that needs only PostgreSQL. Codes and warnings are printed to output.
func NewDependencies(db *database.Database, output io.Writer) app.Dependencies {
	mailer := NewMailer(db.DB, output)
	allowAnyOrigin := cors.New(cors.Config{ExposeHeaders: []string{fiber.HeaderRetryAfter}, MaxAge: int(time.Hour.Seconds())})
	return app.Dependencies{
		Database:        db,
		JobRunner:       &JobRunner{},
		Mailer:          mailer,
		ReceiptVerifier: ReceiptVerifier{},
		SigningKey:      []byte(signingKey),
		RateLimits:      auth.RateLimits{CodeRequestsPerEmail: math.MaxInt32, CodeRequestsPerIP: math.MaxInt32, VerificationsPerIP: math.MaxInt32},
		HTTP:            httpapi.Options{Middleware: []fiber.Handler{allowAnyOrigin, mailer.ServeCode}},
		Now:             time.Now,
		Logger:          slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
}
