package chat

import (
	"cmp"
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

// maxResponseBytes allows for the event around each streamed token.
const maxResponseBytes = 1 << 20

// client requests structured completions from one server and model.
type client struct {
	completions openai.ChatCompletionService
	model       string
}

func newClient(config Config) (*client, error) {
	baseURL, err := url.Parse(config.URL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("CHAT_API_URL is not an absolute http or https URL")
	}
	if config.Model == "" {
		return nil, errors.New("CHAT_MODEL is required when CHAT_API_URL is set")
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
		// Thinking would use up the token limit. Ollama reads the first field, and llama.cpp and vLLM the second.
		option.WithJSONSet("reasoning_effort", "none"),
		option.WithJSONSet("chat_template_kwargs.enable_thinking", false),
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

// requestOutput returns the model's output for messages, validated against format. While the output arrives, it
// passes the content so far to handleProgress.
func requestOutput[T any](
	ctx context.Context, c *client, format outputFormat[T], messages []message, handleProgress func(content string),
) (output T, err error) {
	stream := c.completions.NewStreaming(ctx, openai.ChatCompletionNewParams{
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
	defer stream.Close()
	var content, finishReason string
	for stream.Next() {
		for _, choice := range stream.Current().Choices {
			content, finishReason = content+choice.Delta.Content, cmp.Or(choice.FinishReason, finishReason)
			handleProgress(content)
		}
	}
	if err := stream.Err(); err != nil {
		return output, fmt.Errorf("request %s: %w", format.name, err)
	}
	if finishReason != "stop" {
		return output, fmt.Errorf("finish_reason is %.20q, expected \"stop\"", finishReason)
	}
	return format.parseOutput(content)
}
