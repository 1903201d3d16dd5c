// Package deployment runs the production binary on loopback, with a PostgreSQL database and a redis-server of its own.
// Storage, mail and the recognizer are stand-ins in the caller's process.
package deployment

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"maps"
	"net"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"
	"strings"
	"syscall"
	"time"

	"github.com/jackc/pgx/v5"

	"dilo.app/server/dev/envfile"
	"dilo.app/server/dev/standin/devspeech"
	"dilo.app/server/dev/standin/mailsink"
	"dilo.app/server/dev/standin/memorys3"
	"dilo.app/server/dev/standin/scriptedspeech"
	"dilo.app/server/internal/language"
)

const (
	loopbackHost    = "127.0.0.1"
	startTimeout    = time.Minute
	pollInterval    = 50 * time.Millisecond
	maxPendingMails = 100
	logTailBytes    = 4000
)

// Deployment is a server with its services.
type Deployment struct {
	URL string
	// Environment holds the variables of the next StartServer. The server inherits none, so it reaches no other service.
	Environment map[string]string
	Storage     *memorys3.Server
	Mails       chan mailsink.Message

	directory string
	server    *exec.Cmd
	cleanups  []func() error
}

// Start builds the server and starts its services. The caller must call StartServer, and finally Close.
func Start() (*Deployment, error) {
	directory, err := os.MkdirTemp("", "dilo-deployment-")
	if err != nil {
		return nil, err
	}
	d := &Deployment{
		Environment: map[string]string{"PATH": os.Getenv("PATH"), "JWT_SECRET": rand.Text() + rand.Text(), "BCRYPT_COST": "4"},
		Mails:       make(chan mailsink.Message, maxPendingMails),
		directory:   directory,
	}
	for _, prepare := range []func() error{d.buildServer, d.createDatabase, d.startRedis, d.startStandIns, d.selectAddress} {
		if err := prepare(); err != nil {
			return nil, errors.Join(err, d.Close())
		}
	}
	return d, nil
}

// Close stops everything that the Deployment started, and drops its database.
func (d *Deployment) Close() (err error) {
	d.KillServer()
	for _, cleanUp := range slices.Backward(d.cleanups) {
		err = errors.Join(err, cleanUp())
	}
	return errors.Join(err, os.RemoveAll(d.directory))
}

// StartServer returns once a new server process listens on URL.
func (d *Deployment) StartServer() error {
	logFile, err := os.Create(filepath.Join(d.directory, "server.log"))
	if err != nil {
		return err
	}
	defer logFile.Close()
	server := exec.Command(filepath.Join(d.directory, "server"))
	server.Stderr = logFile
	for name, value := range d.Environment {
		server.Env = append(server.Env, name+"="+value)
	}
	if err := server.Start(); err != nil {
		return err
	}
	d.server = server
	return waitForPort(d.Environment["PORT"])
}

// KillServer sends SIGKILL to the server, if it is running, and returns its peak resident memory.
func (d *Deployment) KillServer() (peakBytes int64) {
	if d.server == nil {
		return 0
	}
	killProcess(d.server)
	maxRSS := d.server.ProcessState.SysUsage().(*syscall.Rusage).Maxrss
	d.server = nil
	// macOS reports bytes and Linux kibibytes.
	if runtime.GOOS == "darwin" {
		return maxRSS
	}
	return maxRSS * 1024
}

// ReadLogTail returns the end of the log of the latest server process.
func (d *Deployment) ReadLogTail() string {
	log, err := os.ReadFile(filepath.Join(d.directory, "server.log"))
	if err != nil {
		return err.Error()
	}
	return string(log[max(0, len(log)-logTailBytes):])
}

func (d *Deployment) buildServer() error {
	output, err := exec.Command("go", "build", "-o", filepath.Join(d.directory, "server"), "dilo.app/server/cmd/server").CombinedOutput()
	if err != nil {
		return fmt.Errorf("build server: %w\n%s", err, output)
	}
	return nil
}

// createDatabase adds a database to the PostgreSQL server of DATABASE_URL, or of the default Unix socket.
func (d *Deployment) createDatabase() error {
	if err := envfile.Load(); err != nil {
		return err
	}
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///"))
	if err != nil {
		return err
	}
	ctx, name := context.Background(), "dilo_"+strings.ToLower(rand.Text())
	databaseURL.Path = "/postgres"
	connection, err := pgx.Connect(ctx, databaseURL.String())
	if err != nil {
		return err
	}
	d.cleanups = append(d.cleanups, func() error {
		_, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
		return errors.Join(err, connection.Close(ctx))
	})
	databaseURL.Path = "/" + name
	d.Environment["DATABASE_URL"] = databaseURL.String()
	_, err = connection.Exec(ctx, "CREATE DATABASE "+name)
	return err
}

func (d *Deployment) startRedis() error {
	port, err := findFreePort()
	if err != nil {
		return err
	}
	redis := exec.Command("redis-server", "--bind", loopbackHost, "--port", port, "--save", "", "--dir", d.directory)
	if err := redis.Start(); err != nil {
		return err
	}
	d.addCleanup(func() { killProcess(redis) })
	d.Environment["REDIS_URL"] = "redis://" + net.JoinHostPort(loopbackHost, port)
	return waitForPort(port)
}

func (d *Deployment) startStandIns() (err error) {
	if d.Storage, err = memorys3.Start(); err != nil {
		return err
	}
	d.addCleanup(d.Storage.Close)
	smtpURL, stopMailSink, err := mailsink.Start(func(message mailsink.Message) error {
		d.Mails <- message
		return nil
	})
	if err != nil {
		return err
	}
	d.addCleanup(stopMailSink)
	recognizerURL, stopRecognizer := devspeech.StartServer(scriptedspeech.NewHandler(scriptedspeech.GetCafeScript(language.Spanish)))
	d.addCleanup(stopRecognizer)
	maps.Copy(d.Environment, d.Storage.GetEnvironment())
	maps.Copy(d.Environment, map[string]string{"SMTP_URL": smtpURL, "VOSK_URL_EN": recognizerURL, "VOSK_URL_ES": recognizerURL})
	return nil
}

func (d *Deployment) selectAddress() error {
	port, err := findFreePort()
	d.Environment["LISTEN_HOST"], d.Environment["PORT"] = loopbackHost, port
	d.URL = "http://" + net.JoinHostPort(loopbackHost, port)
	return err
}

func (d *Deployment) addCleanup(stop func()) {
	d.cleanups = append(d.cleanups, func() error {
		stop()
		return nil
	})
}

// killProcess ignores the errors of a process that has exited already, and of the exit by a signal.
func killProcess(command *exec.Cmd) {
	_ = command.Process.Kill()
	_ = command.Wait()
}

func findFreePort() (string, error) {
	listener, err := net.Listen("tcp", net.JoinHostPort(loopbackHost, "0"))
	if err != nil {
		return "", err
	}
	_, port, err := net.SplitHostPort(listener.Addr().String())
	return port, errors.Join(err, listener.Close())
}

func waitForPort(port string) (err error) {
	for deadline := time.Now().Add(startTimeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		var connection net.Conn
		if connection, err = net.Dial("tcp", net.JoinHostPort(loopbackHost, port)); err == nil {
			return connection.Close()
		}
	}
	return err
}
