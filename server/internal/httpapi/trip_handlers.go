package httpapi

import (
	"context"

	"wegbuch/server/api"
)

func (h handlers) ListTrips(ctx context.Context, request api.ListTripsRequestObject) (api.ListTripsResponseObject, error) {
	page, err := h.Logbook.Trips.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListTrips200JSONResponse(page), err
}

func (h handlers) PutTrip(ctx context.Context, request api.PutTripRequestObject) (api.PutTripResponseObject, error) {
	if err := checkRecord(request.Body, request.Body.ID, request.ID); err != nil {
		return nil, err
	}
	stored, err := h.Logbook.Trips.Put(ctx, getSession(ctx), *request.Body)
	return api.PutTrip200JSONResponse(stored), err
}

func (h handlers) DeleteTrip(ctx context.Context, request api.DeleteTripRequestObject) (api.DeleteTripResponseObject, error) {
	tombstone := api.TripTombstone{ID: request.ID, Origin: request.Params.Origin, Revision: request.Params.Revision}
	stored, err := h.Logbook.Trips.Delete(ctx, getSession(ctx), tombstone)
	return api.DeleteTrip200JSONResponse(stored), err
}

func (h handlers) ReplaceTrips(ctx context.Context, request api.ReplaceTripsRequestObject) (api.ReplaceTripsResponseObject, error) {
	if err := checkBodyRules(request.Body); err != nil {
		return nil, err
	}
	stored, err := h.Logbook.Trips.Replace(ctx, getSession(ctx), *request.Body)
	return api.ReplaceTrips200JSONResponse(stored), err
}

func (h handlers) ListChangeLogEntries(ctx context.Context, request api.ListChangeLogEntriesRequestObject) (api.ListChangeLogEntriesResponseObject, error) {
	page, err := h.Logbook.ChangeLog.List(ctx, newPageRequest(ctx, request.Params.Since, request.Params.Limit))
	return api.ListChangeLogEntries200JSONResponse(page), err
}

func (h handlers) AppendChangeLogEntries(ctx context.Context, request api.AppendChangeLogEntriesRequestObject) (api.AppendChangeLogEntriesResponseObject, error) {
	rejectedIDs, err := h.Logbook.ChangeLog.Append(ctx, getSession(ctx).UserID, request.Body.Entries)
	return api.AppendChangeLogEntries200JSONResponse{RejectedIDs: rejectedIDs}, err
}
