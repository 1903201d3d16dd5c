package call

import (
	"context"
	"maps"
	"sync"

	"github.com/google/uuid"
)

// runningStream is a call whose TutorSession runs in this process.
type runningStream struct {
	userID uuid.UUID
	cancel context.CancelCauseFunc
	// done is closed after the outcome of the call is stored and sent.
	done chan struct{}
}

// waitUntilDone returns when the stream is done or ctx is.
func (stream runningStream) waitUntilDone(ctx context.Context) {
	select {
	case <-stream.done:
	case <-ctx.Done():
	}
}

// streamRegistry holds the running streams by call ID. It is safe for concurrent use.
type streamRegistry struct {
	mutex    sync.Mutex
	streams  map[uuid.UUID]runningStream
	isClosed bool
}

// register adds a stream and returns the function that removes it and marks it as done.
func (registry *streamRegistry) register(callID, userID uuid.UUID, cancel context.CancelCauseFunc) (unregister func()) {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	if registry.isClosed {
		cancel(errShutdown)
	}
	if registry.streams == nil {
		registry.streams = map[uuid.UUID]runningStream{}
	}
	stream := runningStream{userID: userID, cancel: cancel, done: make(chan struct{})}
	registry.streams[callID] = stream
	return func() {
		registry.mutex.Lock()
		defer registry.mutex.Unlock()
		delete(registry.streams, callID)
		close(stream.done)
	}
}

func (registry *streamRegistry) getSnapshot() map[uuid.UUID]runningStream {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	return maps.Clone(registry.streams)
}

// close cancels every current and future stream with errShutdown.
func (registry *streamRegistry) close() {
	registry.mutex.Lock()
	defer registry.mutex.Unlock()
	registry.isClosed = true
	for _, stream := range registry.streams {
		stream.cancel(errShutdown)
	}
}
