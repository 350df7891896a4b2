package staging

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"sync/atomic"

	"github.com/emersion/go-smtp"
)

// UnknownRecipient is the address that an Inbox rejects permanently.
const UnknownRecipient = "unknown@example.com"

const (
	inboxCapacity            = 100
	mailboxBusyStatusCode    = 450
	mailboxUnknownStatusCode = 550
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Mail is a received message with its headers and body decoded.
type Mail struct {
	Recipient string
	Subject   string
	Body      string
}

// FindCode returns the six-digit code in the body.
func (m Mail) FindCode() string { return codePattern.FindString(m.Body) }

// Inbox is an SMTP server on loopback.
type Inbox struct {
	// PendingRejections is the number of following deliveries that get a temporary failure.
	PendingRejections atomic.Int32

	port   int
	server *smtp.Server
	mails  chan Mail
}

func startInbox(ctx context.Context) (*Inbox, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return nil, err
	}
	inbox := &Inbox{port: listener.Addr().(*net.TCPAddr).Port, mails: make(chan Mail, inboxCapacity)}
	inbox.server = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &inboxSession{inbox: inbox}, nil }))
	// A failure of Serve surfaces as a timeout in ReceiveMail.
	go func() { _ = inbox.server.Serve(listener) }()
	return inbox, nil
}

// ReceiveMail waits for the next mail.
func (i *Inbox) ReceiveMail(ctx context.Context) (Mail, error) {
	ctx, cancel := context.WithTimeout(ctx, waitTimeout)
	defer cancel()
	select {
	case received := <-i.mails:
		return received, nil
	case <-ctx.Done():
		return Mail{}, fmt.Errorf("wait for mail: %w", ctx.Err())
	}
}

// inboxSession implements smtp.Session.
type inboxSession struct {
	inbox     *Inbox
	recipient string
}

func (s *inboxSession) Mail(string, *smtp.MailOptions) error { return nil }
func (s *inboxSession) Reset()                               {}
func (s *inboxSession) Logout() error                        { return nil }

func (s *inboxSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == UnknownRecipient {
		return &smtp.SMTPError{Code: mailboxUnknownStatusCode, Message: "mailbox " + recipient + " does not exist"}
	}
	if s.inbox.PendingRejections.Add(-1) >= 0 {
		// Real relays also quote the address in their reply.
		return &smtp.SMTPError{Code: mailboxBusyStatusCode, Message: "mailbox " + recipient + " is busy"}
	}
	s.recipient = recipient
	return nil
}

func (s *inboxSession) Data(content io.Reader) error {
	message, err := mail.ReadMessage(content)
	if err != nil {
		return err
	}
	subject, subjectErr := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	body, bodyErr := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.inbox.mails <- Mail{Recipient: s.recipient, Subject: subject, Body: string(body)}
	return errors.Join(subjectErr, bodyErr)
}
