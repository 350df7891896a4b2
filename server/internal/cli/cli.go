// Package cli implements the commands of the production binary.
package cli

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"wegbuch/server/api"
	"wegbuch/server/internal/billing"
	"wegbuch/server/internal/config"
	"wegbuch/server/internal/database"
)

const usage = `Usage:
  wegbuch serve                     Serve the API and run background jobs
  wegbuch migrate                   Apply pending database migrations
  wegbuch grant-premium EMAIL DATE  Give an account Premium up to and including DATE (YYYY-MM-DD, UTC)`

// Run executes the command in args, which excludes the program name.
func Run(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serveAPI(ctx, environment, output)
	case len(args) == 1 && args[0] == "migrate":
		return migrateDatabase(ctx, environment, output)
	case len(args) == 3 && args[0] == "grant-premium":
		return grantPremium(ctx, environment, output, args[1], args[2])
	case len(args) == 1 && (args[0] == "help" || args[0] == "--help" || args[0] == "-h"):
		_, err := fmt.Fprintln(output, usage)
		return err
	default:
		return errors.New("unknown command or wrong number of arguments\n" + usage)
	}
}

func migrateDatabase(ctx context.Context, environment map[string]string, output io.Writer) error {
	db, err := openDatabase(environment)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.Migrate(ctx); err != nil {
		return err
	}
	_, err = fmt.Fprintln(output, "The database schema is current.")
	return err
}

func grantPremium(ctx context.Context, environment map[string]string, output io.Writer, email, lastDayInput string) error {
	lastDay, err := api.ParseDate(lastDayInput)
	if err != nil {
		return fmt.Errorf("DATE %w", err)
	}
	premiumUntil := api.NewInstant(lastDay.Time().Add(24*time.Hour - time.Millisecond))

	db, err := openDatabase(environment)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := billing.GrantPremium(ctx, db.DB, email, premiumUntil.Time()); err != nil {
		return err
	}
	_, err = fmt.Fprintf(output, "premiumUntil of %s is %s.\n", email, premiumUntil)
	return err
}

func openDatabase(environment map[string]string) (*database.Database, error) {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return nil, err
	}
	return database.Open(settings.URL)
}
