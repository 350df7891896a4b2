package test

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/samber/lo"
	"github.com/samber/lo/parallel"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
)

// httpClient keeps no connection open, because a graceful shutdown waits for one that has not sent a request yet.
var httpClient = &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}

// rawBody is sent without JSON encoding.
type rawBody string

type client struct {
	t       *testing.T
	baseURL string
	token   string
	header  http.Header
}

type response struct {
	t      *testing.T
	status int
	header http.Header
	body   []byte
}

func newClient(t *testing.T, baseURL string) client {
	return client{t: t, baseURL: baseURL, header: http.Header{"Content-Type": {"application/json"}}}
}

func (c client) withHeader(name, value string) client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

func (c client) withToken(token string) client {
	c.token = token
	return c.withHeader("Authorization", "Bearer "+token)
}

// inSubtest returns a client that reports failures to t.
func (c client) inSubtest(t *testing.T) client {
	c.t = t
	return c
}

func (c client) get(path string) response            { return c.send(http.MethodGet, path, nil) }
func (c client) delete(path string) response         { return c.send(http.MethodDelete, path, nil) }
func (c client) put(path string, body any) response  { return c.send(http.MethodPut, path, body) }
func (c client) post(path string, body any) response { return c.send(http.MethodPost, path, body) }

func (c client) send(method, path string, body any) response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.baseURL+path, bytes.NewReader(encodeBody(body)))
	require.NoError(c.t, err)
	request.Header = c.header
	answer, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer answer.Body.Close()
	content, err := io.ReadAll(answer.Body)
	require.NoError(c.t, err)

	received := response{t: c.t, status: answer.StatusCode, header: answer.Header, body: content}
	received.requireContract(request)
	return received
}

func encodeBody(body any) []byte {
	switch body := body.(type) {
	case nil:
		return nil
	case rawBody:
		return []byte(body)
	default:
		return lo.Must(json.Marshal(body))
	}
}

// withField returns record as a JSON object in which field is set to value.
func withField(record any, field string, value any) map[string]any {
	object := toObject(record)
	object[field] = value
	return object
}

func toObject(record any) (object map[string]any) {
	lo.Must0(json.Unmarshal(encodeBody(record), &object))
	return object
}

func init() {
	openapi3filter.RegisterBodyDecoder("application/zip", openapi3filter.FileBodyDecoder)
}

func (r response) requireContract(request *http.Request) {
	r.t.Helper()
	route, pathParameters, err := contractRouter.FindRoute(request)
	if err != nil {
		return // The contract does not describe this route.
	}
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.status,
		Header:                 r.header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), input.SetBodyBytes(r.body)))
}

func (r response) requireStatus(expected int) {
	r.t.Helper()
	require.Equal(r.t, expected, r.status, "body: %s", r.body)
}

func (r response) requireError(expectedStatus int, expectedCode api.APIErrorCode) api.APIError {
	r.t.Helper()
	rejection := decodeWithStatus[api.APIError](r, expectedStatus)
	require.Equal(r.t, expectedCode, rejection.Code)
	return rejection
}

func (r response) requireInvalidField(expectedField string) {
	r.t.Helper()
	rejection := r.requireError(http.StatusBadRequest, api.APIErrorCodeInvalidRequest)
	require.Equal(r.t, expectedField, lo.FromPtr(rejection.Field), rejection.Message)
	require.Regexp(r.t, `: \S`, rejection.Message, "the message gives no reason")
}

func (r response) requireConflict(expectedCode api.TripConflictErrorCode) api.TripConflictError {
	r.t.Helper()
	conflict := decodeWithStatus[api.TripConflictError](r, http.StatusConflict)
	require.Equal(r.t, expectedCode, conflict.Code)
	return conflict
}

// decode returns the body of a 200 response.
func decode[Body any](r response) Body {
	r.t.Helper()
	return decodeWithStatus[Body](r, http.StatusOK)
}

func decodeWithStatus[Body any](r response, expectedStatus int) (body Body) {
	r.t.Helper()
	r.requireStatus(expectedStatus)
	require.NoError(r.t, json.Unmarshal(r.body, &body))
	return body
}

// sendConcurrently calls send requestCount times in parallel and counts the responses by status.
func sendConcurrently(requestCount int, send func(index int) response) map[int]int {
	return lo.CountValues(parallel.Times(requestCount, func(index int) int { return send(index).status }))
}
