// Package devspeech selects the best speech engines that the development machine has.
package devspeech

import (
	"cmp"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"runtime"

	"dilo.app/server/dev/envfile"
	"dilo.app/server/dev/standin/localvosk"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/dev/standin/voskserver"
	"dilo.app/server/internal/language"
)

const (
	libraryPathVariable    = "VOSK_LIBRARY_PATH"
	modelDirectoryVariable = "VOSK_MODEL_DIRECTORY"
)

// packagedLibraryPaths gives the library's path inside the npm package vosk, by operating system.
var packagedLibraryPaths = map[string]string{
	"linux":  "package/lib/linux-x86_64/libvosk.so",
	"darwin": "package/lib/osx-universal/libvosk.dylib",
}

func getVoskPaths() (libraryPath, modelDirectory string) {
	defaultDirectory := envfile.GetProjectPath(".cache/vosk")
	libraryPath = cmp.Or(os.Getenv(libraryPathVariable), filepath.Join(defaultDirectory, packagedLibraryPaths[runtime.GOOS]))
	return libraryPath, cmp.Or(os.Getenv(modelDirectoryVariable), filepath.Join(defaultDirectory, "models"))
}

// IsVoskConfigured reports whether the model directory exists: VOSK_MODEL_DIRECTORY, or .cache/vosk/models.
func IsVoskConfigured() bool {
	_, modelDirectory := getVoskPaths()
	_, err := os.Stat(modelDirectory)
	return err == nil
}

// LoadVoskModel loads the subdirectory of the model directory that is named lang.
func LoadVoskModel(lang language.Code) (*localvosk.Model, error) {
	libraryPath, modelDirectory := getVoskPaths()
	model, err := localvosk.LoadModel(libraryPath, filepath.Join(modelDirectory, string(lang)))
	if err != nil {
		return nil, fmt.Errorf("check .cache/vosk, or %s and %s: %w", libraryPathVariable, modelDirectoryVariable, err)
	}
	return model, nil
}

// StartRecognizer serves local Vosk on a loopback port if it is configured, and otherwise the café script.
func StartRecognizer(lang language.Code) (url string, stop func(), err error) {
	if !IsVoskConfigured() {
		url, stop = StartServer(scriptedspeech.NewHandler(scriptedspeech.GetCafeScript(lang)))
		return url, stop, nil
	}
	model, err := LoadVoskModel(lang)
	if err != nil {
		return "", nil, err
	}
	url, stop = StartServer(voskserver.Handler(model.NewDecoder))
	return url, stop, nil
}

// StartServer serves handler on a loopback port and returns its ws:// URL.
func StartServer(handler http.Handler) (url string, stop func()) {
	server := httptest.NewServer(handler)
	return "ws://" + server.Listener.Addr().String(), server.Close
}
