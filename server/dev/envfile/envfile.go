// Package envfile reads the git-ignored .env file in the project's root, for development and tests.
package envfile

import (
	"errors"
	"io/fs"
	"path/filepath"
	"runtime"

	"github.com/joho/godotenv"
)

// GetProjectPath resolves relativePath against the project's root, from any working directory.
func GetProjectPath(relativePath string) string {
	_, sourcePath, _, _ := runtime.Caller(0)
	return filepath.Join(filepath.Dir(sourcePath), "../../..", relativePath)
}

// Load sets each variable of the file that is not already set. The file is optional.
func Load() error {
	err := godotenv.Load(GetProjectPath(".env"))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
