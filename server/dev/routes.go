package main

import (
	"fmt"
	"net"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// addDevRoutes adds GET /dev/status, and CORS for the browser preview on previewPort. Requests from other web pages
// are refused, because they could use the test logins.
func addDevRoutes(apiHandler http.Handler, previewPort string, isSpeechScripted bool) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowOrigins = []string{"http://localhost:" + previewPort}
	// On another device, the preview has the same host name as this server.
	corsConfig.AllowOriginWithContextFunc = func(ctx *gin.Context, origin string) bool {
		hostName, _, err := net.SplitHostPort(ctx.Request.Host)
		return err == nil && origin == "http://"+net.JoinHostPort(hostName, previewPort)
	}
	corsConfig.AddAllowHeaders("Authorization")
	corsConfig.AddExposeHeaders("Retry-After")

	routes := http.NewServeMux()
	routes.Handle("/", apiHandler)
	routes.HandleFunc("GET /dev/status", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		fmt.Fprintf(writer, `{"isSpeechScripted":%t}`, isSpeechScripted)
	})

	router := gin.New()
	router.Any("/*path", cors.New(corsConfig), gin.WrapH(routes))
	return router
}
