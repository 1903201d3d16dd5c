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

func (b *LogBuffer) Write(entry []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.Write(entry)
}

func (b *LogBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.text.String()
}
