package chat

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strings"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"github.com/openai/openai-go/v3/shared"
)

const maxResponseBytes = 256 << 10

// client requests structured completions from one server and model.
type client struct {
	completions openai.ChatCompletionService
	model       string
}

func newClient(config Config) (*client, error) {
	baseURL, err := url.Parse(config.URL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("chat URL must be an absolute http or https URL")
	}
	if config.Model == "" {
		return nil, errors.New("chat model name is empty")
	}
	if strings.Trim(baseURL.Path, "/") == "" {
		baseURL.Path = "/v1"
	}
	// Unlike openai.NewClient, the service constructor has no default host and reads no OPENAI_* variables.
	completions := openai.NewChatCompletionService(
		option.WithBaseURL(baseURL.String()),
		option.WithAPIKey(config.APIKey),
		// The fallback answers sooner than a retry.
		option.WithMaxRetries(0),
		option.WithMiddleware(limitResponseSize),
	)
	return &client{completions: completions, model: config.Model}, nil
}

func limitResponseSize(request *http.Request, next option.MiddlewareNext) (*http.Response, error) {
	response, err := next(request)
	if err != nil {
		return nil, err
	}
	response.Body = http.MaxBytesReader(nil, response.Body, maxResponseBytes)
	return response, nil
}

// requestOutput returns the model's output for messages, validated against format.
func requestOutput[T any](ctx context.Context, c *client, format outputFormat[T], messages []message) (output T, err error) {
	completion, err := c.completions.New(ctx, openai.ChatCompletionNewParams{
		Model:    c.model,
		Messages: messages,
		// Self-hosted servers support max_tokens more widely than max_completion_tokens.
		MaxTokens: openai.Int(format.maxTokens),
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONSchema: &shared.ResponseFormatJSONSchemaParam{
				JSONSchema: shared.ResponseFormatJSONSchemaJSONSchemaParam{
					Name: format.name, Schema: format.schemaJSON, Strict: openai.Bool(true),
				},
			},
		},
	})
	if err != nil {
		return output, fmt.Errorf("request %s: %w", format.name, err)
	}
	if completion == nil || len(completion.Choices) == 0 {
		return output, errors.New("completion has no choices")
	}
	choice := completion.Choices[0]
	if choice.FinishReason != "stop" {
		return output, fmt.Errorf("finish_reason is %.20q, expected \"stop\"", choice.FinishReason)
	}
	return format.parseOutput(choice.Message.Content)
}
