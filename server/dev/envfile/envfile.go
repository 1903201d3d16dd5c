// Package envfile reads the git-ignored .env file in the project's root, for development and tests.
package envfile

import (
	"errors"
	"io/fs"
	"path/filepath"
	"runtime"

	"github.com/joho/godotenv"
)

// Load sets each variable of the file that is not already set. The file is optional.
func Load() error {
	_, sourcePath, _, _ := runtime.Caller(0)
	err := godotenv.Load(filepath.Join(filepath.Dir(sourcePath), "../../../.env"))
	if errors.Is(err, fs.ErrNotExist) {
		return nil
	}
	return err
}
