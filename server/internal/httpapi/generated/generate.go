// Package generated holds the models and the strict Gin interface of api/openapi.yaml.
package generated

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../api/openapi.yaml
