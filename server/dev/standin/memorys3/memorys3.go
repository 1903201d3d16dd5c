// Package memorys3 is a loopback S3 server that keeps one bucket in memory.
package memorys3

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
)

const bucket = "dilo"

// Server is a running S3 server.
type Server struct {
	*httptest.Server
	backend *s3mem.Backend
}

// Start returns a server with an empty bucket.
func Start() (*Server, error) {
	backend := s3mem.New()
	if err := backend.CreateBucket(bucket); err != nil {
		return nil, fmt.Errorf("create bucket %s: %w", bucket, err)
	}
	return &Server{Server: httptest.NewServer(gofakes3.New(backend).Server()), backend: backend}, nil
}

// GetEnvironment returns the variables that select this server. It accepts any credentials.
func (s *Server) GetEnvironment() map[string]string {
	return map[string]string{
		"S3_ENDPOINT":          s.URL,
		"S3_BUCKET":            bucket,
		"S3_ACCESS_KEY_ID":     "dilo",
		"S3_SECRET_ACCESS_KEY": "dilo",
	}
}

// ListKeys returns the keys of all stored objects.
func (s *Server) ListKeys() ([]string, error) {
	objects, err := s.backend.ListBucket(bucket, nil, gofakes3.ListBucketPage{})
	if err != nil {
		return nil, err
	}
	var keys []string
	for _, object := range objects.Contents {
		keys = append(keys, object.Key)
	}
	return keys, nil
}
