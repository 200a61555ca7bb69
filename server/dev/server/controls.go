package main

import (
	"cmp"
	"context"
	"errors"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"stridehold/server/internal/account"
	"stridehold/server/internal/account/accounttest"
	"stridehold/server/internal/apierror"
	"stridehold/server/internal/application"
	"stridehold/server/internal/database"
	"stridehold/server/internal/httpapi"
)

// controls are the routes under /dev, which server/README.md documents.
type controls struct {
	app   *application.Application
	clock *adjustableClock
}

func (c controls) registerRoutes(routes gin.IRoutes) {
	routes.GET("/clock", handleControl(c.getClock))
	routes.POST("/clock/advance", handleControl(c.advanceClock))
	routes.POST("/clock/reset", handleControl(c.resetClock))
	routes.POST("/jobs/run", handleControl(c.runJobs))
	routes.POST("/runners", handleControl(c.createRunner))
	routes.POST("/invasions", c.invadeCaller)
}

// handleControl decodes an optional JSON body, calls control and encodes its result.
func handleControl[Request, Response any](control func(context.Context, Request) (Response, error)) gin.HandlerFunc {
	return func(c *gin.Context) {
		var request Request
		if err := c.ShouldBindJSON(&request); err != nil && !errors.Is(err, io.EOF) {
			httpapi.AbortWithError(c, apierror.New(http.StatusBadRequest, "malformed_request", err.Error()))
			return
		}
		response, err := control(c.Request.Context(), request)
		if err != nil {
			httpapi.AbortWithError(c, err)
			return
		}
		c.JSON(http.StatusOK, response)
	}
}

type clockState struct {
	Now      time.Time `json:"now"`
	OffsetMs int64     `json:"offsetMs"`
}

type clockAdvance struct {
	DurationMs int64 `json:"durationMs" binding:"required,min=1,max=315360000000"`
}

func (c controls) getClock(context.Context, struct{}) (clockState, error) {
	return clockState{Now: c.clock.Now(), OffsetMs: c.clock.getOffset().Milliseconds()}, nil
}

func (c controls) advanceClock(ctx context.Context, request clockAdvance) (clockState, error) {
	c.clock.advance(time.Duration(request.DurationMs) * time.Millisecond)
	return c.getClock(ctx, struct{}{})
}

func (c controls) resetClock(ctx context.Context, request struct{}) (clockState, error) {
	c.clock.reset()
	return c.getClock(ctx, request)
}

func (c controls) runJobs(ctx context.Context, request struct{}) (struct{}, error) {
	return request, c.app.Jobs.RunAll(ctx)
}

type runnerRequest struct {
	Email       string `json:"email"`
	DisplayName string `json:"displayName"`
	// IsOnboarded defaults to true.
	IsOnboarded *bool `json:"isOnboarded"`
	IsPremium   bool  `json:"isPremium"`
}

type createdRunner struct {
	UserID       string `json:"userId"`
	Email        string `json:"email"`
	Password     string `json:"password"`
	DisplayName  string `json:"displayName,omitempty"`
	AccessToken  string `json:"accessToken"`
	RefreshToken string `json:"refreshToken"`
}

func (c controls) createRunner(ctx context.Context, request runnerRequest) (createdRunner, error) {
	db := c.app.DB.WithContext(ctx)
	user, err := accounttest.CreateUser(db, c.clock.Now(), request.apply)
	if database.IsUniqueViolation(err) {
		return createdRunner{}, apierror.Conflict("runner_exists", "another runner has this email or displayName")
	}
	if err != nil {
		return createdRunner{}, err
	}
	tokens, err := c.app.Account.OpenSession(db, user.ID)
	return createdRunner{
		UserID:       user.ID.String(),
		Email:        user.Email,
		Password:     accounttest.Password,
		DisplayName:  user.DisplayName,
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
	}, err
}

func (r runnerRequest) apply(user *account.User) {
	user.Email = cmp.Or(strings.ToLower(r.Email), user.Email)
	user.DisplayName = cmp.Or(r.DisplayName, user.DisplayName)
	if r.IsOnboarded != nil && !*r.IsOnboarded {
		accounttest.WithoutOnboarding()(user)
	}
	if r.IsPremium {
		accounttest.WithPremium()(user)
	}
}
