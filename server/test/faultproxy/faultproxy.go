// Package faultproxy simulates the outage of a service for the clients of a loopback TCP proxy.
package faultproxy

import (
	"fmt"
	"net"
	"net/url"
	"sync"

	"github.com/jackc/pgx/v5/pgconn"
)

// State is the behavior of a Proxy.
type State string

// The states of a Proxy.
const (
	Running State = "running"
	// Stopped closes every open and new connection.
	Stopped State = "stopped"
	// Hung accepts connections and keeps them open, but delays all data until the state changes.
	Hung State = "hung"
)

// Proxy forwards connections to one service. It is safe for concurrent use.
type Proxy struct {
	// URL is that of the service, with the proxy's address.
	URL string

	listener     net.Listener
	stateChanged *sync.Cond
	state        State
	connections  []net.Conn
}

// Start returns a running Proxy of the host and port of serviceURL.
func Start(serviceURL string) (*Proxy, error) {
	parsedURL, err := url.Parse(serviceURL)
	if err != nil {
		return nil, err
	}
	return startProxy(*parsedURL, "tcp", parsedURL.Host)
}

// StartForDatabase is Start for a PostgreSQL URL, which can name a Unix socket.
func StartForDatabase(databaseURL string) (*Proxy, error) {
	config, err := pgconn.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	return startProxy(url.URL{Scheme: "postgres", User: url.UserPassword(config.User, config.Password), Path: config.Database}, network, address)
}

func startProxy(proxyURL url.URL, network, address string) (*Proxy, error) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return nil, fmt.Errorf("start proxy of %s: %w", address, err)
	}
	proxyURL.Host = listener.Addr().String()
	proxy := &Proxy{
		URL: proxyURL.String(), listener: listener, stateChanged: sync.NewCond(&sync.Mutex{}), state: Running,
	}
	go proxy.acceptConnections(network, address)
	return proxy, nil
}

// SetState starts or ends an outage.
func (p *Proxy) SetState(state State) {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	p.state = state
	if state == Stopped {
		for _, connection := range p.connections {
			connection.Close()
		}
		p.connections = nil
	}
	p.stateChanged.Broadcast()
}

// Close closes the listener and all connections.
func (p *Proxy) Close() {
	p.listener.Close()
	p.SetState(Stopped)
}

func (p *Proxy) acceptConnections(network, address string) {
	for {
		client, err := p.listener.Accept()
		if err != nil {
			return
		}
		if !p.registerConnection(client) {
			client.Close()
			continue
		}
		service, err := net.Dial(network, address)
		if err != nil {
			client.Close()
			continue
		}
		go p.forwardData(client, service)
		go p.forwardData(service, client)
	}
}

func (p *Proxy) registerConnection(client net.Conn) (isAccepted bool) {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	if p.state == Stopped {
		return false
	}
	p.connections = append(p.connections, client)
	return true
}

func (p *Proxy) forwardData(source, destination net.Conn) {
	defer destination.Close()
	buffer := make([]byte, 32<<10)
	for {
		byteCount, readError := source.Read(buffer)
		p.waitWhileHung()
		if _, writeError := destination.Write(buffer[:byteCount]); readError != nil || writeError != nil {
			return
		}
	}
}

func (p *Proxy) waitWhileHung() {
	p.stateChanged.L.Lock()
	defer p.stateChanged.L.Unlock()
	for p.state == Hung {
		p.stateChanged.Wait()
	}
}
