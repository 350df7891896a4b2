package logbook

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"wegbuch/server/api"
)

// PageRequest selects up to Limit of a user's records whose revision is higher than Since.
type PageRequest struct {
	UserID uuid.UUID
	Since  int64
	Limit  int
}

// Page is convertible to the contract's page types, such as api.VehiclePage.
type Page[Record any] struct {
	NextSince      api.Revision
	Records        []Record
	RemainingCount int
}

// pageEnd is determined before the records are read. No snapshot is needed for that: a concurrent write can only move
// a row to a revision beyond NextSince, where a later pull finds it.
type pageEnd struct {
	NextSince      int64
	RemainingCount int
}

// In this file, `revision > 0` selects the partial index on the revision.
const pageEndQuery = `
	WITH owned AS NOT MATERIALIZED (SELECT revision FROM @table WHERE user_id = @userID AND revision > 0),
		page AS (SELECT revision FROM owned WHERE revision > @since ORDER BY revision LIMIT @limit)
	SELECT next_since, (SELECT count(*) FROM owned WHERE revision > next_since) AS remaining_count
	FROM (SELECT coalesce(max(revision), @since) AS next_since FROM page) AS page_end`

func (s *storage) findPageEnd(ctx context.Context, table string, request PageRequest) (pageEnd, error) {
	var end pageEnd
	err := s.db.WithContext(ctx).Raw(pageEndQuery, map[string]any{
		"table": clause.Table{Name: table}, "userID": request.UserID, "since": request.Since, "limit": request.Limit,
	}).Scan(&end).Error
	if err != nil {
		return pageEnd{}, fmt.Errorf("find page end in %s: %w", table, err)
	}
	return end, nil
}

func findPageRecords[Record any](ctx context.Context, s *storage, table string, request PageRequest, end pageEnd) ([]Record, error) {
	records := []Record{}
	err := s.db.WithContext(ctx).Table(table).
		Where("user_id = ? AND revision > 0 AND revision > ? AND revision <= ?", request.UserID, request.Since, end.NextSince).
		Order("revision").Find(&records).Error
	if err != nil {
		return nil, fmt.Errorf("read page of %s: %w", table, err)
	}
	return records, nil
}

func listPage[Record any](ctx context.Context, s *storage, table string, request PageRequest) (Page[Record], error) {
	end, err := s.findPageEnd(ctx, table, request)
	if err != nil {
		return Page[Record]{}, err
	}
	records, err := findPageRecords[Record](ctx, s, table, request, end)
	return Page[Record]{NextSince: end.NextSince, Records: records, RemainingCount: end.RemainingCount}, err
}
