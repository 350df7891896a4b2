package logbook

import (
	"context"
	"fmt"
	"reflect"

	"github.com/google/uuid"

	"wegbuch/server/api"
)

// Collection stores a record type whose only conflict rule is that the last write wins.
type Collection[Record any] struct {
	*storage
	table           string
	selectUpdatedAt func(*Record) *api.Instant
}

// row adds the columns that the API does not expose.
type row[Record any] struct {
	UserID   uuid.UUID
	Revision int64
	Record   Record `gorm:"embedded"`
}

func newCollection[Record any](s *storage, table string, selectUpdatedAt func(*Record) *api.Instant) *Collection[Record] {
	return &Collection[Record]{storage: s, table: table, selectUpdatedAt: selectUpdatedAt}
}

// List returns one page of changed records.
func (c *Collection[Record]) List(ctx context.Context, request PageRequest) (Page[Record], error) {
	return listPage[Record](ctx, c.storage, c.table, request)
}

// Put stores record, whose ID is id, unless the stored copy is newer or has the same content. It returns the copy that
// is stored afterwards.
func (c *Collection[Record]) Put(ctx context.Context, userID uuid.UUID, id string, record Record) (Record, error) {
	err := c.runUserTransaction(ctx, userID, func(tx *userTransaction) error {
		var stored Record
		result := tx.queryTable(c.table).Where("id = ?", id).Find(&stored)
		if result.Error != nil {
			return result.Error
		}
		updatedAt := c.selectUpdatedAt(&record)
		*updatedAt = c.capUpdatedAt(*updatedAt, *c.selectUpdatedAt(&stored))
		if result.RowsAffected > 0 && !c.isNewerVersion(record, stored) {
			record = stored
			return nil
		}
		return tx.db.Table(c.table).Clauses(overwriteOnConflict).
			Create(&row[Record]{UserID: userID, Revision: tx.allocateRevision(), Record: record}).Error
	})
	if err != nil {
		return record, fmt.Errorf("write to %s: %w", c.table, err)
	}
	return record, nil
}

func (c *Collection[Record]) isNewerVersion(incoming, stored Record) bool {
	incomingUpdatedAt, storedUpdatedAt := c.selectUpdatedAt(&incoming), c.selectUpdatedAt(&stored)
	if incomingUpdatedAt.Before(*storedUpdatedAt) {
		return false
	}
	*incomingUpdatedAt = *storedUpdatedAt
	return !reflect.DeepEqual(incoming, stored)
}
