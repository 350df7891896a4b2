package auth

import (
	"strings"
	"unicode"

	"github.com/go-playground/validator/v10"

	"wegbuch/server/internal/apierror"
)

var emailValidator = validator.New()

// NormaliseEmail returns the form in which addresses are stored and compared.
func NormaliseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimFunc(input, isInvisible))
	// Quoted local parts are excluded, because they would give one mailbox several spellings and so several limits.
	if emailValidator.Var(email, `email,excludes="`) != nil {
		return "", apierror.NewInvalidField("email", "must be an e-mail address")
	}
	return email, nil
}

// isInvisible includes format characters, such as the direction marks around an address copied from a contact.
func isInvisible(character rune) bool {
	return unicode.IsSpace(character) || unicode.Is(unicode.Cf, character)
}
