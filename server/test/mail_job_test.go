package test

import (
	"context"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wegbuch/server/dev/fakes"
	"wegbuch/server/internal/app"
	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/jobs"
)

// manualJobs lets a test decide when and how often a mail job runs.
type manualJobs struct {
	fakes.JobRunner
	worker     jobs.Worker
	requestIDs chan uuid.UUID
	mails      chan auth.SignInMail
}

func startWithManualJobs(t *testing.T) (*testServer, *manualJobs) {
	t.Helper()
	t.Parallel()
	manual := &manualJobs{requestIDs: make(chan uuid.UUID, 2), mails: make(chan auth.SignInMail, 2)}
	return startServer(t, func(d *app.Dependencies) { d.JobRunner, d.Mailer = manual, manual }), manual
}

func (m *manualJobs) Start(worker jobs.Worker) error {
	m.worker = worker
	return nil
}

func (m *manualJobs) EnqueueSignInMail(_ context.Context, requestID uuid.UUID) error {
	m.requestIDs <- requestID
	return nil
}

func (m *manualJobs) SendSignInMail(_ context.Context, mail auth.SignInMail) error {
	m.mails <- mail
	return nil
}

func TestRedeliveredJobSendsNoSecondCode(t *testing.T) {
	server, manual := startWithManualJobs(t)
	email := newEmail()
	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)
	requestID := <-manual.requestIDs

	require.NoError(t, manual.worker.SendCode(t.Context(), requestID))
	require.NoError(t, manual.worker.SendCode(t.Context(), requestID))

	require.Len(t, manual.mails, 1)
	server.anonymous.verifyCode(email, (<-manual.mails).Code).requireStatus(http.StatusOK)
}

func TestSupersededJobSendsNothing(t *testing.T) {
	server, manual := startWithManualJobs(t)
	email := newEmail()
	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)
	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)

	require.NoError(t, manual.worker.SendCode(t.Context(), <-manual.requestIDs))

	require.Empty(t, manual.mails)
}

func TestExpiredJobSendsNothing(t *testing.T) {
	server, manual := startWithManualJobs(t)
	server.anonymous.requestCode(newEmail()).requireStatus(http.StatusNoContent)
	server.advanceClock(10 * time.Minute)

	require.NoError(t, manual.worker.SendCode(t.Context(), <-manual.requestIDs))

	require.Empty(t, manual.mails)
}

func TestDevRouteServesNoCodeUntilNewestRequestIsSent(t *testing.T) {
	t.Parallel()
	manual, email := &manualJobs{requestIDs: make(chan uuid.UUID, 2)}, newEmail()
	server := startServer(t, func(d *app.Dependencies) { d.JobRunner = manual })
	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)
	require.NoError(t, manual.worker.SendCode(t.Context(), <-manual.requestIDs))

	server.anonymous.requestCode(email).requireStatus(http.StatusNoContent)

	server.anonymous.get("/dev/sign-in-code?email=" + email).requireStatus(http.StatusNotFound)
}
