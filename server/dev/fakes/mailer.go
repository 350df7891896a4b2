package fakes

import (
	"context"
	"fmt"
	"io"
	"sync"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
	"wegbuch/server/internal/auth"
)

var errNoCode = &apierror.Error{Code: api.APIErrorCodeNotFound, Message: "no code has been sent for the newest request of this address"}

// Mailer prints sign-in codes and serves them over HTTP instead of sending them.
type Mailer struct {
	db     *gorm.DB
	output io.Writer

	mutex            sync.Mutex
	codesByRequestID map[uuid.UUID]string
}

// NewMailer returns a Mailer that prints to output.
func NewMailer(db *gorm.DB, output io.Writer) *Mailer {
	return &Mailer{db: db, output: output, codesByRequestID: map[uuid.UUID]string{}}
}

// SendSignInMail implements auth.Mailer.
func (m *Mailer) SendSignInMail(_ context.Context, mail auth.SignInMail) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.codesByRequestID[mail.RequestID] = mail.Code
	_, err := fmt.Fprintf(m.output, "Sign-in code for %s: %s\n", mail.Email, mail.Code)
	return err
}

// ServeCode is middleware that answers `GET /dev/sign-in-code?email=` with the code of the address's newest request.
func (m *Mailer) ServeCode(c fiber.Ctx) error {
	if c.Method() != fiber.MethodGet || c.Path() != "/dev/sign-in-code" {
		return c.Next()
	}
	email, err := auth.NormaliseEmail(c.Query("email"))
	if err != nil {
		return err
	}
	var newest struct{ RequestID uuid.UUID }
	if err := m.db.WithContext(c.Context()).Raw("SELECT request_id FROM sign_in_challenges WHERE email = ?", email).Scan(&newest).Error; err != nil {
		return err
	}

	m.mutex.Lock()
	defer m.mutex.Unlock()
	code, isSent := m.codesByRequestID[newest.RequestID]
	if !isSent {
		return errNoCode
	}
	return c.JSON(fiber.Map{"code": code})
}
