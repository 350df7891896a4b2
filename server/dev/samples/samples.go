// Package samples builds valid records with new IDs for tests and benchmarks.
package samples

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wegbuch/server/api"
)

var departure = time.Date(2025, time.March, 10, 8, 0, 0, 0, time.UTC)

// GetInstant returns a fixed time in the past, plus minutes. Records are updated at GetInstant(0).
func GetInstant(minutes int) api.Instant {
	return api.NewInstant(departure.Add(time.Duration(minutes) * time.Minute))
}

// NewVehicle returns a vehicle.
func NewVehicle() api.Vehicle {
	return api.Vehicle{
		ID: uuid.New(), Name: "VW Golf", Plate: "MS-WB 204", OdometerKm: 48809,
		BusinessAssetSince: new(lo.Must(api.ParseDate("2024-07-01"))), UpdatedAt: GetInstant(0),
	}
}

// NewCompany returns a company.
func NewCompany() api.Company {
	return api.Company{
		ID: uuid.New(), Name: "Büro Nordlicht", Chart: api.CompanyChartSKR04, ExpenseAccount: "6673", ContraAccount: "2180",
		ConsultantNo: "1001", ClientNo: "1", FiscalYearStart: lo.Must(api.ParseDate("2025-01-01")),
		PostalAddress: "Hafenweg 4\n48155 Münster", CommuteDistanceKm: new(12.5), UpdatedAt: GetInstant(0),
	}
}

// NewPartner returns a business partner.
func NewPartner() api.BusinessPartner {
	return api.BusinessPartner{ID: uuid.New(), Name: "Müller & Söhne", DefaultPurpose: new("Beratung"), UpdatedAt: GetInstant(0)}
}

// NewRatePeriod returns a rate period with the given business rate.
func NewRatePeriod(id string, businessCentPerKm int) api.RatePeriod {
	return api.RatePeriod{ID: id, RateBusinessCentPerKm: businessCentPerKm, RateCommuteCentPerKm: 38, UpdatedAt: GetInstant(0)}
}

// NewSavedLocation returns a saved location.
func NewSavedLocation() api.SavedLocation {
	return api.SavedLocation{
		ID: uuid.New(), Name: "Zuhause", Kind: api.SavedLocationKindHome, Address: "Lindenallee 7, Münster",
		Lat: 51.95321, Lon: 7.61234, RadiusMeters: 150, UpdatedAt: GetInstant(0),
	}
}

// NewOdometerReading returns a reading of the given vehicle.
func NewOdometerReading(vehicleID uuid.UUID) api.OdometerReading {
	return api.OdometerReading{ID: uuid.New(), VehicleID: vehicleID, OdometerKm: 48900, ReadAt: GetInstant(0), UpdatedAt: GetInstant(0)}
}

// NewTrip returns a recorded private draft, which is also valid with any other status.
func NewTrip(vehicleID, companyID uuid.UUID) api.Trip {
	return api.Trip{
		ID: uuid.New(), VehicleID: vehicleID, CompanyID: companyID,
		StartAt: GetInstant(-25), EndAt: GetInstant(0), StartUtcOffsetMinutes: 60, EndUtcOffsetMinutes: 60,
		StartAddress: "Lindenallee 7, Münster", StartLat: new(51.95321), StartLon: new(7.61234),
		EndAddress: "Marktplatz 1, Telgte", EndLat: new(51.98412), EndLon: new(7.78563),
		GpsKm: 14.2, OdoStart: new(48809), OdoEnd: new(48823),
		Category: api.TripCategoryPrivate, Purpose: "Wocheneinkauf", Status: api.TripStatusDraft,
		Origin: api.TripOriginRecorded, SourceTripIDs: []uuid.UUID{},
		SimplifiedRoute: "qbr{Hcwmm@oKgYwLcVsDk_@_Ng^gEwb@cQ{m@kHo}@sIgw@wGcaAoKsv@_DkiAcLo}@gEwpAsI{aAkCgpA",
		UpdatedAt:       GetInstant(0),
	}
}

// NewChangeLogEntry returns an entry for the given trip.
func NewChangeLogEntry(tripID uuid.UUID) api.ChangeLogEntry {
	return api.ChangeLogEntry{
		ID: uuid.New(), TripID: tripID, Field: api.ChangeLogEntryFieldPurpose, OldValue: "Beratung", NewValue: "Abnahme",
		Applied: true, At: GetInstant(0), DeviceID: uuid.New(), DeviceName: "Pixel 9",
	}
}
