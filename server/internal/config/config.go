// Package config reads and checks the production server's environment variables.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
	"github.com/go-playground/validator/v10"
)

// Values of SMTP_SECURITY.
const (
	SMTPSecurityStartTLS = "starttls"
	SMTPSecurityTLS      = "tls"
	SMTPSecurityNone     = "none"
)

// Database is the configuration of the commands that need only PostgreSQL.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP is the configuration of the mail relay.
type SMTP struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587" validate:"min=1,max=65535"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls" validate:"oneof=starttls tls none"`
	Username string `env:"SMTP_USERNAME" validate:"required_with=Password"`
	Password string `env:"SMTP_PASSWORD" validate:"required_with=Username"`
	From     string `env:"SMTP_FROM,notEmpty"`
}

// Server is the configuration of `wegbuch serve`.
type Server struct {
	Database       Database
	SMTP           SMTP
	RedisURL       string     `env:"REDIS_URL,notEmpty"`
	JobQueueName   string     `env:"JOB_QUEUE_NAME" envDefault:"wegbuch"`
	SigningKey     string     `env:"SESSION_SIGNING_KEY,notEmpty" validate:"min=32"`
	Host           string     `env:"HOST" envDefault:"127.0.0.1"`
	Port           int        `env:"PORT" envDefault:"8080" validate:"min=0,max=65535"`
	TrustedProxies []string   `env:"TRUSTED_PROXIES" validate:"dive,ip|cidr"`
	LogLevel       slog.Level `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadDatabase reads the database configuration from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// LoadServer reads the server configuration from environment. Its errors never quote a secret.
func LoadServer(environment map[string]string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: environment})
	if err != nil {
		return Server{}, err
	}
	return server, errors.Join(checkTags(server), server.SMTP.checkSender(), server.SMTP.checkEncryption())
}

func checkTags(server Server) error {
	validate := validator.New()
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return variable
	})
	err := validate.Struct(server)
	violations, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	var problems []error
	for _, violation := range violations {
		rule := strings.TrimSuffix(violation.Tag()+"="+violation.Param(), "=")
		problems = append(problems, fmt.Errorf("%s violates the rule %q", violation.Field(), rule))
	}
	return errors.Join(problems...)
}

func (s SMTP) checkSender() error {
	if _, err := mail.ParseAddress(s.From); err != nil {
		return fmt.Errorf("SMTP_FROM must be an address such as `Wegbuch <login@example.com>`: %w", err)
	}
	return nil
}

func (s SMTP) checkEncryption() error {
	ip, _ := netip.ParseAddr(s.Host)
	if s.Security == SMTPSecurityNone && s.Host != "localhost" && !ip.IsLoopback() {
		return errors.New("SMTP_SECURITY=none requires a loopback SMTP_HOST, because sign-in codes would travel unencrypted")
	}
	return nil
}
