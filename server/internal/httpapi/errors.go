package httpapi

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi/generated"
)

// statusClientClosedRequest keeps requests that the client abandoned out of the 5xx count.
const statusClientClosedRequest = 499

const isTruncatedKey = "isTruncated"

// dropTruncatedResponses closes the connection after an error in the middle of a body. Ending the
// response normally would hand the client a 200 with part of the data.
func dropTruncatedResponses(c *gin.Context) {
	c.Next()
	if c.GetBool(isTruncatedKey) {
		panic(http.ErrAbortHandler)
	}
}

// AbortWithError answers with err in the API's error shape. An unexpected error is logged and
// answered with a 5xx that reveals nothing about it.
func AbortWithError(c *gin.Context, err error) {
	apiError := recordError(c, err)
	if c.Writer.Written() {
		c.Set(isTruncatedKey, true)
		c.Abort()
		return
	}
	if apiError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	body := generated.Error{Code: apiError.Code, Message: apiError.Message}
	if len(apiError.Fields) > 0 {
		body.Fields = &apiError.Fields
	}
	c.AbortWithStatusJSON(apiError.Status, body)
}

// recordError returns what the client is told about err, and keeps an unexpected err for the log.
func recordError(c *gin.Context, err error) *apierror.Error {
	apiError := toAPIError(err)
	if _, isExpected := errors.AsType[*apierror.Error](err); !isExpected && apiError.Status >= http.StatusInternalServerError {
		_ = c.Error(err)
	}
	return apiError
}

func toAPIError(err error) *apierror.Error {
	if apiError, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return apiError
	}
	if sizeError, isSizeError := errors.AsType[*http.MaxBytesError](err); isSizeError {
		message := fmt.Sprintf("the request body exceeds %d bytes", sizeError.Limit)
		return apierror.New(http.StatusRequestEntityTooLarge, "body_too_large", message)
	}
	switch {
	case database.IsInvalidText(err):
		return apierror.New(http.StatusBadRequest, "invalid_text", "text must be valid UTF-8 without NUL characters")
	case errors.Is(err, context.Canceled):
		return apierror.New(statusClientClosedRequest, "request_canceled", "the client closed the request")
	case errors.Is(err, context.DeadlineExceeded), database.IsTransient(err):
		return apierror.New(http.StatusServiceUnavailable, "unavailable", "the server cannot complete the request now")
	default:
		return apierror.New(http.StatusInternalServerError, "internal_error", "the server failed to complete the request")
	}
}

// toDecodingError describes a request that could not be decoded. It never includes err's text,
// which may quote the rejected value.
func toDecodingError(err error) error {
	if sizeError, isSizeError := errors.AsType[*http.MaxBytesError](err); isSizeError {
		return sizeError
	}
	if typeError, isTypeError := errors.AsType[*json.UnmarshalTypeError](err); isTypeError && typeError.Field != "" {
		return apierror.InvalidField(typeError.Field, "invalid")
	}
	return apierror.New(http.StatusBadRequest, "malformed_request",
		"a parameter or the body is not in the syntax, format or content type that the operation declares")
}
