package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"wegbuch/server/internal/auth"
)

const (
	signInMailTask = "sign_in_mail"
	purgeTask      = "purge_expired"

	workerCount   = 4
	purgeInterval = 15 * time.Minute
	jobTimeout    = 30 * time.Second
	// The user waits for the sign-in mail, so the queue is polled and retried far sooner than asynq would by default.
	pollInterval    = 200 * time.Millisecond
	firstRetryDelay = time.Second
	// maxMailRetries spreads the attempts over about the lifetime of a code.
	maxMailRetries = 9
)

// RedisRunner is a Runner on asynq. Its payloads hold IDs only.
type RedisRunner struct {
	redis  *redis.Client
	queue  asynq.Option
	client *asynq.Client
	server *asynq.Server
	logger *slog.Logger

	stopping       chan struct{}
	purgeScheduler sync.WaitGroup
}

// NewRedisRunner returns a runner for queueName. All instances that share a database must use the same queueName.
func NewRedisRunner(client *redis.Client, queueName string, logger *slog.Logger) *RedisRunner {
	return &RedisRunner{
		redis:  client,
		queue:  asynq.Queue(queueName),
		client: asynq.NewClientFromRedisClient(client),
		server: asynq.NewServerFromRedisClient(client, asynq.Config{
			Concurrency:              workerCount,
			Queues:                   map[string]int{queueName: 1},
			TaskCheckInterval:        pollInterval,
			DelayedTaskCheckInterval: firstRetryDelay,
			RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return firstRetryDelay << retryCount },
			ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
				logger.Error("job failed", "job", task.Type(), "error", err)
			}),
			Logger:   asynqLogger{logger},
			LogLevel: asynq.WarnLevel,
		}),
		logger:   logger,
		stopping: make(chan struct{}),
	}
}

// ConnectRedis returns a client for redisURL after checking that Redis answers.
func ConnectRedis(ctx context.Context, redisURL string) (*redis.Client, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error quotes the URL, which may contain a password.
		return nil, errors.New("REDIS_URL must have the form redis://[USER:PASSWORD@]HOST:PORT[/DATABASE], or rediss:// for TLS")
	}
	options.ContextTimeoutEnabled = true
	client := redis.NewClient(options)
	if err := client.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis at REDIS_URL: %w", err), client.Close())
	}
	return client, nil
}

// Start implements Runner.
func (r *RedisRunner) Start(worker Worker) error {
	mux := asynq.NewServeMux()
	mux.HandleFunc(purgeTask, func(ctx context.Context, _ *asynq.Task) error { return worker.PurgeExpired(ctx) })
	mux.HandleFunc(signInMailTask, func(ctx context.Context, task *asynq.Task) error {
		requestID, err := uuid.ParseBytes(task.Payload())
		if err != nil {
			return errors.Join(err, asynq.SkipRetry)
		}
		err = worker.SendCode(ctx, requestID)
		if errors.Is(err, auth.ErrUndeliverable) {
			// Usually the user has mistyped the address, which needs neither a retry nor an alert.
			r.logger.Warn("sign-in mail dropped", "error", err)
			return nil
		}
		return err
	})
	if err := r.server.Start(mux); err != nil {
		return err
	}
	r.purgeScheduler.Go(r.enqueuePurges)
	return nil
}

// enqueuePurges begins at once, because an instance may be replaced before purgeInterval is over.
func (r *RedisRunner) enqueuePurges() {
	for {
		if _, err := r.client.Enqueue(asynq.NewTask(purgeTask, nil, r.queue, asynq.MaxRetry(0), asynq.Timeout(jobTimeout))); err != nil {
			r.logger.Error("job failed", "job", purgeTask, "error", err)
		}
		select {
		case <-time.After(purgeInterval):
		case <-r.stopping:
			return
		}
	}
}

// Stop implements Runner.
func (r *RedisRunner) Stop() {
	close(r.stopping)
	r.purgeScheduler.Wait()
	r.server.Shutdown()
}

// Ping implements Runner.
func (r *RedisRunner) Ping(ctx context.Context) error { return r.redis.Ping(ctx).Err() }

// EnqueueSignInMail implements Runner.
func (r *RedisRunner) EnqueueSignInMail(ctx context.Context, requestID uuid.UUID) error {
	task := asynq.NewTask(signInMailTask, []byte(requestID.String()), r.queue, asynq.MaxRetry(maxMailRetries), asynq.Timeout(jobTimeout))
	if _, err := r.client.EnqueueContext(ctx, task); err != nil {
		return fmt.Errorf("enqueue sign-in mail: %w", err)
	}
	return nil
}
