package textcall

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"strings"
	"sync"

	"github.com/google/uuid"

	"dilo.app/server/api"
	"dilo.app/server/internal/call"
	"dilo.app/server/internal/call/session"
	"dilo.app/server/internal/content"
	"dilo.app/server/internal/help"
	"dilo.app/server/internal/language"
	"dilo.app/server/internal/lookup"
	"dilo.app/server/internal/term"
	"dilo.app/server/internal/tutor"
)

// Options describes a call. The zero value is free talk in English at level A2.
type Options struct {
	// Scenario is implied by Mission or Custom.
	Scenario, Mission, Custom string
	Language, Level           string
	// Words are the suggested terms. A built-in term gets its translation, example and definition.
	Words     []string
	Facts     map[tutor.FactKind]tutor.Text
	Variation int
}

type engines struct {
	catalog *content.Catalog
	builtin *tutor.Builtin
	session session.TutorSession
}

var loadEngines = sync.OnceValues(func() (e engines, err error) {
	if e.catalog, err = content.Load(); err != nil {
		return e, err
	}
	if e.builtin, err = tutor.NewBuiltin(e.catalog); err != nil {
		return e, err
	}
	dictionary, err := lookup.Load(e.catalog)
	if err != nil {
		return e, err
	}
	helpProvider, err := help.NewProvider(e.catalog, dictionary)
	if err != nil {
		return e, err
	}
	e.session, err = session.NewTutorSession(e.builtin, helpProvider, slog.Default())
	e.session.Synthesizer = silentSynthesizer{}
	return e, err
})

// Start begins a call with the built-in tutor, and returns after her greeting.
func Start(options Options) (*Call, error) {
	e, err := loadEngines()
	if err != nil {
		return nil, err
	}
	scenario, _, _ := strings.Cut(options.Mission, ".")
	if options.Custom != "" {
		scenario = string(api.ScenarioCustom)
	}
	lang := cmp.Or(language.Code(options.Language), language.English)
	setup := call.Setup{InterfaceLanguage: lang.OtherTarget(), Setup: tutor.Setup{
		Scenario:  api.Scenario(cmp.Or(scenario, options.Scenario, string(api.ScenarioFreeTalk))),
		MissionID: options.Mission, CustomScenario: options.Custom, Variation: options.Variation,
		Language: lang, NativeLanguage: lang.OtherTarget(), Level: language.Level(cmp.Or(options.Level, "A2")),
	}}
	if !setup.Scenario.Valid() || !api.Level(setup.Level).Valid() || setup.NativeLanguage == "" || setup.Variation < 0 {
		return nil, fmt.Errorf("invalid scenario %q, language %q, level %q or variation %d", setup.Scenario, lang, setup.Level, setup.Variation)
	}
	if mission, found := e.builtin.FindMission(setup.Setup); found {
		setup.Scene = mission.Scenario
	}
	for kind, value := range options.Facts {
		setup.Facts = append(setup.Facts, tutor.Fact{Kind: kind, Value: value})
	}
	for _, text := range options.Words {
		setup.SuggestedWords = append(setup.SuggestedWords, call.SuggestedWord{ID: uuid.New(), Word: findWord(e.catalog, lang, strings.TrimSpace(text))})
	}
	return startCall(e.session, setup)
}

func findWord(catalog *content.Catalog, lang language.Code, text string) tutor.Word {
	for _, collection := range catalog.ListCollections() {
		for _, word := range collection.Words {
			if word.Lang == lang && strings.HasSuffix(word.Term, text) && term.ParseTerm(lang, word.Term).GetKey() == term.ParseTerm(lang, text).GetKey() {
				translation, _ := word.Translate(lang.OtherTarget())
				return tutor.Word{Term: text, Translation: translation, Example: word.Example, Definition: word.Definition}
			}
		}
	}
	return tutor.Word{Term: text}
}

type silentSynthesizer struct{}

func (silentSynthesizer) Synthesize(context.Context, language.Code, string) ([]byte, error) {
	return nil, nil
}

type discardingRecorder struct{}

func (discardingRecorder) SaveTurn(context.Context, call.Turn) error                { return nil }
func (discardingRecorder) SaveText(context.Context, uuid.UUID, string) error        { return nil }
func (discardingRecorder) SaveTranslation(context.Context, uuid.UUID, string) error { return nil }
func (discardingRecorder) SaveCorrection(context.Context, api.Correction) error     { return nil }
func (discardingRecorder) SaveUsedWord(context.Context, api.UsedWord) error         { return nil }
func (discardingRecorder) SaveCompletedGoal(context.Context, string) error          { return nil }
func (discardingRecorder) SaveFact(context.Context, tutor.Fact) error               { return nil }
func (discardingRecorder) SaveHintUse(context.Context) error                        { return nil }
func (discardingRecorder) SaveNewWords(context.Context, []api.NewWord) error        { return nil }
