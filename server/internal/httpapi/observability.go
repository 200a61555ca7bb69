package httpapi

import (
	"fmt"
	"log/slog"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

const requestIDHeader = "X-Request-Id"

// observeRequests gives each request an id, a log record and a duration sample. Both name the
// route's pattern: paths, queries and client addresses can hold personal data.
func observeRequests(log *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 11),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Header(requestIDHeader, requestID)

		c.Next()

		duration := time.Since(startedAt)
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(c.Writer.Status())).Observe(duration.Seconds())

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("request_id", requestID),
			slog.String("route", route),
			slog.Int("status", c.Writer.Status()),
			slog.Float64("duration_ms", float64(duration.Microseconds())/1000),
		}
		if failure := c.Errors.Last(); failure != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", failure.Error()))
		}
		log.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

// recoverPanics replaces Gin's recovery, which logs the request's URL and headers.
func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, panicValue any) {
		AbortWithError(c, fmt.Errorf("panic: %v\n%s", panicValue, debug.Stack()))
	})
}
