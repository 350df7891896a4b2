package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"maps"
	"mime"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/adaptor"
	"github.com/google/uuid"

	"wegbuch/server/api"
	"wegbuch/server/internal/apierror"
)

var errUnknownRoute = &apierror.Error{Code: api.APIErrorCodeNotFound, Message: "no operation has this method and path"}

// validationOptions check each format with the parser that later decodes it, so that a decoding error names its field.
var validationOptions = &openapi3filter.Options{
	AuthenticationFunc:  openapi3filter.NoopAuthenticationFunc,
	SkipSettingDefaults: true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
			"uuid":      newFormatValidator(uuid.Parse),
			"date":      newFormatValidator(api.ParseDate),
			"date-time": newFormatValidator(api.ParseInstant),
		}),
	},
}

func newFormatValidator[Value any](parse func(string) (Value, error)) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		_, err := parse(text)
		return err
	})
}

// enforceContract admits a request only if it matches an operation, its security requirement and its schemas.
func (h handlers) enforceContract(router routers.Router) fiber.Handler {
	return func(c fiber.Ctx) error {
		if len(c.Request().Body()) > maxBodyBytes {
			return errBodyLimit
		}
		request, err := adaptor.ConvertRequest(c, false)
		if err != nil {
			return errUnknownRoute
		}
		route, pathParameters, err := router.FindRoute(request)
		if err != nil {
			return errUnknownRoute
		}
		c.Locals(operationIDKey{}, route.Operation.OperationID)

		if !isPublic(route.Operation) {
			session, err := h.Sessions.Authenticate(c.Context(), getSessionToken(c))
			if err != nil {
				return err
			}
			c.SetContext(context.WithValue(c.Context(), sessionKey{}, session))
		}
		if route.Operation.RequestBody != nil {
			if err := checkBodyEncoding(request.Header, c.BodyRaw()); err != nil {
				return err
			}
		}
		input := &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route, Options: validationOptions}
		if err := openapi3filter.ValidateRequest(c.Context(), input); err != nil {
			return describeViolation(err)
		}
		return c.Next()
	}
}

func isPublic(operation *openapi3.Operation) bool {
	return operation.Security != nil && len(*operation.Security) == 0
}

func getSessionToken(c fiber.Ctx) string {
	if c.Path() == eventsPath {
		return getSubprotocolToken(c)
	}
	scheme, token, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

func checkBodyEncoding(header http.Header, body []byte) error {
	mediaType, _, err := mime.ParseMediaType(header.Get(fiber.HeaderContentType))
	switch {
	case err != nil || mediaType != fiber.MIMEApplicationJSON:
		return apierror.NewInvalidField(fiber.HeaderContentType, "must be application/json")
	case header.Get(fiber.HeaderContentEncoding) != "":
		return apierror.NewInvalidField(fiber.HeaderContentEncoding, "is not supported")
	case !utf8.Valid(body) || !json.Valid(body):
		return apierror.NewInvalidField("body", "must be valid JSON in UTF-8")
	default:
		return nil
	}
}

// describeViolation names the parameter or body field, such as `trips.0.purpose`, and omits the rejected value.
func describeViolation(err error) error {
	violation, ok := errors.AsType[*openapi3filter.RequestError](err)
	if !ok {
		return err
	}
	field, reason := "body", "is missing or malformed"
	if schemaViolation, ok := errors.AsType[*openapi3.SchemaError](violation); ok {
		reason = schemaViolation.Reason
		if path := getViolationPath(schemaViolation); len(path) > 0 {
			field = strings.Join(path, ".")
		}
	}
	if violation.Parameter != nil {
		field = violation.Parameter.Name
	}
	return apierror.NewInvalidField(field, reason)
}

// getViolationPath appends the name of an unknown property, for which kin-openapi points at the enclosing object.
func getViolationPath(violation *openapi3.SchemaError) []string {
	path := violation.JSONPointer()
	object, isObject := violation.Value.(map[string]any)
	if !isObject || violation.SchemaField != "properties" {
		return path
	}
	for _, name := range slices.Sorted(maps.Keys(object)) {
		if violation.Schema.Properties[name] == nil {
			return append(path, name)
		}
	}
	return path
}
