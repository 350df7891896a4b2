// Package mail sends the sign-in mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"
	"golang.org/x/net/idna"

	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/config"
)

const (
	smtpTimeout             = 10 * time.Second
	minPermanentFailureCode = 500
)

// SMTPMailer is an auth.Mailer that opens one connection per mail.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer returns a mailer for the given relay. It does not connect yet.
func NewSMTPMailer(settings config.SMTP) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(settings.Port), gomail.WithTimeout(smtpTimeout)}
	switch settings.Security {
	case config.SMTPSecurityTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPSecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if settings.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover), gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	client, err := gomail.NewClient(settings.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: settings.From}, nil
}

// SendSignInMail implements auth.Mailer.
func (m *SMTPMailer) SendSignInMail(ctx context.Context, mail auth.SignInMail) error {
	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if recipient, err := encodeDomain(mail.Email); err != nil || message.To(recipient) != nil {
		return fmt.Errorf("%w: not a valid RFC 5322 address", auth.ErrUndeliverable)
	}
	text := signInTexts[mail.Language]
	message.Subject(fmt.Sprintf(text.subject, mail.Code))
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(text.body, mail.Code, int(auth.CodeLifetime.Minutes())))
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	err := m.client.DialAndSendWithContext(ctx, message)
	if rejection, ok := errors.AsType[*gomail.SendError](err); ok {
		return describeRejection(rejection)
	}
	if message.IsDelivered() {
		// Only QUIT can have failed. A retry would invalidate the code that is on its way.
		return nil
	}
	return err
}

// encodeDomain converts a domain such as müller.de to Punycode, since many relays accept only ASCII.
func encodeDomain(email string) (string, error) {
	localPart, domain, _ := strings.Cut(email, "@")
	encodedDomain, err := idna.Lookup.ToASCII(domain)
	return localPart + "@" + encodedDomain, err
}

// describeRejection omits the error's text and the relay's reply, which both quote the recipient.
func describeRejection(rejection *gomail.SendError) error {
	err := fmt.Errorf("relay answered %d while %s", rejection.ErrorCode(), rejection.Reason)
	if rejection.Reason == gomail.ErrSMTPRcptTo && rejection.ErrorCode() >= minPermanentFailureCode {
		return fmt.Errorf("%w: %w", auth.ErrUndeliverable, err)
	}
	return err
}
