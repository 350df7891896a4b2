package test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/internal/app"
)

const forwardedFor = "X-Forwarded-For"

func trustLoopbackProxy(d *app.Dependencies) { d.HTTP.TrustedProxies = []string{"127.0.0.1"} }

func allowOneRequestPerIP(d *app.Dependencies) {
	d.RateLimits.CodeRequestsPerIP, d.RateLimits.VerificationsPerIP = 1, 1
}

func TestCodeRequestsAreLimitedPerEmailForFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, email := startServer(t, func(d *app.Dependencies) { d.RateLimits.CodeRequestsPerEmail = 1 }), newEmail()
	server.requestCode(email)

	refused := server.anonymous.requestCode(email)

	refused.requireError(http.StatusTooManyRequests, api.APIErrorCodeRateLimited)
	require.Equal(t, "900", refused.header.Get("Retry-After"))
	server.advanceClock(15 * time.Minute)
	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)
}

func TestCodeRequestsAreLimitedPerIP(t *testing.T) {
	t.Parallel()
	server := startServer(t, trustLoopbackProxy, allowOneRequestPerIP)
	first, second := server.anonymous.withHeader(forwardedFor, "192.0.2.1"), server.anonymous.withHeader(forwardedFor, "192.0.2.2")
	first.requestCode(newEmail()).requireStatus(http.StatusNoContent)

	first.requestCode(newEmail()).requireError(http.StatusTooManyRequests, api.APIErrorCodeRateLimited)
	second.requestCode(newEmail()).requireStatus(http.StatusNoContent)
}

func TestVerificationsAreLimitedPerIP(t *testing.T) {
	t.Parallel()
	sender := startServer(t, trustLoopbackProxy, allowOneRequestPerIP).anonymous.withHeader(forwardedFor, "192.0.2.3")
	sender.verifyCode(newEmail(), "123456").requireStatus(http.StatusBadRequest)

	sender.verifyCode(newEmail(), "123456").requireError(http.StatusTooManyRequests, api.APIErrorCodeRateLimited)
}

func TestIPv6AddressesOfOneNetworkShareTheLimit(t *testing.T) {
	t.Parallel()
	server := startServer(t, trustLoopbackProxy, allowOneRequestPerIP)
	server.anonymous.withHeader(forwardedFor, "2001:db8::1").requestCode(newEmail()).requireStatus(http.StatusNoContent)

	server.anonymous.withHeader(forwardedFor, "2001:db8::2").requestCode(newEmail()).requireStatus(http.StatusTooManyRequests)
}

func TestOnlyTheAddressThatTheProxyAppendedCounts(t *testing.T) {
	t.Parallel()
	server := startServer(t, trustLoopbackProxy, allowOneRequestPerIP)

	for index, expectedStatus := range []int{http.StatusNoContent, http.StatusTooManyRequests} {
		chain := fmt.Sprintf("198.51.100.%d, 192.0.2.4", index)
		server.anonymous.withHeader(forwardedFor, chain).requestCode(newEmail()).requireStatus(expectedStatus)
	}
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := startServerOn(t, createIsolatedDatabase(t), allowOneRequestPerIP)
	server.anonymous.withHeader(forwardedFor, "192.0.2.5").requestCode(newEmail()).requireStatus(http.StatusNoContent)

	server.anonymous.withHeader(forwardedFor, "192.0.2.6").requestCode(newEmail()).requireStatus(http.StatusTooManyRequests)
}
