package httpapi

import (
	"cmp"
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
)

const maxReportedFields = 20

var reasonsBySchemaKeyword = map[string]string{
	"required":         "required",
	"enum":             "not_allowed",
	"minLength":        "too_short",
	"maxLength":        "too_long",
	"minimum":          "too_small",
	"exclusiveMinimum": "too_small",
	"maximum":          "too_large",
	"exclusiveMaximum": "too_large",
	"minItems":         "too_few",
	"maxItems":         "too_many",
	"uniqueItems":      "duplicate",
}

// refuseNilUUID keeps the nil UUID from GORM, which takes a zero key for an unsaved row.
var refuseNilUUID = openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(func(text string) error {
	if id, err := uuid.Parse(text); err != nil || id == uuid.Nil {
		return errors.New("not a UUID, or the nil UUID")
	}
	return nil
}))

// validateRequest checks the parameters and the body against the contract. The validator's own
// messages quote rejected values, passwords included, so they are never returned or logged.
func validateRequest(c *gin.Context, operation *operation) error {
	pathParameters := make(map[string]string, len(c.Params))
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParameters,
		Route:      operation.route,
		Options: &openapi3filter.Options{
			MultiError:              true,
			KeepValidatedValue:      true,
			ExcludeRequestBody:      operation.isBodyExcluded,
			SchemaValidationOptions: []openapi3.SchemaValidationOption{refuseNilUUID},
		},
	})
	if err == nil {
		return nil
	}
	fields := map[string]string{}
	collectFieldReasons(err, "", fields)
	if len(fields) == 0 {
		return toDecodingError(err)
	}
	return apierror.InvalidFields(fields)
}

func collectFieldReasons(err error, parameterName string, fields map[string]string) {
	if len(fields) >= maxReportedFields {
		return
	}
	switch cause := err.(type) { //nolint:errorlint // Each level of the error tree is visited in turn.
	case openapi3.MultiError:
		for _, nested := range cause {
			collectFieldReasons(nested, parameterName, fields)
		}
	case *openapi3filter.RequestError:
		if cause.Parameter != nil {
			parameterName = cause.Parameter.Name
		}
		collectFieldReasons(cause.Err, parameterName, fields)
	case *openapi3.SchemaError:
		field := cmp.Or(parameterName, strings.Join(cause.JSONPointer(), "."), "body")
		fields[field] = cmp.Or(reasonsBySchemaKeyword[cause.SchemaField], "invalid")
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			fields[cmp.Or(parameterName, "body")] = "required"
		} else if parameterName != "" {
			fields[parameterName] = "invalid"
		}
	}
}
