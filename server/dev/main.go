// Command dev runs the server for development, with test logins and a loopback stand-in for each unset address.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strings"
	"syscall"

	"dilo.app/server/api"
	"dilo.app/server/dev/seed"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/devstore"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/internal/app"
	"dilo.app/server/internal/billing"
	"dilo.app/server/internal/config"
	"dilo.app/server/internal/language"
)

const defaultPreviewPort = "8081"

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := loadConfig()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)
	// By default the server listens on all interfaces, so that a phone on the same network reaches it.
	listener, err := net.Listen("tcp", settings.GetListenAddress())
	if err != nil {
		return fmt.Errorf("%w\nStop the other process, or set PORT in .env", err)
	}
	server, err := createServer(ctx, settings)
	if err != nil {
		return err
	}
	printEngines(settings)
	printLogins(listener.Addr().(*net.TCPAddr).Port)
	return server.Serve(ctx, listener)
}

func createServer(ctx context.Context, settings config.Config) (*app.App, error) {
	if err := createMissingDatabase(ctx, settings.DatabaseURL); err != nil {
		return nil, fmt.Errorf("%w\n%s", err, databaseRemedy)
	}
	tutorSynthesizer, wordSynthesizer := devspeech.NewSynthesizers(settings.GetTTSCommands())
	options := app.Options{
		Config:           settings,
		Logger:           slog.Default(),
		TutorSynthesizer: tutorSynthesizer,
		WordSynthesizer:  wordSynthesizer,
		ExtraVerifiers:   billing.Verifiers{api.StoreDev: devstore.Verifier{}},
	}
	if isSpeechScripted() {
		options.Recognizer = scriptedspeech.Recognizer{}
	}
	server, err := app.New(options)
	if err != nil {
		return nil, err
	}
	server.Handler = addDevRoutes(server.Handler, cmp.Or(os.Getenv("PREVIEW_PORT"), defaultPreviewPort), isSpeechScripted())
	return server, seed.CreateLogins(ctx, server)
}

func printEngines(settings config.Config) {
	recognizer := "Vosk"
	if isSpeechScripted() {
		recognizer = "SCRIPTED: any sound is taken as the hint. The README shows how to install Vosk"
	}
	fmt.Printf("\nRecognition:    %s\n", recognizer)
	commands := devspeech.SelectCommands(settings.GetTTSCommands())
	for _, lang := range []language.Code{language.English, language.Spanish} {
		program, _, _ := strings.Cut(commands[lang], " ")
		fmt.Printf("Synthesis (%s): %s\n", lang, cmp.Or(program, "only the device's voice. Listen and downloads need espeak-ng"))
	}
	fmt.Printf("Tutor:          %s\n", getTutorName(settings))
}

func getTutorName(settings config.Config) string {
	if settings.ChatAPIURL == "" {
		return "built-in"
	}
	return settings.ChatModel
}

func printLogins(port int) {
	fmt.Printf("\nDilo API: http://localhost:%d\nTest logins, with the password %s:\n", port, seed.Password)
	for _, login := range seed.Logins {
		fmt.Printf("  %-18s %s\n", login.Email, login.Description)
	}
	fmt.Println()
}
