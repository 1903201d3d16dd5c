package punctuation

import (
	"bytes"
	"fmt"
	"maps"
	"math"
	"slices"
	"strings"
)

// weightScale is the number of steps per unit in a stored weight, which is an int8.
const weightScale = 64

func (m *Model) listWeights(features []string) [][]float32 {
	weights := append([][]float32{m.output}, m.layers[:]...)
	for _, feature := range features {
		weights = append(weights, m.embeddings[feature])
	}
	return weights
}

// MarshalBinary implements encoding.BinaryMarshaler. The format is a line of features, then one byte per weight.
func (m *Model) MarshalBinary() ([]byte, error) {
	features := slices.Sorted(maps.Keys(m.embeddings))
	data := []byte(strings.Join(features, " ") + "\n")
	for _, weight := range slices.Concat(m.listWeights(features)...) {
		data = append(data, byte(int8(max(math.MinInt8, min(math.MaxInt8, math.Round(float64(weight)*weightScale))))))
	}
	return data, nil
}

// UnmarshalBinary implements encoding.BinaryUnmarshaler.
func (m *Model) UnmarshalBinary(data []byte) error {
	header, values, _ := bytes.Cut(data, []byte("\n"))
	features := strings.Fields(string(header))
	if expected := (len(features)+labelCount)*vectorSize + layerCount*stepInputSize*gatesSize; len(values) != expected {
		return fmt.Errorf("punctuation model has %d weights, expected %d", len(values), expected)
	}
	for _, feature := range features {
		m.embeddings[feature] = make([]float32, vectorSize)
	}
	for _, weights := range m.listWeights(features) {
		for index := range weights {
			weights[index] = float32(int8(values[index])) / weightScale
		}
		values = values[len(weights):]
	}
	return nil
}
