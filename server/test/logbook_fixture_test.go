package test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io/fs"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

var collectionPaths = []string{"/vehicles", "/companies", "/partners", "/rates", "/locations", "/odometer-readings", "/trips", "/changelog"}

// anyPage fits the page of every collection.
type anyPage struct {
	Records        []map[string]any
	Tombstones     []api.TripTombstone
	NextSince      int64
	RemainingCount int
}

// driver is a signed-in user who has a vehicle and a company.
type driver struct {
	client
	server  *testServer
	email   string
	vehicle api.Vehicle
	company api.Company
}

// startWithDriver starts a server for a parallel test.
func startWithDriver(t *testing.T) driver {
	t.Helper()
	t.Parallel()
	return startServer(t).createDriver()
}

func (s *testServer) createDriver() driver {
	s.t.Helper()
	email := newEmail()
	d := setUpDriver(s.signIn(email), email)
	d.server = s
	return d
}

func setUpDriver(signedIn client, email string) driver {
	signedIn.t.Helper()
	d := driver{client: signedIn, email: email, vehicle: samples.NewVehicle(), company: samples.NewCompany()}
	d.putRecord("/vehicles", d.vehicle).requireStatus(http.StatusOK)
	d.putRecord("/companies", d.company).requireStatus(http.StatusOK)
	return d
}

func (d driver) signInOnSecondDevice() client { return d.server.signIn(d.email) }

func (d driver) newTrip() api.Trip { return samples.NewTrip(d.vehicle.ID, d.company.ID) }

func (d driver) createTrip(status api.TripStatus) api.Trip {
	d.t.Helper()
	trip := d.newTrip()
	trip.Status = status
	return d.saveTrip(trip)
}

// newRecords returns an unsaved record for each collection that is written with PUT, except trips.
func (d driver) newRecords() map[string]any {
	return map[string]any{
		"/vehicles":          samples.NewVehicle(),
		"/companies":         samples.NewCompany(),
		"/partners":          samples.NewPartner(),
		"/rates":             samples.NewRatePeriod("2025-01-01", 35),
		"/locations":         samples.NewSavedLocation(),
		"/odometer-readings": samples.NewOdometerReading(d.vehicle.ID),
	}
}

// fillLogbook stores a record in every collection, a finalised trip and a tombstone.
func (d driver) fillLogbook() {
	d.t.Helper()
	for path, record := range d.newRecords() {
		d.putRecord(path, record).requireStatus(http.StatusOK)
	}
	d.deleteTrip(d.createTrip(api.TripStatusDraft).ID).requireStatus(http.StatusOK)
	require.Empty(d.t, d.appendEntries(samples.NewChangeLogEntry(d.createTrip(api.TripStatusFinalised).ID)))
}

// editTrip returns trip with other notes, updated at samples.GetInstant(minutes), without a revision to check.
func editTrip(trip api.Trip, notes string, minutes int) api.Trip {
	trip.Notes, trip.UpdatedAt, trip.Revision = notes, samples.GetInstant(minutes), nil
	return trip
}

func (c client) requestCode(email string) response {
	return c.post("/auth/code", api.SignInCodeRequest{Email: email})
}

func (c client) verifyCode(email, code string) response {
	return c.post("/auth/verify", api.SignInVerification{Email: email, Code: code})
}

func (c client) getAccount() api.Account { return decode[api.Account](c.get("/me")) }

func (c client) putRecord(collectionPath string, record any) response {
	return c.put(collectionPath+"/"+toObject(record)["id"].(string), record)
}

func (c client) putTrip(trip api.Trip) response { return c.putRecord("/trips", trip) }

func (c client) saveTrip(trip api.Trip) api.Trip { return decode[api.Trip](c.putTrip(trip)) }

func (c client) deleteTrip(id uuid.UUID) response {
	return c.delete("/trips/" + id.String() + "?origin=recorded")
}

func (c client) listTrips() api.TripPage { return decode[api.TripPage](c.get("/trips")) }

func (c client) appendEntries(entries ...api.ChangeLogEntry) (rejectedIDs []uuid.UUID) {
	return decode[api.ChangeLogBatchResult](c.post("/changelog", api.ChangeLogBatch{Entries: entries})).RejectedIDs
}

func (c client) pullEverything() map[string]anyPage {
	return lo.SliceToMap(collectionPaths, func(path string) (string, anyPage) { return path, decode[anyPage](c.get(path)) })
}

// exportAccount returns the rows of each file in the export, keyed by column name.
func (c client) exportAccount() map[string][]map[string]string {
	c.t.Helper()
	exported := c.get("/me/export")
	exported.requireStatus(http.StatusOK)
	archive, err := zip.NewReader(bytes.NewReader(exported.body), int64(len(exported.body)))
	require.NoError(c.t, err)

	rowsByFile := map[string][]map[string]string{}
	for _, file := range archive.File {
		content, err := fs.ReadFile(archive, file.Name)
		require.NoError(c.t, err)
		lines, err := csv.NewReader(strings.NewReader(strings.TrimPrefix(string(content), "\uFEFF"))).ReadAll()
		require.NoError(c.t, err)
		rowsByFile[file.Name] = lo.Map(lines[1:], func(cells []string, _ int) map[string]string {
			return lo.SliceToMap(lo.Zip2(lines[0], cells), lo.Tuple2[string, string].Unpack)
		})
	}
	return rowsByFile
}
