package test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/fasthttp/websocket"
	"github.com/stretchr/testify/require"

	"wegbuch/server/api"
)

type socket struct {
	t *testing.T
	*websocket.Conn
}

func (c client) dialEvents() (*websocket.Conn, int, error) {
	dialer := websocket.Dialer{Subprotocols: []string{"wegbuch.v1", c.token}}
	connection, handshake, err := dialer.DialContext(c.t.Context(), strings.Replace(c.baseURL, "http", "ws", 1)+"/events", nil)
	require.NotNil(c.t, handshake, err)
	defer handshake.Body.Close()
	return connection, handshake.StatusCode, err
}

// subscribe opens a WebSocket and consumes its first message, which must be the current revision.
func (c client) subscribe() socket {
	c.t.Helper()
	connection, _, err := c.dialEvents()
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	opened := socket{c.t, connection}
	require.Equal(c.t, c.getAccount().Revision, opened.readRevision())
	return opened
}

func (s socket) readRevision() int64 {
	s.t.Helper()
	var message map[string]int64
	require.NoError(s.t, s.ReadJSON(&message))
	require.Len(s.t, message, 1)
	return message["revision"]
}

func (s socket) requireClosed(expectedCode int) {
	s.t.Helper()
	_, _, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "expected close code %d, got %v", expectedCode, err)
}

func TestSocketSelectsProtocolWithoutEchoingToken(t *testing.T) {
	d := startWithDriver(t)

	require.Equal(t, "wegbuch.v1", d.subscribe().Subprotocol())
}

func TestSocketRejectsInvalidToken(t *testing.T) {
	t.Parallel()

	_, status, err := startServer(t).anonymous.withToken("invalid").dialEvents()

	require.ErrorIs(t, err, websocket.ErrBadHandshake)
	require.Equal(t, http.StatusUnauthorized, status)
}

func TestEventsRouteRequiresUpgrade(t *testing.T) {
	d := startWithDriver(t)

	d.withHeader("Sec-WebSocket-Protocol", "wegbuch.v1, "+d.token).get("/events").requireError(http.StatusBadRequest, api.APIErrorCodeInvalidRequest)
}

func TestWriteIsAnnouncedOnAnotherInstance(t *testing.T) {
	d := startWithDriver(t)
	events := startServer(t).signIn(d.email).subscribe()

	for range 2 {
		require.Equal(t, *d.createTrip(api.TripStatusDraft).Revision, events.readRevision())
	}
}

func TestWritesOfAnotherUserAreNotAnnounced(t *testing.T) {
	d := startWithDriver(t)
	other := d.server.createDriver()
	events, otherEvents := d.subscribe(), other.subscribe()
	for range 2 {
		other.createTrip(api.TripStatusDraft)
		otherEvents.readRevision()
	}

	d.delete("/auth/session").requireStatus(http.StatusNoContent)

	events.requireClosed(websocket.ClosePolicyViolation)
}

func TestAccountDeletionClosesSocketOnAnotherInstance(t *testing.T) {
	d := startWithDriver(t)
	events := startServer(t).signIn(d.email).subscribe()

	d.delete("/me").requireStatus(http.StatusNoContent)

	events.requireClosed(websocket.ClosePolicyViolation)
}

func TestWriteIsAnnouncedAfterListenerReconnects(t *testing.T) {
	t.Parallel()
	d := startServerOn(t, createIsolatedDatabase(t)).createDriver()
	events := d.subscribe()
	d.server.terminateConnection("query LIKE 'LISTEN%'")

	trip := d.createTrip(api.TripStatusDraft)

	require.Equal(t, *trip.Revision, events.readRevision())
}

func TestShutdownClosesSockets(t *testing.T) {
	d := startWithDriver(t)
	events := d.subscribe()

	require.NoError(t, d.server.stop())

	events.requireClosed(websocket.CloseGoingAway)
}
