package httpapi

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"

	"stridehold/server/internal/account"
	"stridehold/server/internal/ratelimit"
)

const pageSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"

//go:embed pages/*.gohtml
var pageFiles embed.FS

var pageTemplates = template.Must(template.ParseFS(pageFiles, "pages/*.gohtml"))

// pages serves the web pages that the app stores require.
type pages struct {
	accounts     *account.Service
	limiter      *ratelimit.Limiter
	supportEmail string
}

type pageData struct {
	SupportEmail string
	Email        string
	ErrorCode    string
}

func (p pages) registerRoutes(router *gin.Engine) {
	router.SetHTMLTemplate(pageTemplates)
	for _, name := range []string{"privacy", "terms", "delete-account"} {
		router.GET("/"+name, func(c *gin.Context) { p.renderPage(c, http.StatusOK, name, pageData{}) })
	}
	router.POST("/delete-account", p.handleDeletionForm)
}

func (p pages) handleDeletionForm(c *gin.Context) {
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, defaultMaxBodyBytes)
	ctx := c.Request.Context()
	err := p.limiter.Check(ctx, publicWritesByAddress, getClientNetwork(c))
	if err == nil {
		err = p.accounts.DeleteAccountByCredentials(ctx, c.PostForm("email"), c.PostForm("password"))
	}
	if err != nil {
		refusal := recordError(c, err)
		p.renderPage(c, refusal.Status, "delete-account", pageData{Email: c.PostForm("email"), ErrorCode: refusal.Code})
		return
	}
	p.renderPage(c, http.StatusOK, "account-deleted", pageData{})
}

func (p pages) renderPage(c *gin.Context, status int, name string, data pageData) {
	data.SupportEmail = p.supportEmail
	c.Header("Content-Security-Policy", pageSecurityPolicy)
	c.HTML(status, name+".gohtml", data)
}
