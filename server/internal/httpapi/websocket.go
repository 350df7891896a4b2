package httpapi

import (
	"context"
	"errors"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"wegbuch/server/internal/apierror"
)

const (
	eventsPath         = "/events"
	subprotocol        = "wegbuch.v1"
	pingInterval       = 30 * time.Second
	pongTimeout        = 2*pingInterval + socketWriteTimeout
	socketWriteTimeout = 5 * time.Second
	// maxIncomingMessageBytes is small because clients have nothing to send.
	maxIncomingMessageBytes = 512
)

type revisionMessage struct {
	Revision int64 `json:"revision"`
}

// socketIdentity is passed from the handshake to the connection's handler.
type socketIdentity struct {
	userID uuid.UUID
	token  string
}

const socketIdentityKey = "socketIdentity"

// revisionSockets serves the WebSockets that announce new revisions.
type revisionSockets struct {
	Services
	shutdown <-chan struct{}
	// openSockets is read-locked by every open socket.
	openSockets sync.RWMutex
}

// getSubprotocolToken reads the token from the subprotocols, the only header that every WebSocket client can set.
func getSubprotocolToken(c fiber.Ctx) string {
	for offered := range strings.SplitSeq(c.Get(fiber.HeaderSecWebSocketProtocol), ",") {
		if offered = strings.TrimSpace(offered); offered != subprotocol {
			return offered
		}
	}
	return ""
}

func (s *revisionSockets) newHandler() fiber.Handler {
	// Any origin may connect, because the token is not an ambient credential such as a cookie.
	upgrade := websocket.New(s.serveSocket, websocket.Config{Subprotocols: []string{subprotocol}})
	return func(c fiber.Ctx) error {
		c.Locals(socketIdentityKey, socketIdentity{userID: getSession(c.Context()).UserID, token: getSubprotocolToken(c)})
		return upgrade(c)
	}
}

// waitUntilClosed is needed because the HTTP server does not track upgraded connections.
func (s *revisionSockets) waitUntilClosed(error) error {
	s.openSockets.Lock()
	defer s.openSockets.Unlock()
	return nil
}

func (s *revisionSockets) serveSocket(socket *websocket.Conn) {
	s.openSockets.RLock()
	defer s.openSockets.RUnlock()

	disconnected := make(chan struct{})
	go func() {
		defer close(disconnected)
		discardMessages(socket)
	}()
	closeCode := s.announceRevisions(socket, socket.Locals(socketIdentityKey).(socketIdentity), disconnected)

	// The peer may be gone already, in which case both calls fail and nothing is left to do.
	_ = socket.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(socketWriteTimeout))
	_ = socket.Close()
	<-disconnected
}

// announceRevisions returns the close code once the connection or its session has ended.
func (s *revisionSockets) announceRevisions(socket *websocket.Conn, identity socketIdentity, disconnected <-chan struct{}) int {
	signals, unsubscribe := s.Events.Subscribe(identity.userID)
	defer unsubscribe()
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()

	announcedRevision := int64(-1)
	for {
		revision, err := s.findRevision(identity)
		if _, isSessionEnded := errors.AsType[*apierror.Error](err); isSessionEnded {
			return websocket.ClosePolicyViolation
		}
		if err != nil {
			s.Logger.Warn("revision lookup failed", "error", err)
			return websocket.CloseInternalServerErr
		}
		if revision != announcedRevision {
			if sendRevision(socket, revision) != nil {
				return websocket.CloseGoingAway
			}
			announcedRevision = revision
		}

		select {
		case <-signals:
		case <-pingTicker.C:
			if socket.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout)) != nil {
				return websocket.CloseGoingAway
			}
		case <-disconnected:
			return websocket.CloseNormalClosure
		case <-s.shutdown:
			return websocket.CloseGoingAway
		}
	}
}

// findRevision authenticates again, so that a socket does not outlive its session.
func (s *revisionSockets) findRevision(identity socketIdentity) (int64, error) {
	ctx, cancel := context.WithTimeout(context.Background(), requestTimeout)
	defer cancel()
	if _, err := s.Sessions.Authenticate(ctx, identity.token); err != nil {
		return 0, err
	}
	return s.Accounts.FindRevision(ctx, identity.userID)
}

func sendRevision(socket *websocket.Conn, revision int64) error {
	if err := socket.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return socket.WriteJSON(revisionMessage{revision})
}

// discardMessages processes control frames until the connection closes or stops answering pings.
func discardMessages(socket *websocket.Conn) {
	extendDeadline := func(string) error { return socket.SetReadDeadline(time.Now().Add(pongTimeout)) }
	socket.SetReadLimit(maxIncomingMessageBytes)
	socket.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = socket.ReadMessage()
	}
}
