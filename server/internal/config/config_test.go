package config_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"wegbuch/server/internal/config"
)

var requiredVariables = map[string]string{
	"DATABASE_URL":        "postgres://127.0.0.1/wegbuch",
	"REDIS_URL":           "redis://127.0.0.1:6379",
	"SESSION_SIGNING_KEY": "0123456789abcdef0123456789abcdef",
	"SMTP_HOST":           "smtp.example.com",
	"SMTP_FROM":           "Wegbuch <login@example.com>",
}

func loadWith(variable, value string) (config.Server, error) {
	environment := maps.Clone(requiredVariables)
	environment[variable] = value
	return config.LoadServer(environment)
}

func TestDefaultsEncryptMailAndTrustNoProxy(t *testing.T) {
	server, err := config.LoadServer(requiredVariables)

	require.NoError(t, err)
	require.Equal(t, config.SMTPSecurityStartTLS, server.SMTP.Security)
	require.Empty(t, server.TrustedProxies)
}

func TestMissingVariablesAreAllNamed(t *testing.T) {
	_, err := config.LoadServer(map[string]string{})

	for variable := range requiredVariables {
		require.ErrorContains(t, err, variable)
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	for variable, value := range map[string]string{
		"SESSION_SIGNING_KEY": "short",
		"SMTP_FROM":           "Wegbuch",
		"SMTP_PORT":           "70000",
		"SMTP_SECURITY":       "opportunistic",
		"TRUSTED_PROXIES":     "10.0.0.0/8,proxy",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := loadWith(variable, value)

			require.ErrorContains(t, err, variable)
		})
	}
}

func TestUsernameRequiresPassword(t *testing.T) {
	_, err := loadWith("SMTP_USERNAME", "wegbuch")

	require.ErrorContains(t, err, "SMTP_PASSWORD")
}

func TestUnencryptedMailToRemoteHostIsRefused(t *testing.T) {
	_, err := loadWith("SMTP_SECURITY", "none")

	require.ErrorContains(t, err, "loopback")
}

func TestErrorDoesNotQuoteSigningKey(t *testing.T) {
	_, err := loadWith("SESSION_SIGNING_KEY", "hunter2")

	require.NotContains(t, err.Error(), "hunter2")
}
