package punctuation

import (
	"math"

	"gonum.org/v1/gonum/blas"
	"gonum.org/v1/gonum/blas/blas32"
)

const (
	// vectorSize is the length of an embedding and of the state of a layer.
	vectorSize = 64
	// A step reads its input, the previous hidden state and a constant 1, and computes four gates.
	stepInputSize, gatesSize = 2*vectorSize + 1, 4 * vectorSize
)

type vector = [vectorSize]float32

// step holds the activations of an LSTM layer at one word, which backpropagation needs.
type step struct {
	input              [stepInputSize]float32
	gates              [gatesSize]float32
	previousCell, tanh vector
}

// getGates returns the gates of one unit. The candidate is a sigmoid scaled to (-1, 1).
func (s *step) getGates(unit int) (input, forget, output, candidate float32) {
	return s.gates[4*unit], s.gates[4*unit+1], s.gates[4*unit+2], 2*s.gates[4*unit+3] - 1
}

// runLayer adds the hidden state of an LSTM to each of vectors, as a residual connection.
func runLayer(weights []float32, vectors []vector) []step {
	steps := make([]step, len(vectors))
	var hidden, cell vector
	for index := range steps {
		s := &steps[index]
		copy(s.input[:], vectors[index][:])
		copy(s.input[vectorSize:], hidden[:])
		s.input[stepInputSize-1], s.previousCell = 1, cell
		blas32.Gemv(blas.Trans, 1, wrapMatrix(weights, gatesSize), wrapVector(s.input[:]), 0, wrapVector(s.gates[:]))
		for gate, logit := range s.gates {
			s.gates[gate] = computeSigmoid(logit)
		}
		for unit := range vectorSize {
			input, forget, output, candidate := s.getGates(unit)
			cell[unit] = forget*cell[unit] + input*candidate
			s.tanh[unit] = 2*computeSigmoid(2*cell[unit]) - 1
			hidden[unit] = output * s.tanh[unit]
			vectors[index][unit] += hidden[unit]
		}
	}
	return steps
}

// backpropagateLayer adds to weightGradients, and replaces the gradients of runLayer's outputs with those of its inputs.
func backpropagateLayer(weights, weightGradients []float32, steps []step, gradients []vector) {
	var inputGradients [stepInputSize]float32
	var gateGradients [gatesSize]float32
	var cellGradients vector
	for index := len(steps) - 1; index >= 0; index-- {
		s := &steps[index]
		for unit, tanh := range s.tanh {
			input, forget, output, candidate := s.getGates(unit)
			hiddenGradient := gradients[index][unit] + inputGradients[vectorSize+unit]
			cellGradient := cellGradients[unit] + hiddenGradient*output*(1-tanh*tanh)
			gateGradients[4*unit] = cellGradient * candidate * input * (1 - input)
			gateGradients[4*unit+1] = cellGradient * s.previousCell[unit] * forget * (1 - forget)
			gateGradients[4*unit+2] = hiddenGradient * tanh * output * (1 - output)
			gateGradients[4*unit+3] = cellGradient * input * (1 - candidate*candidate) / 2
			cellGradients[unit] = cellGradient * forget
		}
		blas32.Ger(1, wrapVector(s.input[:]), wrapVector(gateGradients[:]), wrapMatrix(weightGradients, gatesSize))
		blas32.Gemv(blas.NoTrans, 1, wrapMatrix(weights, gatesSize), wrapVector(gateGradients[:]), 0, wrapVector(inputGradients[:]))
		addVector(gradients[index][:], inputGradients[:vectorSize])
	}
}

func computeSigmoid(logit float32) float32 {
	return float32(1 / (1 + math.Exp(-float64(logit))))
}

func addVector(sum, values []float32) {
	blas32.Axpy(1, wrapVector(values), wrapVector(sum))
}

func wrapVector(values []float32) blas32.Vector {
	return blas32.Vector{N: len(values), Data: values, Inc: 1}
}

func wrapMatrix(values []float32, columnCount int) blas32.General {
	return blas32.General{Rows: len(values) / columnCount, Cols: columnCount, Stride: columnCount, Data: values}
}
