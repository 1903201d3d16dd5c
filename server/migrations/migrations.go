// Package migrations embeds the SQL migrations that golang-migrate runs.
package migrations

import "embed"

// Files holds the up and down migration of each version.
//
//go:embed *.sql
var Files embed.FS
