package httpapi

import (
	"bytes"
	"context"

	"github.com/google/uuid"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/httpapi/generated"
)

// UploadPhoto implements PUT /me/photo.
func (h *Handlers) UploadPhoto(ctx context.Context, request generated.UploadPhotoRequestObject) (generated.UploadPhotoResponseObject, error) {
	part, err := request.Body.NextPart()
	if err != nil || part.FormName() != "photo" {
		return nil, apierror.InvalidField("photo", "required")
	}
	profile, err := h.Account.ReplacePhoto(ctx, getUserID(ctx), part)
	if err != nil {
		return nil, err
	}
	return generated.UploadPhoto200JSONResponse(toMe(profile)), nil
}

// DeletePhoto implements DELETE /me/photo.
func (h *Handlers) DeletePhoto(ctx context.Context, _ generated.DeletePhotoRequestObject) (generated.DeletePhotoResponseObject, error) {
	profile, err := h.Account.DeletePhoto(ctx, getUserID(ctx))
	if err != nil {
		return nil, err
	}
	return generated.DeletePhoto200JSONResponse(toMe(profile)), nil
}

// GetPhoto implements GET /photos/{photoId}.
func (h *Handlers) GetPhoto(ctx context.Context, request generated.GetPhotoRequestObject) (generated.GetPhotoResponseObject, error) {
	photo, err := h.Account.GetPhoto(ctx, request.PhotoID)
	if err != nil {
		return nil, err
	}
	return generated.GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(photo),
		ContentLength: int64(len(photo)),
		Headers:       generated.GetPhoto200ResponseHeaders{CacheControl: "private, max-age=31536000, immutable"},
	}, nil
}

func toPhotoPath(photoID *uuid.UUID) *string {
	return mapOptional(photoID, func(id uuid.UUID) string { return "/photos/" + id.String() })
}
