package httpapi

import (
	"compress/gzip"
	"context"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"stridehold/server/internal/account"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/ratelimit"
)

const (
	principalKey     = "principal"
	ipv6SubnetLength = 64
)

// Many users can share one network address, so address limits are higher than account limits.
var (
	publicWritesByAddress = ratelimit.Rule{Name: "public_writes_by_address", Limit: 120, Window: time.Minute}
	writesByAccount       = ratelimit.Rule{Name: "writes_by_account", Limit: 240, Window: time.Minute}
	searchesByAccount     = ratelimit.Rule{Name: "searches_by_account", Limit: 120, Window: time.Minute}
	requestsByAddress     = ratelimit.Rule{Name: "writes_and_searches_by_address", Limit: 2400, Window: time.Minute}
)

// admission decides whether a request to a contract operation reaches its handler.
type admission struct {
	operations map[string]*operation
	accounts   *account.Service
	limiter    *ratelimit.Limiter
}

func (a admission) handleRequest(c *gin.Context) {
	if err := a.admitRequest(c, a.operations[c.Request.Method+" "+c.FullPath()]); err != nil {
		AbortWithError(c, err)
	}
}

// admitRequest reads the body last, so that only an authenticated caller within its limits can
// make the server decode a large one.
func (a admission) admitRequest(c *gin.Context, operation *operation) error {
	if !operation.isPublic {
		principal, err := a.accounts.Authenticate(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Set(principalKey, principal)
	}
	if err := a.checkRateLimits(c, operation); err != nil {
		return err
	}
	if err := limitBody(c, operation.maxBodyBytes); err != nil {
		return err
	}
	return validateRequest(c, operation)
}

func (a admission) checkRateLimits(c *gin.Context, operation *operation) error {
	if !operation.isWrite && !operation.isSearch {
		return nil
	}
	ctx := c.Request.Context()
	if operation.isPublic {
		return a.limiter.Check(ctx, publicWritesByAddress, getClientNetwork(c))
	}
	accountRule := writesByAccount
	if operation.isSearch {
		accountRule = searchesByAccount
	}
	if err := a.limiter.Check(ctx, accountRule, getUserID(c).String()); err != nil {
		return err
	}
	return a.limiter.Check(ctx, requestsByAddress, getClientNetwork(c))
}

// getClientNetwork returns the client's IPv4 address or its IPv6 subnet, within which one host can
// choose any address.
func getClientNetwork(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, ipv6SubnetLength).Masked().String()
}

// limitBody bounds the body at maxBytes, both as sent and after decompression.
func limitBody(c *gin.Context, maxBytes int64) error {
	request := c.Request
	if request.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	request.Body = http.MaxBytesReader(c.Writer, request.Body, maxBytes)

	switch request.Header.Get("Content-Encoding") {
	case "", "identity":
		return nil
	case "gzip":
		decompressed, err := gzip.NewReader(request.Body)
		if err != nil {
			return apierror.New(http.StatusBadRequest, "malformed_request", "the body is not in gzip format")
		}
		request.Body = http.MaxBytesReader(c.Writer, decompressed, maxBytes)
		return nil
	default:
		return apierror.New(http.StatusUnsupportedMediaType, "unsupported_encoding", "Content-Encoding must be gzip or absent")
	}
}

func getBearerToken(c *gin.Context) string {
	return strings.TrimPrefix(c.GetHeader("Authorization"), "Bearer ")
}

// getPrincipal returns the caller of an operation that requires a token.
func getPrincipal(ctx context.Context) account.Principal {
	return ctx.Value(principalKey).(account.Principal)
}

func getUserID(ctx context.Context) uuid.UUID {
	return getPrincipal(ctx).UserID
}
