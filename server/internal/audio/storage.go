package audio

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net/http"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

const (
	storageTimeout = 5 * time.Second
	// readTimeout bounds the delay that a storage outage adds to each file of a download.
	readTimeout = 2 * time.Second
)

var errObjectNotFound = errors.New("object does not exist")

// StorageConfig holds the address of an S3 bucket. Without an access key, requests are unsigned.
type StorageConfig struct {
	Endpoint        string `env:"S3_ENDPOINT,notEmpty"`
	Bucket          string `env:"S3_BUCKET,notEmpty"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

type storage struct {
	client *s3.Client
	bucket string
}

func newStorage(config StorageConfig) storage {
	options := s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(storageTimeout),
		// A request falls back to synthesis and a task is retried by asynq, so retries here would only add delay.
		Retryer: aws.NopRetryer{},
		// Many S3-compatible servers support neither bucket subdomains nor the optional checksums.
		UsePathStyle:               true,
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.AccessKeyID != "" {
		options.Credentials = credentials.NewStaticCredentialsProvider(config.AccessKeyID, config.SecretAccessKey, "")
	}
	return storage{client: s3.New(options), bucket: config.Bucket}
}

func (s storage) readObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, readTimeout)
	defer cancel()
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if isNotFound(err) {
		return nil, errObjectNotFound
	}
	if err != nil {
		return nil, err
	}
	defer object.Body.Close()
	return io.ReadAll(object.Body)
}

func (s storage) writeObject(ctx context.Context, key string, wav []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(wav), ContentType: new("audio/wav"),
	})
	return err
}

func (s storage) deleteObjects(ctx context.Context, keyPrefix string) error {
	pages := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: &keyPrefix})
	for pages.HasMorePages() {
		page, err := pages.NextPage(ctx)
		if isNotFound(err) {
			return nil
		}
		if err != nil {
			return err
		}
		if len(page.Contents) == 0 {
			continue
		}
		var deletion types.Delete
		for _, object := range page.Contents {
			deletion.Objects = append(deletion.Objects, types.ObjectIdentifier{Key: object.Key})
		}
		result, err := s.client.DeleteObjects(ctx, &s3.DeleteObjectsInput{Bucket: &s.bucket, Delete: &deletion})
		if err != nil {
			return err
		}
		if len(result.Errors) > 0 {
			return fmt.Errorf("%d objects with prefix %s were not deleted", len(result.Errors), keyPrefix)
		}
	}
	return nil
}

// isNotFound also matches a missing bucket, which SeaweedFS creates at the first write.
func isNotFound(err error) bool {
	responseError, isResponseError := errors.AsType[*awshttp.ResponseError](err)
	return isResponseError && responseError.HTTPStatusCode() == http.StatusNotFound
}
