// Package account reads, exports and deletes a user's account.
package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

const defaultRateCentPerKm = 30

// selectEmail links a user ID to the sign-in tables, whose rows are created before the account.
const selectEmail = "(SELECT email FROM users WHERE id = ?)"

// Service operates on whole accounts. Its methods fail with apierror.ErrAccountDeleted for an unknown user.
type Service struct {
	db            *gorm.DB
	now           func() time.Time
	publishChange func(userID uuid.UUID)
}

// NewService returns a Service that calls publishChange after a deletion.
func NewService(db *gorm.DB, now func() time.Time, publishChange func(userID uuid.UUID)) *Service {
	return &Service{db: db, now: now, publishChange: publishChange}
}

// accountQuery is one statement, so that all revisions come from one snapshot. Rate periods start at midnight in Germany.
const accountQuery = `
	SELECT users.*,
		(SELECT count(*) FROM known_trips WHERE user_id = users.id AND origin <> 'derived') AS free_trips_used,
		coalesce(period.rate_business_cent_per_km, @defaultRate) AS rate_business_cent_per_km,
		coalesce(period.rate_commute_cent_per_km, @defaultRate) AS rate_commute_cent_per_km,
		(SELECT coalesce(max(revision), 0) FROM vehicles WHERE user_id = users.id AND revision > 0) AS vehicles,
		(SELECT coalesce(max(revision), 0) FROM companies WHERE user_id = users.id AND revision > 0) AS companies,
		(SELECT coalesce(max(revision), 0) FROM partners WHERE user_id = users.id AND revision > 0) AS partners,
		(SELECT coalesce(max(revision), 0) FROM rate_periods WHERE user_id = users.id AND revision > 0) AS rate_periods,
		(SELECT coalesce(max(revision), 0) FROM saved_locations WHERE user_id = users.id AND revision > 0) AS saved_locations,
		(SELECT coalesce(max(revision), 0) FROM odometer_readings WHERE user_id = users.id AND revision > 0) AS odometer_readings,
		(SELECT coalesce(max(revision), 0) FROM known_trips WHERE user_id = users.id AND revision > 0) AS trips,
		(SELECT coalesce(max(revision), 0) FROM change_log_entries WHERE user_id = users.id AND revision > 0) AS change_log_entries
	FROM users
	LEFT JOIN LATERAL (
		SELECT * FROM rate_periods
		WHERE user_id = users.id AND NOT deleted
			AND (id = 'initial' OR id <= to_char(timezone('Europe/Berlin', CAST(@now AS timestamptz)), 'YYYY-MM-DD'))
		ORDER BY nullif(id, 'initial') DESC NULLS LAST
		LIMIT 1
	) AS period ON true
	WHERE users.id = @userID`

// Find returns the account with its derived fields.
func (s *Service) Find(ctx context.Context, userID uuid.UUID) (api.Account, error) {
	var account api.Account
	result := s.db.WithContext(ctx).
		Raw(accountQuery, map[string]any{"userID": userID, "now": s.now(), "defaultRate": defaultRateCentPerKm}).Scan(&account)
	return account, checkUserFound(result, "find account")
}

// FindRevision returns the user's newest revision.
func (s *Service) FindRevision(ctx context.Context, userID uuid.UUID) (int64, error) {
	var revision int64
	result := s.db.WithContext(ctx).Raw("SELECT revision FROM users WHERE id = ?", userID).Scan(&revision)
	return revision, checkUserFound(result, "find revision")
}

// Delete removes everything stored about the user except the ID.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// A sign-in locks the challenge before the user. The same order here rules out a deadlock.
		for _, statement := range []string{
			"DELETE FROM sign_in_challenges WHERE email = " + selectEmail,
			"DELETE FROM rate_limits WHERE subject = " + selectEmail,
			"DELETE FROM users WHERE id = ?",
			"INSERT INTO deleted_users (id) VALUES (?) ON CONFLICT DO NOTHING",
		} {
			if err := tx.Exec(statement, userID).Error; err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	s.publishChange(userID)
	return nil
}

func checkUserFound(result *gorm.DB, operation string) error {
	if result.Error != nil {
		return fmt.Errorf("%s: %w", operation, result.Error)
	}
	if result.RowsAffected == 0 {
		return apierror.ErrAccountDeleted
	}
	return nil
}
