package fakes

import (
	"context"

	"github.com/google/uuid"

	"wegbuch/server/internal/jobs"
)

// JobRunner is a jobs.Runner without Redis. It sends a mail within the request, and purges only when it starts.
type JobRunner struct{ worker jobs.Worker }

// Start implements jobs.Runner.
func (r *JobRunner) Start(worker jobs.Worker) error {
	r.worker = worker
	return worker.PurgeExpired(context.Background())
}

// Stop implements jobs.Runner. No job runs in the background.
func (r *JobRunner) Stop() {}

// Ping implements jobs.Runner.
func (r *JobRunner) Ping(context.Context) error { return nil }

// EnqueueSignInMail implements jobs.Runner.
func (r *JobRunner) EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error {
	return r.worker.SendCode(ctx, requestID)
}
