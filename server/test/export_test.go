package test

import (
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
)

func TestExportHasRowsFromEveryTableWithUserData(t *testing.T) {
	d := startWithDriver(t)
	d.fillLogbook()

	rowsByFile := d.exportAccount()

	require.Equal(t, d.email, rowsByFile["account.csv"][0]["email"])
	for _, table := range lo.Without(d.server.listTables(), "users", "deleted_users", "sign_in_challenges", "rate_limits") {
		require.NotEmpty(t, rowsByFile[table+".csv"], table)
	}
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

func TestFailedExportAbortsDownload(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	d.createTrip(api.TripStatusDraft)
	require.NoError(t, d.server.db.Exec("DROP TABLE change_log_entries").Error)
	request := lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, d.baseURL+"/me/export", nil))
	request.Header = d.header

	download, err := httpClient.Do(request)
	if err == nil {
		defer download.Body.Close()
		_, err = io.ReadAll(download.Body)
	}

	require.Error(t, err)
}

func TestAbandonedExportsReleaseTheirConnections(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	for range 5 {
		trip.ID, trip.SimplifiedRoute = uuid.New(), lo.RandomString(200_000, lo.LettersCharset)
		d.saveTrip(trip)
	}
	request := lo.Must(http.NewRequestWithContext(t.Context(), http.MethodGet, d.baseURL+"/me/export", nil))
	request.Header = d.header

	for range 6 {
		download, err := httpClient.Do(request)
		require.NoError(t, err)
		require.NoError(t, download.Body.Close())
	}

	require.Len(t, d.exportAccount()["trips.csv"], 5)
}
