// Package logbook stores the synced records and applies the conflict rules of the API contract.
package logbook

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"wegbuch/server/api"
)

// Store gives access to every collection.
type Store struct {
	Vehicles         *Collection[api.Vehicle]
	Companies        *Collection[api.Company]
	Partners         *Collection[api.BusinessPartner]
	RatePeriods      *Collection[api.RatePeriod]
	SavedLocations   *Collection[api.SavedLocation]
	OdometerReadings *Collection[api.OdometerReading]
	Trips            *Trips
	ChangeLog        *ChangeLog
}

// NewStore returns a Store that calls publishChange after each committed write.
func NewStore(db *gorm.DB, now func() time.Time, publishChange func(userID uuid.UUID)) *Store {
	shared := &storage{db: db, now: now, publishChange: publishChange}
	return &Store{
		Vehicles:         newCollection(shared, "vehicles", func(r *api.Vehicle) *api.Instant { return &r.UpdatedAt }),
		Companies:        newCollection(shared, "companies", func(r *api.Company) *api.Instant { return &r.UpdatedAt }),
		Partners:         newCollection(shared, "partners", func(r *api.BusinessPartner) *api.Instant { return &r.UpdatedAt }),
		RatePeriods:      newCollection(shared, "rate_periods", func(r *api.RatePeriod) *api.Instant { return &r.UpdatedAt }),
		SavedLocations:   newCollection(shared, "saved_locations", func(r *api.SavedLocation) *api.Instant { return &r.UpdatedAt }),
		OdometerReadings: newCollection(shared, "odometer_readings", func(r *api.OdometerReading) *api.Instant { return &r.UpdatedAt }),
		Trips:            &Trips{shared},
		ChangeLog:        &ChangeLog{shared},
	}
}

// storage holds the dependencies that all collections share.
type storage struct {
	db            *gorm.DB
	now           func() time.Time
	publishChange func(userID uuid.UUID)
}

// capUpdatedAt keeps a device whose clock runs fast from winning every later conflict. The limit is the current time, or
// stored if that is later: an instance whose clock is behind the previous writer's must not make a new edit lose.
func (s *storage) capUpdatedAt(requested, stored api.Instant) api.Instant {
	limit := api.NewInstant(s.now())
	if limit.Before(stored) {
		limit = stored
	}
	if limit.Before(requested) {
		return limit
	}
	return requested
}
