package httpapi

import (
	"context"
	"fmt"

	"github.com/samber/lo"

	"wegbuch/server/api"
	"wegbuch/server/internal/logbook"
)

const defaultPageLimit = 500

func newPageRequest(ctx context.Context, since *api.Since, limit *api.Limit) logbook.PageRequest {
	return logbook.PageRequest{UserID: getSession(ctx).UserID, Since: lo.FromPtr(since), Limit: lo.FromPtrOr(limit, defaultPageLimit)}
}

func putRecord[Record any, ID comparable](ctx context.Context, collection *logbook.Collection[Record], record Record, recordID, pathID ID) (Record, error) {
	if err := checkRecord(record, recordID, pathID); err != nil {
		return record, err
	}
	return collection.Put(ctx, getSession(ctx).UserID, fmt.Sprint(recordID), record)
}

func (h handlers) ListVehicles(ctx context.Context, request api.ListVehiclesRequestObject) (api.ListVehiclesResponseObject, error) {
	page, err := h.Logbook.Vehicles.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListVehicles200JSONResponse(page), err
}

func (h handlers) PutVehicle(ctx context.Context, request api.PutVehicleRequestObject) (api.PutVehicleResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.Vehicles, *request.Body, request.Body.ID, request.ID)
	return api.PutVehicle200JSONResponse(stored), err
}

func (h handlers) ListCompanies(ctx context.Context, request api.ListCompaniesRequestObject) (api.ListCompaniesResponseObject, error) {
	page, err := h.Logbook.Companies.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListCompanies200JSONResponse(page), err
}

func (h handlers) PutCompany(ctx context.Context, request api.PutCompanyRequestObject) (api.PutCompanyResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.Companies, *request.Body, request.Body.ID, request.ID)
	return api.PutCompany200JSONResponse(stored), err
}

func (h handlers) ListPartners(ctx context.Context, request api.ListPartnersRequestObject) (api.ListPartnersResponseObject, error) {
	page, err := h.Logbook.Partners.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListPartners200JSONResponse(page), err
}

func (h handlers) PutPartner(ctx context.Context, request api.PutPartnerRequestObject) (api.PutPartnerResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.Partners, *request.Body, request.Body.ID, request.ID)
	return api.PutPartner200JSONResponse(stored), err
}

func (h handlers) ListRatePeriods(ctx context.Context, request api.ListRatePeriodsRequestObject) (api.ListRatePeriodsResponseObject, error) {
	page, err := h.Logbook.RatePeriods.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListRatePeriods200JSONResponse(page), err
}

func (h handlers) PutRatePeriod(ctx context.Context, request api.PutRatePeriodRequestObject) (api.PutRatePeriodResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.RatePeriods, *request.Body, request.Body.ID, request.ID)
	return api.PutRatePeriod200JSONResponse(stored), err
}

func (h handlers) ListSavedLocations(ctx context.Context, request api.ListSavedLocationsRequestObject) (api.ListSavedLocationsResponseObject, error) {
	page, err := h.Logbook.SavedLocations.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListSavedLocations200JSONResponse(page), err
}

func (h handlers) PutSavedLocation(ctx context.Context, request api.PutSavedLocationRequestObject) (api.PutSavedLocationResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.SavedLocations, *request.Body, request.Body.ID, request.ID)
	return api.PutSavedLocation200JSONResponse(stored), err
}

func (h handlers) ListOdometerReadings(ctx context.Context, request api.ListOdometerReadingsRequestObject) (api.ListOdometerReadingsResponseObject, error) {
	page, err := h.Logbook.OdometerReadings.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListOdometerReadings200JSONResponse(page), err
}

func (h handlers) PutOdometerReading(ctx context.Context, request api.PutOdometerReadingRequestObject) (api.PutOdometerReadingResponseObject, error) {
	stored, err := putRecord(ctx, h.Logbook.OdometerReadings, *request.Body, request.Body.ID, request.ID)
	return api.PutOdometerReading200JSONResponse(stored), err
}
