package app

import (
	"runtime/debug"
	"sync"

	"dilo.app/server/internal/content"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/lemma"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/tutor"
)

// EmbeddedData holds the immutable indexes of the words and dialogue that the binary embeds.
type EmbeddedData struct {
	Catalog    *content.Catalog
	Dictionary *lookup.Dictionary
	Help       *help.Provider
	Tutor      *tutor.Builtin
}

// loadEmbeddedData builds the indexes once for all Apps of a process.
var loadEmbeddedData = sync.OnceValues(func() (data EmbeddedData, err error) {
	// Parsing leaves more garbage than data.
	defer debug.FreeOSMemory()
	lemma.LoadTables()
	if data.Catalog, err = content.Load(); err != nil {
		return data, err
	}
	if data.Dictionary, err = lookup.Load(data.Catalog); err != nil {
		return data, err
	}
	if data.Help, err = help.NewProvider(data.Catalog, data.Dictionary); err != nil {
		return data, err
	}
	data.Tutor, err = tutor.NewBuiltin(data.Catalog)
	return data, err
})
