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
func (s runningStream) waitUntilDone(ctx context.Context) {
	select {
	case <-s.done:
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
func (r *streamRegistry) register(callID, userID uuid.UUID, cancel context.CancelCauseFunc) (unregister func()) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isClosed {
		cancel(errShutdown)
	}
	if r.streams == nil {
		r.streams = map[uuid.UUID]runningStream{}
	}
	stream := runningStream{userID: userID, cancel: cancel, done: make(chan struct{})}
	r.streams[callID] = stream
	return func() {
		r.mutex.Lock()
		defer r.mutex.Unlock()
		delete(r.streams, callID)
		close(stream.done)
	}
}

func (r *streamRegistry) getSnapshot() map[uuid.UUID]runningStream {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return maps.Clone(r.streams)
}

// close cancels every current and future stream with errShutdown.
func (r *streamRegistry) close() {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isClosed = true
	for _, stream := range r.streams {
		stream.cancel(errShutdown)
	}
}
