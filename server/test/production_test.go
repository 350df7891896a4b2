package test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/staging"
	"wegbuch/server/internal/billing"
	"wegbuch/server/internal/database"
)

func TestSignInMailIsInTheRequestedLanguage(t *testing.T) {
	p := startProduction(t)

	german := p.requestMail(api.SignInCodeRequest{Email: "anna@example.com"})
	english := p.requestMail(api.SignInCodeRequest{Email: "ben@example.com", Language: new(api.SignInCodeRequestLanguageEn)})

	require.Equal(t, german.FindCode()+" ist dein Anmeldecode für Wegbuch", german.Subject)
	require.Contains(t, german.Body, "10 Minuten")
	require.Equal(t, english.FindCode()+" is your Wegbuch sign-in code", english.Subject)
	require.Contains(t, english.Body, "10 minutes")
}

func TestMailGoesToNormalisedAddressWithASCIIDomain(t *testing.T) {
	mail := startProduction(t).requestMail(api.SignInCodeRequest{Email: " Anna@Müller.example"})

	require.Equal(t, "anna@xn--mller-kva.example", mail.Recipient)
}

func TestMailToUnknownRecipientIsDroppedWithoutFailingTheJob(t *testing.T) {
	p := startProduction(t)

	p.anonymous.requestCode(staging.UnknownRecipient).requireStatus(http.StatusNoContent)

	require.Eventually(t, func() bool { return strings.Contains(p.log.read(), "sign-in mail dropped") }, waitTimeout, pollInterval)
	require.NoError(t, p.stop())
	require.NotContains(t, p.log.read(), "job failed")
}

func TestMailIsRetriedAfterTemporaryFailure(t *testing.T) {
	p := startProduction(t)
	p.Inbox.PendingRejections.Store(1)

	signedIn, _ := p.signIn(newEmail())

	signedIn.get("/me").requireStatus(http.StatusOK)
	require.Contains(t, p.log.read(), "relay answered 450")
}

func TestMailIsNotSentUnencryptedWhenRelayLacksSTARTTLS(t *testing.T) {
	p := prepareProduction(t)
	p.Variables["SMTP_SECURITY"] = "starttls"
	p.migrateAndServe()

	p.anonymous.requestCode(newEmail()).requireStatus(http.StatusNoContent)

	require.Eventually(t, func() bool { return strings.Contains(p.log.read(), "does not support STARTTLS") }, waitTimeout, pollInterval)
}

func TestPurgeJobDeletesExpiredRows(t *testing.T) {
	p := prepareProduction(t)
	require.NoError(t, p.runCommand("migrate"))
	db, err := database.Open(p.Variables["DATABASE_URL"])
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	past := startServerOn(t, db)
	past.advanceClock(-91 * day)
	past.signIn(newEmail())
	past.failVerification(newEmail(), "123456", 1)

	p.migrateAndServe()

	require.Eventually(t, func() bool {
		return past.countRows("sessions")+past.countRows("sign_in_challenges")+past.countRows("rate_limits") == 0
	}, waitTimeout, pollInterval)
	require.EqualValues(t, 1, past.countRows("users"))
}

func TestProductionGrantsPremiumForNoRequest(t *testing.T) {
	p, email := startProduction(t), newEmail()
	signedIn, _ := p.signIn(email)
	d := setUpDriver(signedIn, email)
	const expiry = "2099-01-01T00:00:00Z"
	receipt := api.PurchaseReceipt{ProductID: api.PurchaseReceiptProductIDPremiumMonthly, Receipt: "fake:" + expiry}
	bodies := append(lo.Values(d.newRecords()), d.newTrip(), receipt, api.SignInCodeRequest{Email: email}, d.getAccount())

	d.post("/me/subscription", receipt).requireError(http.StatusForbidden, api.APIErrorCodeBillingUnavailable)
	for pathTemplate := range contract.Paths.Map() {
		for _, body := range bodies {
			path := strings.Replace(pathTemplate, "{id}", fmt.Sprint(toObject(body)["id"]), 1) + "?premiumUntil=" + expiry
			for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodPatch} {
				d.send(method, path, body)
				require.GreaterOrEqual(t, d.send(method, path, withField(body, "premiumUntil", expiry)).status, http.StatusBadRequest)
			}
		}
	}

	require.Nil(t, d.getAccount().PremiumUntil)
}

func TestProductionHasNoDevRouteOrCORS(t *testing.T) {
	p := startProduction(t)
	p.requestMail(api.SignInCodeRequest{Email: "anna@example.com"})

	answer := p.anonymous.withHeader("Origin", "https://example.com").get("/dev/sign-in-code?email=anna@example.com")

	answer.requireStatus(http.StatusNotFound)
	require.Empty(t, answer.header.Get("Access-Control-Allow-Origin"))
}

func TestGrantPremiumIncludesTheLastDay(t *testing.T) {
	p := startProduction(t)
	signedIn, _ := p.signIn("anna@example.com")

	require.NoError(t, p.runCommand("grant-premium", "Anna@Example.com", "2099-12-31"))

	require.Equal(t, "2099-12-31T23:59:59.999Z", signedIn.getAccount().PremiumUntil.String())
}

func TestGrantPremiumExplainsInvalidArguments(t *testing.T) {
	p := prepareProduction(t)
	require.NoError(t, p.runCommand("migrate"))

	require.ErrorIs(t, p.runCommand("grant-premium", "nobody@example.com", "2099-12-31"), billing.ErrUnknownEmail)
	require.ErrorContains(t, p.runCommand("grant-premium", "nobody@example.com", "31.12.2099"), "YYYY-MM-DD")
	require.ErrorContains(t, p.runCommand("grant-premium", "nobody@example.com"), "Usage:")
}

func TestServeRefusesPendingMigrations(t *testing.T) {
	require.ErrorContains(t, prepareProduction(t).runCommand("serve"), "wegbuch migrate")
}

func TestShutdownLogsNoError(t *testing.T) {
	p := startProduction(t)

	require.NoError(t, p.stop())

	require.NotContains(t, p.log.read(), `"level":"ERROR"`)
}

func TestLogIsJSONWithoutPersonalData(t *testing.T) {
	p, email := prepareProduction(t), newEmail()
	p.Variables["LOG_LEVEL"] = "debug"
	p.migrateAndServe()
	p.Inbox.PendingRejections.Store(1)
	signedIn, code := p.signIn(email)
	d := setUpDriver(signedIn, email)
	d.fillLogbook()
	d.subscribe()
	d.exportAccount()
	d.get("/" + email)
	d.putRecord("/trips", withField(d.newTrip(), "startLat", "Lindenallee"))
	db, err := database.Open(p.Variables["DATABASE_URL"])
	require.NoError(t, err)
	defer db.Close()
	require.NoError(t, db.Exec("ALTER TABLE trips ADD CHECK (false) NOT VALID").Error)
	d.putTrip(d.newTrip()).requireStatus(http.StatusInternalServerError)
	require.NoError(t, p.stop())

	log := p.log.read()
	require.Contains(t, log, "violates check constraint")
	for line := range strings.Lines(log) {
		var entry map[string]any
		require.NoError(t, json.Unmarshal([]byte(line), &entry))
		// The digits of a timestamp could contain the code by chance.
		delete(entry, "time")
		for _, personalData := range []string{email, code, d.token, "Lindenallee", "51.95", "Wocheneinkauf"} {
			require.NotContains(t, fmt.Sprint(entry), personalData)
		}
	}
}
