package logbook

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

var errNothingWritten = errors.New("transaction wrote no record")

var overwriteOnConflict = clause.OnConflict{Columns: []clause.Column{{Name: "user_id"}, {Name: "id"}}, UpdateAll: true}

// userTransaction is a transaction that holds the lock on one user's row. A user's revisions therefore become visible
// in ascending order, and a pull can use them as its cursor.
type userTransaction struct {
	db           *gorm.DB
	userID       uuid.UUID
	lastRevision int64
}

// allocateRevision returns the revision for one row. Rows never share a revision, so a page can end at any row.
func (tx *userTransaction) allocateRevision() int64 {
	tx.lastRevision++
	return tx.lastRevision
}

// queryTable starts a query that is limited to the user's rows.
func (tx *userTransaction) queryTable(table string) *gorm.DB {
	return tx.db.Table(table).Where("user_id = ?", tx.userID)
}

// runUserTransaction calls write under the user's lock. If write allocates no revision, nothing is committed.
func (s *storage) runUserTransaction(ctx context.Context, userID uuid.UUID, write func(*userTransaction) error) error {
	err := s.db.WithContext(ctx).Transaction(func(db *gorm.DB) error {
		// Most requests write one row, so the statement that takes the lock also reserves one revision.
		var reservedRevision int64
		result := db.Raw("UPDATE users SET revision = revision + 1 WHERE id = ? RETURNING revision", userID).Scan(&reservedRevision)
		if result.Error != nil {
			return result.Error
		}
		if result.RowsAffected == 0 {
			return apierror.ErrAccountDeleted
		}

		tx := &userTransaction{db: db, userID: userID, lastRevision: reservedRevision - 1}
		if err := write(tx); err != nil {
			return err
		}
		switch {
		case tx.lastRevision < reservedRevision:
			return errNothingWritten
		case tx.lastRevision > reservedRevision:
			return db.Exec("UPDATE users SET revision = ? WHERE id = ?", tx.lastRevision, userID).Error
		default:
			return nil
		}
	})
	if errors.Is(err, errNothingWritten) {
		return nil
	}
	if err != nil {
		return translateForeignKeyViolation(err)
	}
	s.publishChange(userID)
	return nil
}

// translateForeignKeyViolation relies on the migrations, which name each foreign key after its API field.
func translateForeignKeyViolation(err error) error {
	violation, ok := errors.AsType[*pgconn.PgError](err)
	if !ok || violation.Code != pgerrcode.ForeignKeyViolation {
		return err
	}
	return &apierror.Error{
		Code:    api.APIErrorCodeUnknownReference,
		Field:   violation.ConstraintName,
		Message: violation.ConstraintName + ": the user has no record with this ID",
	}
}
