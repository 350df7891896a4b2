package test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
	"wegbuch/server/dev/samples"
)

func TestInvalidTripFieldIsNamed(t *testing.T) {
	d := startWithDriver(t)

	for field, values := range map[string][]any{
		"purpose":       {nil, 7, "a\x00b", strings.Repeat("ä", 201)},
		"notes":         {strings.Repeat("x", 4001)},
		"status":        {"recording", ""},
		"vehicleId":     {"golf", ""},
		"gpsKm":         {-0.1, 100000, "14,2"},
		"startLat":      {90.1},
		"odoStart":      {1.5, 1 << 40},
		"odoEnd":        {48808},
		"sourceTripIds": {nil, map[string]any{}},
		"revision":      {-1},
		"userId":        {uuid.New()},
		"endAt":         {samples.GetInstant(-26)},
		"startAt": {
			"", "2025-03-10", "2025-03-10T08:00:00", "2025-02-30T08:00:00Z", "2025-03-10T24:00:00Z", "2016-12-31T23:59:60Z",
			"0000-01-01T00:00:00Z", "9999-12-31T23:59:59-12:00", "+275760-09-13T00:00:00.000Z", "2025-03-10T08:00:00+99:00", "infinity", 1741593600,
		},
	} {
		t.Run(field, func(t *testing.T) {
			for _, value := range values {
				d.inSubtest(t).putRecord("/trips", withField(d.newTrip(), field, value)).requireInvalidField(field)
			}
		})
	}
}

func TestMissingFieldIsNamed(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()

	for field := range toObject(trip) {
		d.put("/trips/"+trip.ID.String(), lo.OmitByKeys(toObject(trip), []string{field})).requireInvalidField(field)
	}
}

func TestReviewedAndFinalisedTripsMustBeComplete(t *testing.T) {
	d := startWithDriver(t)

	for _, status := range []api.TripStatus{api.TripStatusReviewed, api.TripStatusFinalised} {
		trip := d.newTrip()
		trip.Status, trip.Category, trip.Purpose = status, api.TripCategoryUnclassified, " "
		d.putTrip(trip).requireInvalidField("category")
		trip.Category = api.TripCategoryBusiness
		d.putTrip(trip).requireInvalidField("purpose")
		trip.Purpose = "Beratung"
		d.putTrip(trip).requireInvalidField("partnerId")
	}
}

func TestBusinessDraftMayBeIncomplete(t *testing.T) {
	d := startWithDriver(t)
	trip := d.newTrip()
	trip.Category, trip.Purpose = api.TripCategoryBusiness, ""

	d.putTrip(trip).requireStatus(http.StatusOK)
}

func TestLengthLimitCountsCharacters(t *testing.T) {
	d := startWithDriver(t)

	d.putRecord("/trips", withField(d.newTrip(), "purpose", strings.Repeat("🚗", 200))).requireStatus(http.StatusOK)
}

func TestImpossibleDatesAreRejected(t *testing.T) {
	d := startWithDriver(t)

	for _, date := range []string{"2025-02-29", "2025-13-01", "2025-00-10", "0000-01-01", "2025-1-1"} {
		d.putRecord("/rates", samples.NewRatePeriod(date, 30)).requireInvalidField("id")
		d.putRecord("/companies", withField(d.company, "fiscalYearStart", date)).requireInvalidField("fiscalYearStart")
	}
}

func TestBodyIDMustEqualPathID(t *testing.T) {
	d := startWithDriver(t)

	d.put("/trips/"+uuid.NewString(), d.newTrip()).requireInvalidField("id")
	d.put("/rates/initial", samples.NewRatePeriod("2025-01-01", 30)).requireInvalidField("id")
}

func TestInvalidParameterIsNamed(t *testing.T) {
	d := startWithDriver(t)
	tripPath := "/trips/" + uuid.NewString()

	for _, query := range []string{"since=-1", "since=x", "since=1.5", "since=99999999999999999999", "limit=0", "limit=501"} {
		name, _, _ := strings.Cut(query, "=")
		d.get("/trips?" + query).requireInvalidField(name)
	}
	d.delete("/trips/1%20OR%201=1?origin=manual").requireInvalidField("id")
	d.delete(tripPath).requireInvalidField("origin")
	d.delete(tripPath + "?origin=%00").requireInvalidField("origin")
}

