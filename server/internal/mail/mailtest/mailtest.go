// Package mailtest provides a minimal SMTP server without TLS.
package mailtest

import (
	"net"
	"net/textproto"
	"strings"
)

// RejectedRecipient is the one address that the server refuses.
const RejectedRecipient = "unknown@example.com"

// Server listens on loopback.
type Server struct {
	Port int
	// Messages receives the headers and body of each accepted message.
	Messages chan string

	listener net.Listener
}

// Listen starts a server on port, or on a free one when port is 0.
func Listen(port int) (*Server, error) {
	listener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1), Port: port})
	if err != nil {
		return nil, err
	}
	server := &Server{Port: listener.Addr().(*net.TCPAddr).Port, Messages: make(chan string, 100), listener: listener}
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go server.serveConnection(textproto.NewConn(connection))
		}
	}()
	return server, nil
}

// Close stops accepting connections.
func (s *Server) Close() error {
	return s.listener.Close()
}

func (s *Server) serveConnection(connection *textproto.Conn) {
	defer func() { _ = connection.Close() }()
	for reply := "220 ready"; connection.PrintfLine("%s", reply) == nil; {
		command, err := connection.ReadLine()
		switch {
		case err != nil:
			return
		case command == "DATA":
			reply = s.receiveMessage(connection)
		case command == "QUIT":
			reply = "221 closing"
		case strings.Contains(command, RejectedRecipient):
			reply = "550 no mailbox for " + RejectedRecipient
		default:
			reply = "250 ok"
		}
	}
}

func (s *Server) receiveMessage(connection *textproto.Conn) (reply string) {
	if err := connection.PrintfLine("354 send the message"); err != nil {
		return "451 write failed"
	}
	message, err := connection.ReadDotBytes()
	if err != nil {
		return "451 read failed"
	}
	s.Messages <- string(message)
	return "250 accepted"
}
