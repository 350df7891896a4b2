// Package events tells subscribers on all server instances that a user's data or sessions have changed.
package events

import (
	"context"
	"log/slog"
	"maps"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"wegbuch/server/internal/database"
)

const (
	channelName = "user_changed"
	// flushInterval batches notifications. A NOTIFY inside each write would serialise all commits on a global lock.
	flushInterval  = 100 * time.Millisecond
	flushTimeout   = 5 * time.Second
	reconnectDelay = time.Second
)

// Broker distributes change signals through PostgreSQL's LISTEN and NOTIFY. A signal carries no data and is lost if an
// instance crashes, so subscribers read the current state themselves, and do so periodically as well.
type Broker struct {
	db     *database.Database
	logger *slog.Logger

	mutex          sync.Mutex
	changedUserIDs map[string]struct{}
	subscribers    map[string][]chan struct{}
}

// NewBroker returns a Broker that delivers nothing until Run is called.
func NewBroker(db *database.Database, logger *slog.Logger) *Broker {
	return &Broker{db: db, logger: logger, changedUserIDs: map[string]struct{}{}, subscribers: map[string][]chan struct{}{}}
}

// Publish schedules a signal to the user's subscribers. It does not block.
func (b *Broker) Publish(userID uuid.UUID) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.changedUserIDs[userID.String()] = struct{}{}
}

// Subscribe returns a channel of the user's signals. Signals that arrive while one is pending are coalesced.
func (b *Broker) Subscribe(userID uuid.UUID) (signals <-chan struct{}, unsubscribe func()) {
	key, subscriber := userID.String(), make(chan struct{}, 1)
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.subscribers[key] = append(b.subscribers[key], subscriber)

	return subscriber, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.subscribers[key] = slices.DeleteFunc(b.subscribers[key], func(other chan struct{}) bool { return other == subscriber })
		if len(b.subscribers[key]) == 0 {
			delete(b.subscribers, key)
		}
	}
}

// Run sends and receives signals until ctx is done.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.flushPeriodically(ctx) })
	group.Go(func() { b.listenWithReconnect(ctx) })
	group.Wait()
}

func (b *Broker) flushPeriodically(ctx context.Context) {
	ticker := time.NewTicker(flushInterval)
	defer ticker.Stop()
	for ctx.Err() == nil {
		select {
		case <-ticker.C:
		case <-ctx.Done():
		}
		// The last flush takes place after ctx is done.
		b.flush(context.WithoutCancel(ctx))
	}
}

func (b *Broker) flush(ctx context.Context) {
	b.mutex.Lock()
	userIDs := slices.Collect(maps.Keys(b.changedUserIDs))
	clear(b.changedUserIDs)
	b.mutex.Unlock()
	if len(userIDs) == 0 {
		return
	}

	ctx, cancel := context.WithTimeout(ctx, flushTimeout)
	defer cancel()
	const statement = "SELECT pg_notify(?, user_id) FROM unnest(string_to_array(?, ',')) AS user_id"
	if err := b.db.WithContext(ctx).Exec(statement, channelName, strings.Join(userIDs, ",")).Error; err != nil {
		b.logger.Warn("change notification failed", "error", err)
	}
}

func (b *Broker) listenWithReconnect(ctx context.Context) {
	for {
		err := b.listen(ctx)
		if ctx.Err() != nil {
			return
		}
		b.logger.Warn("change listener disconnected", "error", err)
		select {
		case <-time.After(reconnectDelay):
		case <-ctx.Done():
			return
		}
	}
}

func (b *Broker) listen(ctx context.Context) error {
	connection, err := b.db.OpenDedicatedConnection(ctx)
	if err != nil {
		return err
	}
	defer connection.Close(context.WithoutCancel(ctx))
	if _, err := connection.Exec(ctx, "LISTEN "+channelName); err != nil {
		return err
	}

	// Any user may have changed while there was no connection.
	b.signalAllUsers()
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		b.signalUser(notification.Payload)
	}
}

func (b *Broker) signalAllUsers() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, subscribers := range b.subscribers {
		sendSignal(subscribers)
	}
}

func (b *Broker) signalUser(userID string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	sendSignal(b.subscribers[userID])
}

func sendSignal(subscribers []chan struct{}) {
	for _, subscriber := range subscribers {
		select {
		case subscriber <- struct{}{}:
		default:
		}
	}
}
