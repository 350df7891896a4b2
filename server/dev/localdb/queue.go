package localdb

import (
	"context"
	"errors"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// DeleteQueue removes a throw-away job queue, if it exists, with its tasks and statistics.
func DeleteQueue(client *redis.Client, queueName string) error {
	err := asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true)
	if err != nil && !errors.Is(err, asynq.ErrQueueNotFound) {
		return err
	}

	// asynq keeps the counters of a deleted queue, some of them without expiry.
	ctx := context.Background()
	keys, err := client.Keys(ctx, "asynq:{"+queueName+"}:*").Result()
	if err != nil || len(keys) == 0 {
		return err
	}
	return client.Del(ctx, keys...).Err()
}
