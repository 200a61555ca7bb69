// Package scenario builds a valid request for any operation of the contract, and uses such requests
// to give a runner data in every feature. System tests, benchmarks and fault checks share it.
package scenario

import (
	"cmp"
	"net/http"
	"slices"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

	"stridehold/server/api"
)

// Operation is one method and path of the contract.
type Operation struct {
	ID         string
	Method     string
	Path       string
	IsPublic   bool
	Parameters []*openapi3.Parameter
	HasBody    bool
	// BodySchema is nil unless the operation takes JSON.
	BodySchema *openapi3.Schema
}

// methodOrder puts reads first and deletions last.
var methodOrder = []string{http.MethodGet, http.MethodPut, http.MethodPost, http.MethodDelete}

// ListOperations returns every operation, ordered by method and path.
var ListOperations = sync.OnceValue(func() []Operation {
	contract, err := api.LoadContract()
	if err != nil {
		panic(err)
	}
	var operations []Operation
	for path, pathItem := range contract.Paths.Map() {
		for method, declared := range pathItem.Operations() {
			operation := Operation{
				ID:       declared.OperationID,
				Method:   method,
				Path:     path,
				IsPublic: declared.Security != nil && len(*declared.Security) == 0,
				HasBody:  declared.RequestBody != nil,
			}
			for _, parameter := range slices.Concat(pathItem.Parameters, declared.Parameters) {
				operation.Parameters = append(operation.Parameters, parameter.Value)
			}
			if operation.HasBody {
				if content := declared.RequestBody.Value.Content.Get("application/json"); content != nil {
					operation.BodySchema = content.Schema.Value
				}
			}
			operations = append(operations, operation)
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int {
		return cmp.Or(slices.Index(methodOrder, a.Method)-slices.Index(methodOrder, b.Method), cmp.Compare(a.Path, b.Path))
	})
	return operations
})

// GetOperation returns the operation with the given id, and panics if the contract has none.
func GetOperation(id string) Operation {
	index := slices.IndexFunc(ListOperations(), func(operation Operation) bool { return operation.ID == id })
	if index < 0 {
		panic("the contract has no operation " + id)
	}
	return ListOperations()[index]
}
