// Package mail sends the sign-in mail over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"

	"wegbuch/server/internal/auth"
	"wegbuch/server/internal/config"
)

const smtpTimeout = 10 * time.Second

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
	if message.To(mail.Email) != nil {
		return errors.New("recipient is not a valid RFC 5322 address")
	}
	text := signInTexts[mail.Language]
	message.Subject(fmt.Sprintf(text.subject, mail.Code))
	message.SetBodyString(gomail.TypeTextPlain, fmt.Sprintf(text.body, mail.Code, int(auth.CodeLifetime.Minutes())))
	message.SetGenHeader("Auto-Submitted", "auto-generated")

	err := m.client.DialAndSendWithContext(ctx, message)
	if rejection, ok := errors.AsType[*gomail.SendError](err); ok {
		// The error's text and the relay's reply both quote the recipient.
		return fmt.Errorf("relay answered %d while %s", rejection.ErrorCode(), rejection.Reason)
	}
	if message.IsDelivered() {
		// Only QUIT can have failed. A retry would invalidate the code that is on its way.
		return nil
	}
	return err
}
