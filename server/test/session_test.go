package test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/internal/app"
)

func (r response) requireUnauthorized() {
	r.t.Helper()
	r.requireError(http.StatusUnauthorized, api.APIErrorCodeUnauthorized)
}

func TestEveryRouteExceptSignInAndHealthRequiresToken(t *testing.T) {
	t.Parallel()
	server := startServer(t)
	isPublic := map[string]bool{"/health": true, "/ready": true, "/auth/code": true, "/auth/verify": true}

	for path, item := range contract.Paths.Map() {
		for method := range item.Operations() {
			if !isPublic[path] {
				t.Run(method+" "+path, func(t *testing.T) {
					server.anonymous.inSubtest(t).send(method, strings.Replace(path, "{id}", uuid.NewString(), 1), nil).requireUnauthorized()
				})
			}
		}
	}
}

func TestPathVariantsDoNotBypassAuthentication(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, path := range []string{"/ME", "/me/", "//me", "/%6De", "/health/../me", "/health%2F..%2Fme", "//host/health"} {
		require.Contains(t, []int{http.StatusUnauthorized, http.StatusNotFound}, server.anonymous.get(path).status, path)
	}
}

func TestSignOutRevokesOnlyItsOwnSession(t *testing.T) {
	d := startWithDriver(t)
	second := d.signInOnSecondDevice()

	d.delete("/auth/session").requireStatus(http.StatusNoContent)

	d.get("/me").requireUnauthorized()
	second.get("/me").requireStatus(http.StatusOK)
}

func TestSessionExpiresAfterNinetyIdleDays(t *testing.T) {
	d := startWithDriver(t)

	d.server.advanceClock(90 * day)

	d.get("/me").requireUnauthorized()
}

func TestUseRenewsSession(t *testing.T) {
	d := startWithDriver(t)

	for range 3 {
		d.server.advanceClock(89 * day)
		d.get("/me").requireStatus(http.StatusOK)
	}
}

func TestTokenSignedWithAnotherKeyIsRejected(t *testing.T) {
	d := startWithDriver(t)

	other := startServer(t, func(d *app.Dependencies) { d.SigningKey = []byte("another key") })

	other.anonymous.withToken(d.token).get("/me").requireUnauthorized()
}

func TestUnsignedTokenIsRejected(t *testing.T) {
	d := startWithDriver(t)
	parsed, _, err := jwt.NewParser().ParseUnverified(d.token, jwt.MapClaims{})
	require.NoError(t, err)

	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, parsed.Claims).SignedString(jwt.UnsafeAllowNoneSignatureType)

	require.NoError(t, err)
	d.withToken(unsigned).get("/me").requireUnauthorized()
}
