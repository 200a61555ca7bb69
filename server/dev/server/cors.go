package main

import (
	"net/http"
	"slices"
)

// allowOrigins lets the browser preview call the API. It refuses every other web page, since any
// page open in the developer's browser could otherwise post to the control routes.
func allowOrigins(origins []string, next http.Handler) http.Handler {
	return http.HandlerFunc(func(response http.ResponseWriter, request *http.Request) {
		origin := request.Header.Get("Origin")
		if origin == "" || origin == "http://"+request.Host {
			next.ServeHTTP(response, request)
			return
		}
		if !slices.Contains(origins, origin) {
			http.Error(response, "the request's origin is not in PREVIEW_ORIGIN", http.StatusForbidden)
			return
		}
		header := response.Header()
		header.Set("Access-Control-Allow-Origin", origin)
		header.Set("Access-Control-Expose-Headers", "Retry-After, X-Request-Id, Content-Disposition")
		if request.Method != http.MethodOptions {
			next.ServeHTTP(response, request)
			return
		}
		header.Set("Access-Control-Allow-Methods", "GET, POST, PUT, DELETE")
		header.Set("Access-Control-Allow-Headers", "Authorization, Content-Type, Content-Encoding")
		header.Set("Access-Control-Max-Age", "600")
		response.WriteHeader(http.StatusNoContent)
	})
}
