package test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

const newVehicleName = "Kombi"

func (d driver) renameVehicle(updatedAt api.Instant) api.Vehicle {
	vehicle := d.vehicle
	vehicle.Name, vehicle.UpdatedAt = newVehicleName, updatedAt
	return decode[api.Vehicle](d.putRecord("/vehicles", vehicle))
}

func TestEveryRecordTypeIsPulledAsWritten(t *testing.T) {
	d := startWithDriver(t)

	for path, record := range d.newRecords() {
		require.Equal(t, toObject(record), decode[map[string]any](d.putRecord(path, record)))
		require.Contains(t, decode[anyPage](d.get(path)).Records, toObject(record))
	}
}

func TestWriteThatChangesOnlyUpdatedAtHasNoEffect(t *testing.T) {
	d := startWithDriver(t)

	for path, record := range d.newRecords() {
		d.putRecord(path, record).requireStatus(http.StatusOK)
		revision := d.getAccount().Revision

		stored := decode[map[string]any](d.putRecord(path, withField(record, "updatedAt", samples.GetInstant(1))))

		require.Equal(t, toObject(record), stored)
		require.Equal(t, revision, d.getAccount().Revision, path)
	}
}

func TestLaterUpdateWinsAndKeepsItsTimestamp(t *testing.T) {
	d := startWithDriver(t)

	stored := d.renameVehicle(samples.GetInstant(1))

	require.Equal(t, newVehicleName, stored.Name)
	require.Equal(t, samples.GetInstant(1), stored.UpdatedAt)
	require.Equal(t, []api.Vehicle{stored}, decode[api.VehiclePage](d.get("/vehicles")).Records)
}

func TestEarlierUpdateLosesAndReturnsStoredRecord(t *testing.T) {
	d := startWithDriver(t)

	require.Equal(t, d.vehicle, d.renameVehicle(samples.GetInstant(-1)))
}

func TestLaterRequestWinsTie(t *testing.T) {
	d := startWithDriver(t)

	require.Equal(t, newVehicleName, d.renameVehicle(d.vehicle.UpdatedAt).Name)
}

func TestFutureUpdatedAtIsCappedToServerTime(t *testing.T) {
	d := startWithDriver(t)

	stored := d.renameVehicle(api.NewInstant(d.server.now().Add(time.Hour)))

	require.Equal(t, api.NewInstant(d.server.now()), stored.UpdatedAt)
}

func TestUpdateWinsAlthoughServerClockIsBehindStoredRecord(t *testing.T) {
	d := startWithDriver(t)
	vehicle := samples.NewVehicle()
	vehicle.UpdatedAt = api.NewInstant(d.server.now())
	d.putRecord("/vehicles", vehicle).requireStatus(http.StatusOK)
	d.server.advanceClock(-time.Minute)
	vehicle.Name = newVehicleName

	require.Equal(t, vehicle, decode[api.Vehicle](d.putRecord("/vehicles", vehicle)))
}

func TestZeroValuesOverwriteStoredValues(t *testing.T) {
	d := startWithDriver(t)
	cleared := d.vehicle
	cleared.OdometerKm, cleared.BusinessAssetSince = 0, nil

	d.putRecord("/vehicles", cleared).requireStatus(http.StatusOK)

	require.Equal(t, []api.Vehicle{cleared}, decode[api.VehiclePage](d.get("/vehicles")).Records)
}

func TestTimestampIsReturnedInUTCWithMilliseconds(t *testing.T) {
	d := startWithDriver(t)

	for input, expected := range map[string]string{
		"2025-03-10T09:00:00+01:00":      "2025-03-10T08:00:00.000Z",
		"2025-03-10T08:00:00.123999999Z": "2025-03-10T08:00:00.123Z",
		"1900-01-01T00:00:00Z":           "1900-01-01T00:00:00.000Z",
		"9999-12-31T23:59:59.9999Z":      "9999-12-31T23:59:59.999Z",
	} {
		reading := withField(samples.NewOdometerReading(d.vehicle.ID), "readAt", input)
		d.putRecord("/odometer-readings", reading).requireStatus(http.StatusOK)

		require.Contains(t, decode[anyPage](d.get("/odometer-readings")).Records, withField(reading, "readAt", expected))
	}
}
