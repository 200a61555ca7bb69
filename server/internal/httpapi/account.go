package httpapi

import (
	"context"
	"io"
	"net/http"

	"stridehold/server/internal/httpapi/generated"
)

// DeleteAccount implements POST /me/deletion.
func (h *Handlers) DeleteAccount(ctx context.Context, request generated.DeleteAccountRequestObject) (generated.DeleteAccountResponseObject, error) {
	return generated.DeleteAccount204Response{}, h.Account.DeleteAccount(ctx, getUserID(ctx), request.Body.Password)
}

// ExportAccount implements GET /me/export.
func (h *Handlers) ExportAccount(ctx context.Context, _ generated.ExportAccountRequestObject) (generated.ExportAccountResponseObject, error) {
	userID := getUserID(ctx)
	// ctx ends when this handler returns, which is before the stream is written.
	streamCtx := context.WithoutCancel(ctx)
	return exportStream(func(output io.Writer) error { return h.Account.WriteExport(streamCtx, userID, output) }), nil
}

// exportStream writes the export as it is read: years of GPS tracks do not belong in memory.
type exportStream func(output io.Writer) error

func (write exportStream) VisitExportAccountResponse(response http.ResponseWriter) error {
	response.Header().Set("Content-Type", "application/json")
	return write(response)
}
