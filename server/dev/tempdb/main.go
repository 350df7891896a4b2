// Command tempdb creates an empty database, prints its URL, and drops it when standard input closes. The app's tests
// use it, so that their database is removed even if the test process is killed.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"

	"wegbuch/server/dev/localdb"
)

func main() {
	if err := holdDatabase(); err != nil {
		fmt.Fprintln(os.Stderr, "tempdb:", err)
		os.Exit(1)
	}
}

func holdDatabase() error {
	// Ctrl-C reaches the whole process group; the parent's exit then closes standard input.
	signal.Ignore(os.Interrupt)
	databaseURL, drop, err := localdb.CreateTemporary(context.Background())
	if err != nil {
		return err
	}
	fmt.Println(databaseURL)
	_, err = io.Copy(io.Discard, os.Stdin)
	return errors.Join(err, drop())
}
