package auth

import (
	"strings"

	"github.com/go-playground/validator/v10"

	"wegbuch/server/internal/apierror"
)

var emailValidator = validator.New()

// NormaliseEmail returns the form in which addresses are stored and compared.
func NormaliseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	// Quoted local parts are excluded, because they would give one mailbox several spellings and so several limits.
	if emailValidator.Var(email, `email,excludes="`) != nil {
		return "", apierror.NewInvalidField("email", "must be an e-mail address")
	}
	return email, nil
}
