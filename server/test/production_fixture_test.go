package test

import (
	"context"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/staging"
	"wegbuch/server/internal/cli"
)

// production runs the commands of the production binary on PostgreSQL, Redis and an SMTP listener.
type production struct {
	*staging.Environment
	t         *testing.T
	anonymous client
	log       logFile
	stop      func() error
}

// prepareProduction returns an environment that is not yet migrated, for a parallel test.
func prepareProduction(t *testing.T) *production {
	t.Helper()
	t.Parallel()
	environment, err := staging.NewEnvironment(context.WithoutCancel(t.Context()))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, environment.Close()) })
	return &production{Environment: environment, t: t, anonymous: newClient(t, environment.BaseURL), log: createLogFile(t)}
}

func startProduction(t *testing.T) *production {
	t.Helper()
	p := prepareProduction(t)
	p.migrateAndServe()
	return p
}

func (p *production) runCommand(args ...string) error {
	return cli.Run(p.t.Context(), args, p.Variables, io.Discard)
}

func (p *production) migrateAndServe() {
	p.t.Helper()
	require.NoError(p.t, p.runCommand("migrate"))
	p.stop = runInBackground(p.t, func(ctx context.Context) error {
		return cli.Run(ctx, []string{"serve"}, p.Variables, p.log)
	})
	require.NoError(p.t, p.WaitUntilReady(p.t.Context()))
}

func (p *production) requestMail(request api.SignInCodeRequest) staging.Mail {
	p.t.Helper()
	p.anonymous.post("/auth/code", request).requireStatus(http.StatusNoContent)
	mail, err := p.Inbox.ReceiveMail(p.t.Context())
	require.NoError(p.t, err)
	return mail
}

func (p *production) signIn(email string) (signedIn client, code string) {
	p.t.Helper()
	code = p.requestMail(api.SignInCodeRequest{Email: email}).FindCode()
	return p.anonymous.withToken(decode[api.Session](p.anonymous.verifyCode(email, code)).Token), code
}
