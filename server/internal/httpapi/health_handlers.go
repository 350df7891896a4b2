package httpapi

import (
	"context"
	"errors"

	"wegbuch/server/api"
)

func (h handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, errors.Join(errUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
