// Package httpapi serves the API contract over HTTP.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"wegbuch/server/api"
	"wegbuch/server/internal/account"
	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/billing"
	"wegbuch/server/internal/events"
	"wegbuch/server/internal/logbook"
)

const (
	maxBodyBytes = 1 << 20
	// maxReadBodyBytes exceeds maxBodyBytes, because closing a connection with an unread body resets it, and the client
	// may then miss the 413.
	maxReadBodyBytes = 4 * maxBodyBytes
	maxHeaderBytes   = 8 << 10
	// requestTimeout is shorter than the app's 15 s, so that the app receives the error.
	requestTimeout = 12 * time.Second
	readTimeout    = 30 * time.Second
	// writeTimeout covers a whole response, and so limits the download of an export.
	writeTimeout = 5 * time.Minute
	idleTimeout  = 2 * time.Minute
)

// Services are what the handlers call.
type Services struct {
	SignIn   *auth.SignIn
	Sessions *auth.Sessions
	Accounts *account.Service
	Exporter *account.Exporter
	Billing  *billing.Service
	Logbook  *logbook.Store
	Events   *events.Broker
	Logger   *slog.Logger
	// CheckReadiness reports whether the server's dependencies are reachable.
	CheckReadiness func(ctx context.Context) error
}

// Options configure the HTTP layer.
type Options struct {
	// TrustedProxies are the IP addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// Middleware runs before a request is matched against the contract.
	Middleware []fiber.Handler
}

// handlers implements the operations of the contract.
type handlers struct{ Services }

var _ api.StrictServerInterface = handlers{}

// NewApp returns the application. Its WebSockets close when ctx is done.
func NewApp(ctx context.Context, services Services, options Options) (*fiber.App, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, err
	}
	router, err := gorillamux.NewRouter(contract)
	if err != nil {
		return nil, fmt.Errorf("build router from contract: %w", err)
	}

	h := handlers{services}
	app := fiber.New(fiber.Config{
		Immutable:          true,
		BodyLimit:          maxReadBodyBytes,
		ReadBufferSize:     maxHeaderBytes,
		ReadTimeout:        readTimeout,
		WriteTimeout:       writeTimeout,
		IdleTimeout:        idleTimeout,
		ErrorHandler:       h.sendError,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: options.TrustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
	})
	app.Use(h.logRequest, recover.New(recover.Config{PanicHandler: describePanic}), prepareRequest)
	for _, middleware := range options.Middleware {
		app.Use(middleware)
	}
	app.Use(h.enforceContract(router))

	sockets := &revisionSockets{Services: services, shutdown: ctx.Done()}
	app.Get(eventsPath, sockets.newHandler())
	app.Hooks().OnPostShutdown(sockets.waitUntilClosed)
	api.RegisterHandlers(app, api.NewStrictHandler(h, nil))
	return app, nil
}
