package logbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wegbuch/server/api"
)

const changeLogTable = "change_log_entries"

// ChangeLog stores the append-only change log.
type ChangeLog struct{ *storage }

// List returns one page of entries.
func (l *ChangeLog) List(ctx context.Context, request PageRequest) (Page[api.ChangeLogEntry], error) {
	return listPage[api.ChangeLogEntry](ctx, l.storage, changeLogTable, request)
}

// Append stores the entries whose IDs are new. It returns the IDs of those that refer to an unknown trip.
func (l *ChangeLog) Append(ctx context.Context, userID uuid.UUID, entries []api.ChangeLogEntry) ([]uuid.UUID, error) {
	rejectedIDs := []uuid.UUID{}
	err := l.runUserTransaction(ctx, userID, func(tx *userTransaction) error {
		isStored, err := tx.findExistingIDs(changeLogTable, lo.Map(entries, func(e api.ChangeLogEntry, _ int) uuid.UUID { return e.ID }))
		if err != nil {
			return err
		}
		isKnownTrip, err := tx.findExistingIDs(knownTripsView, lo.Map(entries, func(e api.ChangeLogEntry, _ int) uuid.UUID { return e.TripID }))
		if err != nil {
			return err
		}

		var rows []row[api.ChangeLogEntry]
		for _, entry := range entries {
			if isStored[entry.ID] {
				continue
			}
			if !isKnownTrip[entry.TripID] {
				rejectedIDs = append(rejectedIDs, entry.ID)
				continue
			}
			isStored[entry.ID] = true
			rows = append(rows, row[api.ChangeLogEntry]{UserID: userID, Revision: tx.allocateRevision(), Record: entry})
		}
		if len(rows) == 0 {
			return nil
		}
		return tx.db.Table(changeLogTable).Create(&rows).Error
	})
	if err != nil {
		return nil, fmt.Errorf("append change log entries: %w", err)
	}
	return rejectedIDs, nil
}

// findExistingIDs returns the subset of ids that the user has in table.
func (tx *userTransaction) findExistingIDs(table string, ids []uuid.UUID) (map[uuid.UUID]bool, error) {
	var existingIDs []uuid.UUID
	err := tx.queryTable(table).Where("id IN ?", ids).Pluck("id", &existingIDs).Error
	return lo.SliceToMap(existingIDs, func(id uuid.UUID) (uuid.UUID, bool) { return id, true }), err
}
