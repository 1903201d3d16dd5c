package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"dilo.app/server/api"
)

// Client sends requests to a Server. A transport error fails the test.
type Client struct {
	URL        string
	Token      string
	t          testing.TB
	httpClient *http.Client
}

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	t      testing.TB
}

// NewClient returns a client of the server at url, without a token.
func NewClient(t testing.TB, url string, httpClient *http.Client) *Client {
	return &Client{URL: url, t: t, httpClient: httpClient}
}

// WithToken returns a client of the same server that sends token.
func (c *Client) WithToken(token string) *Client {
	clone := *c
	clone.Token = token
	return &clone
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	return c.Send(http.MethodGet, path, nil)
}

// Post sends a POST request.
func (c *Client) Post(path string, body any) Response {
	return c.Send(http.MethodPost, path, body)
}

// Put sends a PUT request.
func (c *Client) Put(path string, body any) Response {
	return c.Send(http.MethodPut, path, body)
}

// Patch sends a PATCH request.
func (c *Client) Patch(path string, body any) Response {
	return c.Send(http.MethodPatch, path, body)
}

// Delete sends a DELETE request.
func (c *Client) Delete(path string) Response {
	return c.Send(http.MethodDelete, path, nil)
}

// Send sends a request from NewRequest.
func (c *Client) Send(method, path string, body any) Response {
	return c.Do(c.NewRequest(method, path, body))
}

// NewRequest returns a request with the client's token. A body other than nil or an io.Reader is encoded as JSON.
func (c *Client) NewRequest(method, path string, body any) *http.Request {
	reader, isReader := body.(io.Reader)
	if body != nil && !isReader {
		encoded, err := json.Marshal(body)
		require.NoError(c.t, err)
		reader = bytes.NewReader(encoded)
	}
	request, err := http.NewRequest(method, c.URL+path, reader)
	require.NoError(c.t, err)
	if body != nil {
		request.Header.Set("Content-Type", "application/json")
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Do sends request and reads its response.
func (c *Client) Do(request *http.Request) Response {
	response, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: body, t: c.t}
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "response body: %.500s", r.Body)
}

// RequireError fails the test unless the response is an error with expectedStatus and expectedCode.
func (r Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, expectedCode, Decode[api.ErrorBody](r, expectedStatus).Code)
}

// Decode requires expectedStatus and returns the JSON body of response.
func Decode[T any](response Response, expectedStatus int) T {
	response.t.Helper()
	response.RequireStatus(expectedStatus)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
