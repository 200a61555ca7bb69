package httpapi

import (
	"net/http"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
)

const defaultMaxBodyBytes = 64 << 10

// operation is what the contract declares about one method and path.
type operation struct {
	route          *routers.Route
	isPublic       bool
	isWrite        bool
	isSearch       bool
	isBodyExcluded bool
	maxBodyBytes   int64
}

var toGinPath = strings.NewReplacer("{", ":", "}", "").Replace

// indexOperations keys the contract's operations by method and Gin path, as in "GET /cells/:id".
func indexOperations(contract *openapi3.T) map[string]*operation {
	operations := map[string]*operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			// The validator gets a copy without security requirements: authentication has already run.
			withoutSecurity := *declared
			withoutSecurity.Security = openapi3.NewSecurityRequirements()
			indexed := &operation{
				route:          &routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: &withoutSecurity},
				isPublic:       declared.Security != nil && len(*declared.Security) == 0,
				isWrite:        method != http.MethodGet,
				isSearch:       declared.Extensions["x-rate-limit"] == "search",
				isBodyExcluded: declared.Extensions["x-exclude-request-body"] == true,
				maxBodyBytes:   defaultMaxBodyBytes,
			}
			if maxBodyBytes, isDeclared := declared.Extensions["x-max-body-bytes"].(float64); isDeclared {
				indexed.maxBodyBytes = int64(maxBodyBytes)
			}
			operations[method+" "+toGinPath(path)] = indexed
		}
	}
	return operations
}
