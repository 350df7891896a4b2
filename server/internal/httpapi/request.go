package httpapi

import (
	"context"
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"

	"wegbuch/server/internal/auth"
)

type (
	sessionKey     struct{}
	clientIPKey    struct{}
	operationIDKey struct{}
)

// getSession returns the session of an authenticated request.
func getSession(ctx context.Context) auth.Session { return ctx.Value(sessionKey{}).(auth.Session) }

func getClientIP(ctx context.Context) netip.Addr { return ctx.Value(clientIPKey{}).(netip.Addr) }

// prepareRequest gives the request's context a deadline and the client's address, and keeps the response out of caches.
func prepareRequest(c fiber.Ctx) error {
	// Fiber has validated the address.
	clientIP, _ := netip.ParseAddr(c.IP())
	ctx, cancel := context.WithTimeout(context.WithValue(c.Context(), clientIPKey{}, clientIP), requestTimeout)
	defer cancel()
	c.SetContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

// logRequest logs the operation instead of the URL, so that nothing that a client sends reaches the log.
func (h handlers) logRequest(c fiber.Ctx) error {
	startedAt := time.Now()
	err := c.Next()
	if err != nil {
		err = h.sendError(c, err)
	}
	h.Logger.Info("request",
		"operation", fiber.Locals[string](c, operationIDKey{}),
		"status", c.Response().StatusCode(),
		"duration_ms", time.Since(startedAt).Milliseconds())
	return err
}
