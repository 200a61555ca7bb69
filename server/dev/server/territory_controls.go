package main

import (
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"stridehold/server/dev/demo"
	"stridehold/server/internal/httpapi"
)

type invasionResult struct {
	RetakenCellCount int `json:"retakenCellCount"`
}

// invadeCaller makes a demo rival run through cells of the user whose access token the request carries.
func (c controls) invadeCaller(request *gin.Context) {
	ctx := request.Request.Context()
	victim, err := c.app.Account.Authenticate(ctx, strings.TrimPrefix(request.GetHeader("Authorization"), "Bearer "))
	if err != nil {
		httpapi.AbortWithError(request, err)
		return
	}
	invasion, err := demo.Invade(ctx, c.app, victim.UserID)
	if err != nil {
		httpapi.AbortWithError(request, err)
		return
	}
	request.JSON(http.StatusOK, invasionResult{RetakenCellCount: invasion.CellCounts.Retaken})
}
