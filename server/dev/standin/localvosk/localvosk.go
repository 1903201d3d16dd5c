// Package localvosk serves the vosk-server protocol from libvosk, which it loads without cgo.
package localvosk

import (
	"fmt"

	"github.com/ebitengine/purego"

	"dilo.app/server/dev/standin/voskserver"
)

const errorsOnlyLogLevel = -2

// library holds the functions of vosk_api.h.
type library struct {
	setLogLevel         func(level int32)
	newModel            func(path string) uintptr
	findWord            func(model uintptr, word string) int32
	newRecognizer       func(model uintptr, sampleRate float32) uintptr
	newPhraseRecognizer func(model uintptr, sampleRate float32, phraseList string) uintptr
	setWords            func(recognizer uintptr, isEnabled bool)
	setMaxAlternatives  func(recognizer uintptr, count int32)
	acceptWaveform      func(recognizer uintptr, pcm []byte, length int32) int32
	getPartialResult    func(recognizer uintptr) string
	getResult           func(recognizer uintptr) string
	getFinalResult      func(recognizer uintptr) string
	freeRecognizer      func(recognizer uintptr)
}

// Model is a loaded Vosk model. It stays in memory until the process exits.
type Model struct {
	vosk   *library
	handle uintptr
}

// LoadModel loads libvosk and one model.
func LoadModel(libraryPath, modelDirectory string) (*Model, error) {
	vosk, err := loadLibrary(libraryPath)
	if err != nil {
		return nil, err
	}
	vosk.setLogLevel(errorsOnlyLogLevel)
	handle := vosk.newModel(modelDirectory)
	if handle == 0 {
		return nil, fmt.Errorf("no Vosk model in %s", modelDirectory)
	}
	return &Model{vosk: vosk, handle: handle}, nil
}

// ContainsWord reports whether word is in the model's vocabulary. No other word can be recognized.
func (m *Model) ContainsWord(word string) bool {
	return m.vosk.findWord(m.handle, word) >= 0
}

// NewDecoder is a voskserver.Handler.
func (m *Model) NewDecoder(config voskserver.Config) (voskserver.Decoder, error) {
	recognizer := m.createRecognizer(config)
	if recognizer == 0 {
		return nil, fmt.Errorf("vosk_recognizer_new failed for sample rate %d", config.SampleRate)
	}
	m.vosk.setWords(recognizer, config.Words)
	m.vosk.setMaxAlternatives(recognizer, int32(config.MaxAlternatives))
	return decoder{vosk: m.vosk, recognizer: recognizer}, nil
}

func (m *Model) createRecognizer(config voskserver.Config) uintptr {
	if config.PhraseList == nil {
		return m.vosk.newRecognizer(m.handle, float32(config.SampleRate))
	}
	return m.vosk.newPhraseRecognizer(m.handle, float32(config.SampleRate), string(config.PhraseList))
}

func loadLibrary(path string) (*library, error) {
	handle, err := purego.Dlopen(path, purego.RTLD_NOW)
	if err != nil {
		return nil, fmt.Errorf("load libvosk from %s: %w", path, err)
	}
	var vosk library
	purego.RegisterLibFunc(&vosk.setLogLevel, handle, "vosk_set_log_level")
	purego.RegisterLibFunc(&vosk.newModel, handle, "vosk_model_new")
	purego.RegisterLibFunc(&vosk.findWord, handle, "vosk_model_find_word")
	purego.RegisterLibFunc(&vosk.newRecognizer, handle, "vosk_recognizer_new")
	purego.RegisterLibFunc(&vosk.newPhraseRecognizer, handle, "vosk_recognizer_new_grm")
	purego.RegisterLibFunc(&vosk.setWords, handle, "vosk_recognizer_set_words")
	purego.RegisterLibFunc(&vosk.setMaxAlternatives, handle, "vosk_recognizer_set_max_alternatives")
	purego.RegisterLibFunc(&vosk.acceptWaveform, handle, "vosk_recognizer_accept_waveform")
	purego.RegisterLibFunc(&vosk.getPartialResult, handle, "vosk_recognizer_partial_result")
	purego.RegisterLibFunc(&vosk.getResult, handle, "vosk_recognizer_result")
	purego.RegisterLibFunc(&vosk.getFinalResult, handle, "vosk_recognizer_final_result")
	purego.RegisterLibFunc(&vosk.freeRecognizer, handle, "vosk_recognizer_free")
	return &vosk, nil
}

type decoder struct {
	vosk       *library
	recognizer uintptr
}

func (d decoder) AcceptAudio(pcm []byte) ([]byte, error) {
	switch status := d.vosk.acceptWaveform(d.recognizer, pcm, int32(len(pcm))); status {
	case 0:
		return []byte(d.vosk.getPartialResult(d.recognizer)), nil
	case 1:
		return []byte(d.vosk.getResult(d.recognizer)), nil
	default:
		return nil, fmt.Errorf("vosk_recognizer_accept_waveform returned %d for %d bytes", status, len(pcm))
	}
}

func (d decoder) Finish() ([]byte, error) {
	return []byte(d.vosk.getFinalResult(d.recognizer)), nil
}

func (d decoder) Close() {
	d.vosk.freeRecognizer(d.recognizer)
}
