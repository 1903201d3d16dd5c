package httpapi

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/gorilla/websocket"

	"dilo.app/server/api"
	"dilo.app/server/internal/apierror"
	"dilo.app/server/internal/socket"
)

var errInvalidUpgrade = apierror.New(api.ErrorCodeInvalidRequest, "request is not a WebSocket handshake")

var upgrader = websocket.Upgrader{
	// The token is in the first frame and not in a cookie, so another origin gains nothing by connecting.
	CheckOrigin: func(*http.Request) bool { return true },
	// writeError sends the response for a failed handshake.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// socketResponse gives a handler access to the response writer, which the upgrade needs.
type socketResponse func(writer http.ResponseWriter) error

// newSocketResponse upgrades the request, runs serve, and closes the socket with its error.
func newSocketResponse(ctx context.Context, serve func(*socket.Socket) error) socketResponse {
	return func(writer http.ResponseWriter) error {
		// Gin only records this status, for the access log; Upgrade writes the response.
		writer.WriteHeader(http.StatusSwitchingProtocols)
		connection, err := upgrader.Upgrade(writer, getHTTPRequest(ctx), nil)
		if err != nil {
			return fmt.Errorf("%w: %w", errInvalidUpgrade, err)
		}
		stream := socket.NewSocket(connection)
		defer func() { stream.Close(err) }()
		if err = serve(stream); errors.Is(err, socket.ErrConnectionLost) {
			return nil // The access log would report a phone that lost its network as a server error.
		}
		return err
	}
}

func (r socketResponse) VisitStreamCallResponse(writer http.ResponseWriter) error {
	return r(writer)
}

func (r socketResponse) VisitStreamSpeakingResponse(writer http.ResponseWriter) error {
	return r(writer)
}
