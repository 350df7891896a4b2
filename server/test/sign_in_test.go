package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"wegbuch/server/api"
)

func getWrongCode(code string) string { return lo.Ternary(code == "000000", "000001", "000000") }

func (s *testServer) failVerification(email, wrongCode string, attemptCount int) {
	s.t.Helper()
	for range attemptCount {
		s.anonymous.verifyCode(email, wrongCode).requireError(http.StatusBadRequest, api.APIErrorCodeInvalidCode)
	}
}

func (r response) requireBlocked(expectedRetryAfter string) {
	r.t.Helper()
	r.requireError(http.StatusTooManyRequests, api.APIErrorCodeTooManyAttempts)
	require.Equal(r.t, expectedRetryAfter, r.header.Get("Retry-After"))
}

func TestFirstSignInCreatesEmptyAccount(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()

	account := decode[api.Session](server.anonymous.verifyCode(email, server.requestCode(email))).Account

	expected := api.Account{ID: account.ID, Email: email, CreatedAt: api.NewInstant(server.now()), RateBusinessCentPerKm: 30, RateCommuteCentPerKm: 30}
	require.Equal(t, expected, account)
}

func TestEmailMatchesRegardlessOfCaseAndOuterSpaces(t *testing.T) {
	d := startWithDriver(t)

	second := d.server.signIn("  " + strings.ToUpper(d.email) + "\n")

	require.Equal(t, d.getAccount().ID, second.getAccount().ID)
}

func TestEmailMatchesRegardlessOfOuterDirectionMarks(t *testing.T) {
	d := startWithDriver(t)

	second := d.server.signIn("\u202A" + d.email + "\u202C")

	require.Equal(t, d.getAccount().ID, second.getAccount().ID)
}

func TestMalformedEmailIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	for _, email := range []string{"", "anna", "anna@", "an na@example.com", `"anna"@example.com`, "Anna <anna@example.com>", "a@example.com\r\nBcc: b@example.com"} {
		server.anonymous.requestCode(email).requireInvalidField("email")
	}
}

func TestCodeIsStoredAsBcryptHash(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	code := server.requestCode(email)

	var codeHash string
	require.NoError(t, server.db.Raw("SELECT code_hash FROM sign_in_challenges WHERE email = ?", email).Scan(&codeHash).Error)

	require.NoError(t, bcrypt.CompareHashAndPassword([]byte(codeHash), []byte(code)))
}

func TestCodeIsValidUntilTenMinutesAreOver(t *testing.T) {
	t.Parallel()
	server, firstEmail, secondEmail := startServer(t), newEmail(), newEmail()
	firstCode, secondCode := server.requestCode(firstEmail), server.requestCode(secondEmail)

	server.advanceClock(10*time.Minute - time.Second)
	server.anonymous.verifyCode(firstEmail, firstCode).requireStatus(http.StatusOK)
	server.advanceClock(time.Second)
	server.anonymous.verifyCode(secondEmail, secondCode).requireError(http.StatusBadRequest, api.APIErrorCodeInvalidCode)
}

func TestCodeIsSingleUseUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	code := server.requestCode(email)

	statusCounts := sendConcurrently(5, func(int) response { return server.anonymous.verifyCode(email, code) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusBadRequest: 4}, statusCounts)
}

func TestNewCodeInvalidatesPreviousCode(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	previousCode := server.requestCode(email)

	server.requestCode(email)

	server.failVerification(email, previousCode, 1)
}

func TestCodeOfAnotherAddressIsRejected(t *testing.T) {
	t.Parallel()
	server := startServer(t)

	server.failVerification(newEmail(), server.requestCode(newEmail()), 1)
}

func TestFiveWrongCodesBlockEvenANewCorrectCode(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	server.failVerification(email, getWrongCode(server.requestCode(email)), 5)
	server.advanceClock(time.Minute)

	server.anonymous.verifyCode(email, server.requestCode(email)).requireBlocked("840")
}

func TestBlockEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	server.failVerification(email, "123456", 5)

	server.advanceClock(15 * time.Minute)

	server.anonymous.verifyCode(email, server.requestCode(email)).requireStatus(http.StatusOK)
}

func TestTwentyWrongCodesBlockForOneDay(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	for range 4 {
		server.advanceClock(15 * time.Minute)
		server.failVerification(email, "123456", 5)
	}

	server.anonymous.verifyCode(email, "123456").requireBlocked("86400")
	server.advanceClock(day)
	server.anonymous.verifyCode(email, server.requestCode(email)).requireStatus(http.StatusOK)
}

func TestConcurrentGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	wrongCode := getWrongCode(server.requestCode(email))

	statusCounts := sendConcurrently(12, func(int) response { return server.anonymous.verifyCode(email, wrongCode) })

	require.Equal(t, map[int]int{http.StatusBadRequest: 5, http.StatusTooManyRequests: 7}, statusCounts)
}

func TestSignInResetsFailureCount(t *testing.T) {
	t.Parallel()
	server, email := startServer(t), newEmail()
	server.failVerification(email, "123456", 4)

	server.signIn(email)

	server.failVerification(email, "123456", 5)
}
