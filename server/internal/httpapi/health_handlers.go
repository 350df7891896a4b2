package httpapi

import (
	"context"
	"fmt"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

func (h handlers) GetHealth(context.Context, api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	return api.GetHealth204Response{}, nil
}

func (h handlers) GetReadiness(ctx context.Context, _ api.GetReadinessRequestObject) (api.GetReadinessResponseObject, error) {
	if err := h.CheckReadiness(ctx); err != nil {
		return nil, fmt.Errorf("%w: %w", apierror.ErrUnavailable, err)
	}
	return api.GetReadiness204Response{}, nil
}
