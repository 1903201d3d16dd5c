package main

import (
	"fmt"
	"net/http"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
)

// addDevRoutes adds GET /dev/status, and CORS for the browser preview, which has another origin.
func addDevRoutes(apiHandler http.Handler, isSpeechScripted bool) http.Handler {
	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization")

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
