// Package devspeech selects the best speech engines that the development machine has.
package devspeech

import (
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"

	"dilo.app/server/dev/standin/localvosk"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/dev/standin/voskserver"
	"dilo.app/server/internal/language"
)

const (
	libraryPathVariable    = "VOSK_LIBRARY_PATH"
	modelDirectoryVariable = "VOSK_MODEL_DIRECTORY"
)

// IsVoskConfigured reports whether VOSK_LIBRARY_PATH and VOSK_MODEL_DIRECTORY are set.
func IsVoskConfigured() bool {
	return os.Getenv(libraryPathVariable) != "" && os.Getenv(modelDirectoryVariable) != ""
}

// LoadVoskModel loads the subdirectory of VOSK_MODEL_DIRECTORY that is named lang.
func LoadVoskModel(lang language.Code) (*localvosk.Model, error) {
	modelDirectory := filepath.Join(os.Getenv(modelDirectoryVariable), string(lang))
	model, err := localvosk.LoadModel(os.Getenv(libraryPathVariable), modelDirectory)
	if err != nil {
		return nil, fmt.Errorf("check %s and %s: %w", libraryPathVariable, modelDirectoryVariable, err)
	}
	return model, nil
}

// StartRecognizer serves local Vosk on a loopback port if it is configured, and otherwise the café script.
func StartRecognizer(lang language.Code) (url string, stop func(), err error) {
	if !IsVoskConfigured() {
		slog.Warn("Scripted speech: any sound is recognized as the hint or the expected sentence. For real recognition, set "+
			libraryPathVariable+" and "+modelDirectoryVariable+".", "language", lang)
		url, stop = StartServer(scriptedspeech.NewHandler(scriptedspeech.GetCafeScript(lang)))
		return url, stop, nil
	}
	model, err := LoadVoskModel(lang)
	if err != nil {
		return "", nil, err
	}
	slog.Info("Speech recognition uses local Vosk.", "language", lang)
	url, stop = StartServer(voskserver.Handler(model.NewDecoder))
	return url, stop, nil
}

// StartServer serves handler on a loopback port and returns its ws:// URL.
func StartServer(handler http.Handler) (url string, stop func()) {
	server := httptest.NewServer(handler)
	return "ws://" + server.Listener.Addr().String(), server.Close
}
