package httpapi

import (
	"errors"
	"fmt"
	"math"
	"runtime/debug"
	"strconv"

	"github.com/gofiber/fiber/v3"
	"github.com/samber/lo"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
	"wegbuch/server/internal/database"
	"wegbuch/server/internal/logbook"
)

var statusByErrorCode = map[api.APIErrorCode]int{
	api.APIErrorCodeInvalidRequest:     fiber.StatusBadRequest,
	api.APIErrorCodeUnknownReference:   fiber.StatusBadRequest,
	api.APIErrorCodeInvalidCode:        fiber.StatusBadRequest,
	api.APIErrorCodeInvalidReceipt:     fiber.StatusBadRequest,
	api.APIErrorCodeUnauthorized:       fiber.StatusUnauthorized,
	api.APIErrorCodeAccountDeleted:     fiber.StatusUnauthorized,
	api.APIErrorCodeBillingUnavailable: fiber.StatusForbidden,
	api.APIErrorCodeNotFound:           fiber.StatusNotFound,
	api.APIErrorCodePayloadTooLarge:    fiber.StatusRequestEntityTooLarge,
	api.APIErrorCodeTooManyAttempts:    fiber.StatusTooManyRequests,
	api.APIErrorCodeRateLimited:        fiber.StatusTooManyRequests,
	api.APIErrorCodeInternal:           fiber.StatusInternalServerError,
	api.APIErrorCodeUnavailable:        fiber.StatusServiceUnavailable,
}

var (
	errInternal  = &apierror.Error{Code: api.APIErrorCodeInternal, Message: "internal server error"}
	errBodyLimit = &apierror.Error{
		Code:    api.APIErrorCodePayloadTooLarge,
		Field:   "body",
		Message: fmt.Sprintf("body: must not exceed %d bytes", maxBodyBytes),
	}
)

// sendError is the only mapping from errors to responses.
func (h handlers) sendError(c fiber.Ctx, err error) error {
	if conflict, ok := errors.AsType[*logbook.ConflictError](err); ok {
		return c.Status(fiber.StatusConflict).JSON(api.TripConflictError{
			Code: conflict.Code, Message: conflict.Error(), Trips: conflict.Copies.Trips, Tombstones: conflict.Copies.Tombstones,
		})
	}

	rejection := classifyError(err)
	status := statusByErrorCode[rejection.Code]
	if status >= fiber.StatusInternalServerError {
		h.Logger.Error("request failed", "operation", fiber.Locals[string](c, operationIDKey{}), "error", err)
	}
	if rejection.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(rejection.RetryAfter.Seconds()))))
	}
	return c.Status(status).JSON(api.APIError{Code: rejection.Code, Message: rejection.Message, Field: lo.EmptyableToPtr(rejection.Field)})
}

func classifyError(err error) *apierror.Error {
	if rejection, ok := errors.AsType[*apierror.Error](err); ok {
		return rejection
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok {
		return classifyFiberError(fiberError)
	}
	if database.IsOutage(err) {
		return apierror.ErrUnavailable
	}
	return errInternal
}

func classifyFiberError(err *fiber.Error) *apierror.Error {
	switch err.Code {
	case fiber.StatusRequestEntityTooLarge:
		return errBodyLimit
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed, fiber.StatusNotImplemented:
		return errUnknownRoute
	case fiber.StatusRequestTimeout, fiber.StatusBadGateway:
		// The upload stalled or broke off. A 4xx would tell the client not to retry it.
		return apierror.ErrUnavailable
	}
	if err.Code >= fiber.StatusInternalServerError {
		return errInternal
	}
	return &apierror.Error{Code: api.APIErrorCodeInvalidRequest, Message: err.Message}
}

// describePanic puts the stack trace into the error, which sendError logs.
func describePanic(_ fiber.Ctx, value any) error {
	return fmt.Errorf("panic: %v\n%s", value, debug.Stack())
}
