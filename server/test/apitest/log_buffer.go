package apitest

import (
	"strings"
	"sync"
	"testing"
)

// LogBuffer collects a server's log, which is printed if the test fails.
type LogBuffer struct {
	mutex sync.Mutex
	text  strings.Builder
}

func newLogBuffer(t testing.TB) *LogBuffer {
	buffer := &LogBuffer{}
	t.Cleanup(func() {
		if t.Failed() {
			t.Logf("server log:\n%s", buffer)
		}
	})
	return buffer
}

func (buffer *LogBuffer) Write(entry []byte) (int, error) {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.text.Write(entry)
}

func (buffer *LogBuffer) String() string {
	buffer.mutex.Lock()
	defer buffer.mutex.Unlock()
	return buffer.text.String()
}
