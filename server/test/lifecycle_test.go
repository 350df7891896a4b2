package test

import (
	"context"
	"errors"
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/fakes"
	"wegbuch/server/internal/app"
)

type unreachableJobRunner struct{ fakes.JobRunner }

func (*unreachableJobRunner) Ping(context.Context) error { return errors.New("connection refused") }

func (r *unreachableJobRunner) EnqueueSignInMail(ctx context.Context, _ uuid.UUID) error {
	return r.Ping(ctx)
}

func useUnreachableJobRunner(d *app.Dependencies) { d.JobRunner = &unreachableJobRunner{} }

type verifierFunc func() (time.Time, error)

func (f verifierFunc) VerifyReceipt(context.Context, uuid.UUID, api.PurchaseReceipt) (time.Time, error) {
	return f()
}

func useVerifier(verify verifierFunc) func(*app.Dependencies) {
	return func(d *app.Dependencies) { d.ReceiptVerifier = verify }
}

func TestUnreachableJobQueueFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	server := startServer(t, useUnreachableJobRunner)

	server.anonymous.get("/ready").requireError(http.StatusServiceUnavailable, api.APIErrorCodeUnavailable)
	server.anonymous.get("/health").requireStatus(http.StatusNoContent)
}

func TestUnreachableJobQueueMakesCodeRequestsUnavailable(t *testing.T) {
	t.Parallel()
	server := startServer(t, useUnreachableJobRunner)

	server.anonymous.requestCode(newEmail()).requireError(http.StatusServiceUnavailable, api.APIErrorCodeUnavailable)
}

func TestWriteInterruptedByDatabaseShutdownIsUnavailable(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	lock := d.server.db.Begin()
	defer lock.Rollback()
	require.NoError(t, lock.Exec("SELECT FROM users FOR UPDATE").Error)
	answer := lo.Async(func() response { return d.putTrip(d.newTrip()) })

	d.server.terminateConnection("wait_event_type = 'Lock'")

	(<-answer).requireError(http.StatusServiceUnavailable, api.APIErrorCodeUnavailable)
}

func TestDatabaseFailureIsNotReportedAsInvalidSession(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()

	require.NoError(t, d.server.db.Close())

	require.GreaterOrEqual(t, d.get("/me").status, http.StatusInternalServerError)
	d.get("/ready").requireStatus(http.StatusServiceUnavailable)
}

func TestPanicIsAnsweredWithoutItsDetails(t *testing.T) {
	t.Parallel()
	signedIn := startServer(t, useVerifier(func() (time.Time, error) { panic("secret detail") })).signIn(newEmail())

	rejection := signedIn.redeemReceipt("receipt").requireError(http.StatusInternalServerError, api.APIErrorCodeInternal)

	require.Equal(t, "internal server error", rejection.Message)
}

func TestPanicIsLoggedWithItsStackTrace(t *testing.T) {
	t.Parallel()
	server := startServer(t, useVerifier(func() (time.Time, error) { panic("broken verifier") }))

	server.signIn(newEmail()).redeemReceipt("receipt")

	require.Regexp(t, "broken verifier.*lifecycle_test.go", server.log.read())
}

func TestShutdownFinishesRunningRequest(t *testing.T) {
	t.Parallel()
	requestStarted, requestReleased := make(chan struct{}), make(chan struct{})
	server := startServer(t, useVerifier(func() (time.Time, error) {
		close(requestStarted)
		<-requestReleased
		return time.Now(), nil
	}))
	signedIn := server.signIn(newEmail())
	answer := lo.Async(func() response { return signedIn.redeemReceipt("receipt") })
	<-requestStarted

	stopped := lo.Async(server.stop)
	require.Eventually(t, func() bool { return !acceptsConnections(t, signedIn.baseURL) }, waitTimeout, pollInterval)
	close(requestReleased)

	(<-answer).requireStatus(http.StatusOK)
	require.NoError(t, <-stopped)
}

func acceptsConnections(t *testing.T, baseURL string) bool {
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(baseURL, "http://"))
	return err == nil && connection.Close() == nil
}

func TestPurgeKeepsWhatIsStillValid(t *testing.T) {
	t.Parallel()
	db := createIsolatedDatabase(t)
	server, blockedEmail, pendingEmail := startServerOn(t, db), newEmail(), newEmail()
	signedIn := server.signIn(newEmail())
	server.failVerification(blockedEmail, "123456", 5)
	pendingCode := server.requestCode(pendingEmail)

	// The fake job runner purges when it starts.
	startServerOn(t, db, func(d *app.Dependencies) { d.Now = func() time.Time { return server.now().Add(9 * time.Minute) } })

	signedIn.get("/me").requireStatus(http.StatusOK)
	server.anonymous.verifyCode(blockedEmail, "123456").requireBlocked("900")
	server.anonymous.verifyCode(pendingEmail, pendingCode).requireStatus(http.StatusOK)
}
