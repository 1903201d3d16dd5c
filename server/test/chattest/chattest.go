// Package chattest writes the server-sent events of a streamed chat completion, for stand-in model servers.
package chattest

import (
	"fmt"
	"net/http"
	"strconv"
)

// FormatChunk returns one event. finishReason is empty in all but the last.
func FormatChunk(content, finishReason string) string {
	encodedReason := "null"
	if finishReason != "" {
		encodedReason = strconv.Quote(finishReason)
	}
	return fmt.Sprintf(`data: {"id": "chatcmpl-1", "object": "chat.completion.chunk", "created": 1, "model": "test-model", `+
		`"choices": [{"index": 0, "delta": {"content": %q}, "finish_reason": %s}]}`+"\n\n", content, encodedReason)
}

// SendEvents writes events and flushes them to the client.
func SendEvents(writer http.ResponseWriter, events string) {
	writer.Header().Set("Content-Type", "text/event-stream")
	fmt.Fprint(writer, events)
	writer.(http.Flusher).Flush()
}
