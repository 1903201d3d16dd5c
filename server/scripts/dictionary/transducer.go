package main

import (
	"slices"
	"strings"
)

const initialState = "0"

var symbolReplacer = strings.NewReplacer("@0@", "", "@_SPACE_@", " ")

type transition struct {
	targetState, input, output string
}

// transducer is a finite-state transducer.
type transducer struct {
	transitions map[string][]transition
	finalStates map[string]bool
}

// parseTransducer reads the longest section of text, which is in AT&T format.
// Apertium's other sections hold only patterns for numbers, URLs and punctuation.
func parseTransducer(text string) transducer {
	section := slices.MaxFunc(strings.Split(text, "\n--\n"), func(a, b string) int { return len(a) - len(b) })
	parsed := transducer{transitions: map[string][]transition{}, finalStates: map[string]bool{}}
	for line := range strings.Lines(section) {
		fields := strings.Split(symbolReplacer.Replace(line), "\t")
		state := fields[0]
		if len(fields) < 4 {
			parsed.finalStates[state] = true
			continue
		}
		parsed.transitions[state] = append(parsed.transitions[state], transition{fields[1], fields[2], fields[3]})
	}
	return parsed
}

// walkPaths calls visit with both sides of every accepted path that has no cycle.
func (t transducer) walkPaths(visit func(input, output string)) {
	isOnPath := map[string]bool{}
	var walkFrom func(state, input, output string)
	walkFrom = func(state, input, output string) {
		if isOnPath[state] {
			return
		}
		if t.finalStates[state] {
			visit(input, output)
		}
		isOnPath[state] = true
		for _, next := range t.transitions[state] {
			walkFrom(next.targetState, input+next.input, output+next.output)
		}
		isOnPath[state] = false
	}
	walkFrom(initialState, "", "")
}
