package auth

import (
	"context"
	"fmt"
	"net/netip"
	"time"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

const (
	rateLimitWindow = 15 * time.Minute
	// ipv6SubscriberPrefixBits is the smallest network that a provider assigns to one customer.
	ipv6SubscriberPrefixBits = 64
)

// RateLimits are the numbers of requests allowed in 15 minutes, across all server instances.
type RateLimits struct {
	CodeRequestsPerEmail int
	CodeRequestsPerIP    int
	VerificationsPerIP   int
}

// DefaultRateLimits leave room for the many phones that share one address in a mobile network.
var DefaultRateLimits = RateLimits{CodeRequestsPerEmail: 5, CodeRequestsPerIP: 30, VerificationsPerIP: 100}

const countRequestQuery = `
	INSERT INTO rate_limits AS stored (scope, subject, request_count, window_ends_at)
	VALUES (@scope, @subject, 1, @windowEndsAt)
	ON CONFLICT (subject, scope) DO UPDATE SET
		request_count = CASE WHEN stored.window_ends_at > @now THEN stored.request_count + 1 ELSE 1 END,
		window_ends_at = CASE WHEN stored.window_ends_at > @now THEN stored.window_ends_at ELSE excluded.window_ends_at END
	RETURNING request_count, window_ends_at`

// countRequest fails with `rate_limited` if subject has exceeded limit in the current window.
func (s *SignIn) countRequest(ctx context.Context, scope, subject string, limit int) error {
	now := s.Now()
	var window struct {
		RequestCount int
		WindowEndsAt time.Time
	}
	err := s.DB.WithContext(ctx).Raw(countRequestQuery, map[string]any{
		"scope": scope, "subject": subject, "now": now, "windowEndsAt": now.Add(rateLimitWindow),
	}).Scan(&window).Error
	if err != nil {
		return fmt.Errorf("count %s: %w", scope, err)
	}
	if window.RequestCount > limit {
		return &apierror.Error{
			Code:       api.APIErrorCodeRateLimited,
			Message:    fmt.Sprintf("more than %d %s in %s", limit, scope, rateLimitWindow),
			RetryAfter: window.WindowEndsAt.Sub(now),
		}
	}
	return nil
}

// formatSubscriber identifies the client behind ip, which in IPv6 can choose any address of its network.
func formatSubscriber(ip netip.Addr) string {
	if ip = ip.Unmap(); ip.Is6() {
		return netip.PrefixFrom(ip, ipv6SubscriberPrefixBits).Masked().String()
	}
	return ip.String()
}
