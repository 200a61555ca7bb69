package scenario

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"net/url"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// Values gives parameters and body properties their values, by name or, with precedence, by
// "operationId.name". A nil value leaves the field out. Other fields get the smallest value that
// their schema allows, and a new id for a UUID.
type Values map[string]any

// NewID, as a value, stands for a different UUID in each request.
var NewID = newID{}

type newID struct{}

// Example is a request before encoding.
type Example struct {
	Operation  Operation
	Parameters map[string]any
	Body       any
}

// Request is an encoded request.
type Request struct {
	Method string
	Path   string
	Header http.Header
	Body   []byte
}

type exampleBuilder struct {
	operationID string
	values      Values
	now         time.Time
}

// BuildExample returns a request with every required parameter and every body property.
func BuildExample(operation Operation, values Values, now time.Time) Example {
	builder := exampleBuilder{operationID: operation.ID, values: values, now: now}
	example := Example{Operation: operation, Parameters: map[string]any{}}
	for _, parameter := range operation.Parameters {
		if parameter.Required {
			example.Parameters[parameter.Name] = builder.buildField(parameter.Name, parameter.Schema.Value)
		}
	}
	if operation.BodySchema != nil {
		example.Body = builder.buildObject(operation.BodySchema)
	}
	return example
}

func (b exampleBuilder) buildField(name string, schema *openapi3.Schema) any {
	for _, key := range []string{b.operationID + "." + name, name} {
		if value, isGiven := b.values[key]; isGiven {
			if _, isNewID := value.(newID); isNewID {
				return uuid.NewString()
			}
			return value
		}
	}
	return b.buildValue(schema)
}

func (b exampleBuilder) buildObject(schema *openapi3.Schema) map[string]any {
	object := map[string]any{}
	for name, property := range schema.Properties {
		if value := b.buildField(name, property.Value); value != nil {
			object[name] = value
		}
	}
	return object
}

func (b exampleBuilder) buildValue(schema *openapi3.Schema) any {
	switch {
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeObject):
		return b.buildObject(schema)
	case schema.Type.Is(openapi3.TypeArray):
		return []any{b.buildValue(schema.Items.Value)}
	case schema.Type.Is(openapi3.TypeBoolean):
		return false
	case schema.Min != nil:
		return *schema.Min
	case !schema.Type.Is(openapi3.TypeString):
		return 0
	case schema.Format == "uuid":
		return uuid.NewString()
	case schema.Format == "date":
		return b.now.Format(time.DateOnly)
	case schema.Format == "date-time":
		return b.now.Format(time.RFC3339)
	default:
		return "example text"
	}
}

// Encode returns the example as it is sent.
func (e Example) Encode() (Request, error) {
	request := Request{Method: e.Operation.Method, Path: e.Operation.Path, Header: http.Header{}}
	query := url.Values{}
	for _, parameter := range e.Operation.Parameters {
		value, isGiven := e.Parameters[parameter.Name]
		if isGiven && parameter.In == openapi3.ParameterInPath {
			request.Path = strings.Replace(request.Path, "{"+parameter.Name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if isGiven {
			query.Set(parameter.Name, fmt.Sprint(value))
		}
	}
	if len(query) > 0 {
		request.Path += "?" + query.Encode()
	}

	var err error
	if e.Operation.BodySchema != nil {
		request.Header.Set("Content-Type", "application/json")
		request.Body, err = json.Marshal(e.Body)
	} else if e.Operation.HasBody {
		request.Header.Set("Content-Type", "multipart/form-data; boundary=example-boundary")
		request.Body, err = encodePhotoForm()
	}
	return request, err
}

// encodePhotoForm returns the body of the contract's only operation that does not take JSON.
func encodePhotoForm() ([]byte, error) {
	form := bytes.NewBufferString("--example-boundary\r\nContent-Disposition: form-data; name=\"photo\"\r\n\r\n")
	err := png.Encode(form, image.NewGray(image.Rect(0, 0, 8, 8)))
	form.WriteString("\r\n--example-boundary--\r\n")
	return form.Bytes(), err
}
