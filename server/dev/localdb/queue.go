package localdb

import (
	"errors"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

// DeleteQueue removes a throw-away job queue, if it exists, with its tasks.
func DeleteQueue(client *redis.Client, queueName string) error {
	err := asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true)
	if errors.Is(err, asynq.ErrQueueNotFound) {
		return nil
	}
	return err
}