func TestAmbiguousQueryCannotEvadeValidation(t *testing.T) {
	d := startWithDriver(t)

	for _, query := range []string{"limit=1&limit=-1", "limit=-1&limit=1", "limit=", "limit=1;limit=-1", "limit=-1&%zz"} {
		require.Less(t, d.get("/trips?"+query).status, http.StatusInternalServerError, query)
	}
	d.delete("/trips/" + uuid.NewString() + "?origin=manual&origin=other").requireStatus(http.StatusBadRequest)
}

func TestMalformedBodyIsRejected(t *testing.T) {
	d := startWithDriver(t)
	path, valid := "/vehicles/"+d.vehicle.ID.String(), string(encodeBody(d.vehicle))

	for _, body := range []string{"", "{", "null", "[]", valid + "}", strings.Repeat("[", 100_000), strings.Replace(valid, "Golf", "\xff\xfe", 1)} {
		d.put(path, rawBody(body)).requireInvalidField("body")
	}
}

func TestBodyMustBeUncompressedJSON(t *testing.T) {
	d := startWithDriver(t)

	d.withHeader("Content-Type", "application/xml").putTrip(d.newTrip()).requireInvalidField("Content-Type")
	d.withHeader("Content-Encoding", "gzip").putTrip(d.newTrip()).requireInvalidField("Content-Encoding")
}

func TestLoneSurrogateBecomesReplacementCharacter(t *testing.T) {
	d := startWithDriver(t)

	stored := decode[api.Trip](d.putRecord("/trips", withField(d.newTrip(), "notes", json.RawMessage(`"cut \ud83d"`))))

	require.Equal(t, "cut \uFFFD", stored.Notes)
}

func TestOversizedBodyIsRejectedWithItsLimit(t *testing.T) {
	d := startWithDriver(t)

	rejection := d.putTrip(editTrip(d.newTrip(), strings.Repeat("x", 1<<20), 0)).requireError(http.StatusRequestEntityTooLarge, api.APIErrorCodePayloadTooLarge)

	require.Equal(t, "body: must not exceed 1048576 bytes", rejection.Message)
}

func TestUnknownRouteIsNotFound(t *testing.T) {
	d := startWithDriver(t)

	d.get("/waypoints").requireError(http.StatusNotFound, api.APIErrorCodeNotFound)
	d.send(http.MethodPatch, "/me", nil).requireError(http.StatusNotFound, api.APIErrorCodeNotFound)
}

func TestNoFieldValueCausesServerError(t *testing.T) {
	d := startWithDriver(t)
	trip := d.createTrip(api.TripStatusDraft)
	records := d.newRecords()
	records["/trips"] = trip
	entry := samples.NewChangeLogEntry(trip.ID)

	for _, value := range []json.RawMessage{
		[]byte(`null`), []byte(`{}`), []byte(`[null]`), []byte(`""`), []byte(`"\u0000"`), []byte(`"\udc00"`), []byte(`true`),
		[]byte(`-0`), []byte(`1e2`), []byte(`1e999`), []byte(`5e-324`), []byte(`9223372036854775808`),
		[]byte(`"00000000-0000-0000-0000-000000000000"`), []byte(`"9999-12-31T23:59:59.999Z"`),
	} {
		for path, record := range records {
			object := toObject(record)
			for field := range object {
				status := d.put(path+"/"+object["id"].(string), withField(record, field, value)).status
				require.Less(t, status, http.StatusInternalServerError, "%s with %s = %s", path, field, value)
			}
		}
		for field := range toObject(entry) {
			entry.ID = uuid.New()
			status := d.post("/changelog", map[string]any{"entries": []any{withField(entry, field, value)}}).status
			require.Less(t, status, http.StatusInternalServerError, "entry with %s = %s", field, value)
		}
	}
}
