// Package jobs runs background work.
package jobs

import (
	"context"

	"github.com/google/uuid"
)

// Worker performs the jobs. Delivery is at least once, so its methods must be idempotent.
type Worker interface {
	SendCode(ctx context.Context, requestID uuid.UUID) error
	PurgeExpired(ctx context.Context) error
}

// Runner queues jobs and passes them to a Worker.
type Runner interface {
	// Start begins to process jobs in the background.
	Start(worker Worker) error
	// Stop waits for the running jobs.
	Stop()
	// Ping reports whether jobs can be enqueued.
	Ping(ctx context.Context) error
	EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error
}
