// Package api holds the OpenAPI contract and the types and Gin bindings generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml
//go:generate go run ../scripts/maxlengths

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte

// ConvertEmptyToNil returns text as the value of an optional or nullable field.
func ConvertEmptyToNil(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
