// Package httpapi serves the contract: it admits requests, calls the feature services and encodes
// their results.
package httpapi

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"stridehold/server/api"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/httpapi/generated"
	"stridehold/server/internal/ratelimit"
)

const (
	handlerTimeout = 30 * time.Second
	// minCompressedBytes is about one TCP segment; smaller responses gain nothing from gzip.
	minCompressedBytes = 1400
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// RouterOptions are the router's dependencies besides the handlers.
type RouterOptions struct {
	DB      *gorm.DB
	Log     *slog.Logger
	Metrics prometheus.Registerer
	Limiter *ratelimit.Limiter
	// TrustedProxies lists the CIDRs whose X-Forwarded-For header is believed.
	TrustedProxies []string
	SupportEmail   string
}

// NewRouter serves every operation of the contract through handlers. Routes that are added to the
// result later are logged and measured, but not authenticated or validated.
func NewRouter(handlers *Handlers, options RouterOptions) (*gin.Engine, error) {
	contract, err := api.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("load contract: %w", err)
	}

	router := gin.New()
	router.ContextWithFallback = true
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(options.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	router.Use(dropTruncatedResponses, observeRequests(options.Log, options.Metrics), recoverPanics(), setDefaultHeaders)
	router.NoRoute(func(c *gin.Context) { AbortWithError(c, apierror.NotFound("route")) })

	admission := admission{operations: indexOperations(contract), accounts: handlers.Account, limiter: options.Limiter}
	contractRoutes := router.Group("", admission.handleRequest, gzip.Gzip(gzip.BestSpeed, gzip.WithMinLength(minCompressedBytes)))
	abortWithDecodingError := func(c *gin.Context, err error) { AbortWithError(c, toDecodingError(err)) }
	strictHandler := generated.NewStrictHandlerWithOptions(handlers,
		[]generated.StrictMiddlewareFunc{detachContext},
		generated.StrictGinServerOptions{
			RequestErrorHandlerFunc:  abortWithDecodingError,
			HandlerErrorFunc:         AbortWithError,
			ResponseErrorHandlerFunc: AbortWithError,
		})
	generated.RegisterHandlersWithOptions(contractRoutes, strictHandler, generated.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { abortWithDecodingError(c, err) },
	})
	registerHealthRoutes(router, options.DB)
	pages{accounts: handlers.Account, limiter: options.Limiter, supportEmail: options.SupportEmail}.registerRoutes(router)
	return router, nil
}

// detachContext gives the handler a context that is safe to pass to services. Gin reuses the
// original for another request while database/sql may still be reading it.
func detachContext(next generated.StrictHandlerFunc, _ string) generated.StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), handlerTimeout)
		defer cancel()
		detached := c.Copy()
		detached.Request = c.Request.WithContext(ctx)
		return next(detached, request)
	}
}

func setDefaultHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("X-Content-Type-Options", "nosniff")
}
