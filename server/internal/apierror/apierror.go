// Package apierror defines the errors that a client receives as {code, message}.
package apierror

import (
	"fmt"

	"dilo.app/server/api"
)

// Error is a failure with a code from the API contract. It may be wrapped together with its cause: the client
// receives only Code and Message, and the log receives the whole chain.
type Error struct {
	Code    api.ErrorCode
	Message string
}

// New returns an Error with a formatted message.
func New(code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return e.Message
}
