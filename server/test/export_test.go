package test

import (
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"
)

func TestExportHasRowsFromEveryTableWithUserData(t *testing.T) {
	d := startWithDriver(t)
	d.fillLogbook()

	rowsByFile := d.exportAccount()

	require.Equal(t, d.email, rowsByFile["account.csv"][0]["email"])
	for _, table := range lo.Without(d.server.listTables(), "users", "deleted_users") {
		require.NotEmpty(t, rowsByFile[table+".csv"], table)
	}
}

func TestExportOmitsHashOfPendingCode(t *testing.T) {
	d := startWithDriver(t)
	d.server.requestCode(d.email)

	require.NotContains(t, d.exportAccount()["sign_in_challenges.csv"][0], "code_hash")
}

func TestExportWritesValuesAsStored(t *testing.T) {
	d := startWithDriver(t)
	trip := editTrip(d.newTrip(), "Grüße, \"Büro\";\nzweite Zeile 🚗", 0)
	trip.StartLon, trip.StartUtcOffsetMinutes = new(-0.00001), -60
	d.saveTrip(trip)

	rowsByFile := d.exportAccount()

	require.Subset(t, rowsByFile["trips.csv"][0], map[string]string{
		"notes": trip.Notes, "start_lon": "-0.00001", "start_utc_offset_minutes": "-60", "gps_km": "14.2", "partner_id": "",
		"end_at": "2025-03-10T08:00:00.000Z", "source_trip_ids": "[]", "vehicle_id": d.vehicle.ID.String(),
	})
	require.Equal(t, "2025-01-01", rowsByFile["companies.csv"][0]["fiscal_year_start"])
}

func TestExportEscapesFormulas(t *testing.T) {
	d := startWithDriver(t)
	formulas := []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1", "\r=1", " =1"}
	for _, formula := range formulas {
		d.saveTrip(editTrip(d.newTrip(), formula, 0))
	}

	notes := lo.Map(d.exportAccount()["trips.csv"], func(row map[string]string, _ int) string { return row["notes"] })

	require.ElementsMatch(t, lo.Map(formulas, func(formula string, _ int) string { return "'" + formula }), notes)
}

// startDownload returns as soon as the headers of the export have arrived.
func (c client) startDownload() (io.ReadCloser, error) {
	request := lo.Must(http.NewRequestWithContext(c.t.Context(), http.MethodGet, c.baseURL+"/me/export", nil))
	request.Header = c.header
	download, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	return download.Body, nil
}

// downloadFailingExport makes the export fail at its last file.
func downloadFailingExport(t *testing.T) (*testServer, error) {
	t.Helper()
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	require.NoError(t, d.server.db.Exec("DROP TABLE change_log_entries").Error)

	download, err := d.startDownload()
	if err == nil {
		defer download.Close()
		_, err = io.ReadAll(download)
	}
	return d.server, err
}

func TestFailedExportAbortsDownload(t *testing.T) {
	_, err := downloadFailingExport(t)

	require.Error(t, err)
}

func TestFailedExportIsLoggedAsError(t *testing.T) {
	server, _ := downloadFailingExport(t)

	require.Contains(t, server.log.read(), `level=ERROR msg="export failed"`)
}

// abandonExports starts and closes more downloads than the server runs at a time.
func (d driver) abandonExports() {
	d.t.Helper()
	trip := d.newTrip()
	for range 5 {
		trip.ID, trip.SimplifiedRoute = uuid.New(), lo.RandomString(200_000, lo.LettersCharset)
		d.saveTrip(trip)
	}
	for range 6 {
		download, err := d.startDownload()
		require.NoError(d.t, err)
		require.NoError(d.t, download.Close())
	}
}

func TestAbandonedExportsReleaseTheirConnections(t *testing.T) {
	d := startWithDriver(t)

	d.abandonExports()

	require.NotEmpty(t, d.exportAccount()["trips.csv"])
}

func TestAbandonedExportsAreNotLoggedAsErrors(t *testing.T) {
	d := startWithDriver(t)

	d.abandonExports()

	require.NoError(t, d.server.stop())
	require.NotContains(t, d.server.log.read(), "level=ERROR")
}
