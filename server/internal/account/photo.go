package account

import (
	"bytes"
	"context"
	"database/sql"
	"errors"
	"image"
	"image/color"
	"image/jpeg"
	"io"
	"time"

	"github.com/disintegration/imaging"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"stridehold/server/internal/apierror"
	"stridehold/server/internal/ratelimit"
)

const (
	maxPhotoBytes  = 10 << 20
	maxPhotoPixels = 50_000_000
	photoSidePx    = 512
	photoQuality   = 85
)

var photoUploadsByUser = ratelimit.Rule{Name: "photo_uploads_by_account", Limit: 20, Window: time.Hour}

// ReplacePhoto stores upload as a square JPEG without metadata, under a new photo id.
func (s *Service) ReplacePhoto(ctx context.Context, userID uuid.UUID, upload io.Reader) (Profile, error) {
	if err := s.limiter.Check(ctx, photoUploadsByUser, userID.String()); err != nil {
		return Profile{}, err
	}
	original, err := io.ReadAll(io.LimitReader(upload, maxPhotoBytes+1))
	if err != nil {
		return Profile{}, apierror.InvalidField("photo", "invalid")
	}
	if err := s.photoSemaphore.Acquire(ctx, 1); err != nil {
		return Profile{}, err
	}
	encoded, err := encodePhoto(original)
	s.photoSemaphore.Release(1)
	if err != nil {
		return Profile{}, err
	}
	return s.changeUser(ctx, userID, func(tx *gorm.DB, user *User, _ time.Time) error {
		user.PhotoID = new(uuid.New())
		return tx.Exec("INSERT INTO photos (user_id, jpeg) VALUES ($1, $2) ON CONFLICT (user_id) DO UPDATE SET jpeg = $2", userID, encoded).Error
	})
}

// DeletePhoto removes the user's photo, if there is one.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) (Profile, error) {
	return s.changeUser(ctx, userID, func(tx *gorm.DB, user *User, _ time.Time) error {
		user.PhotoID = nil
		return tx.Exec("DELETE FROM photos WHERE user_id = ?", userID).Error
	})
}

// GetPhoto returns the JPEG with the given id.
func (s *Service) GetPhoto(ctx context.Context, photoID uuid.UUID) ([]byte, error) {
	var photo []byte
	err := s.db.WithContext(ctx).
		Raw("SELECT jpeg FROM photos JOIN users ON users.id = photos.user_id WHERE users.photo_id = ?", photoID).
		Row().Scan(&photo)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apierror.NotFound("photo")
	}
	return photo, err
}

func encodePhoto(original []byte) ([]byte, error) {
	if len(original) > maxPhotoBytes {
		return nil, apierror.InvalidField("photo", "too_large")
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(original))
	if err != nil || (format != "jpeg" && format != "png") {
		return nil, apierror.InvalidField("photo", "unsupported_format")
	}
	if int64(header.Width)*int64(header.Height) > maxPhotoPixels {
		return nil, apierror.InvalidField("photo", "too_large")
	}
	decoded, err := imaging.Decode(bytes.NewReader(original), imaging.AutoOrientation(true))
	if err != nil {
		return nil, apierror.InvalidField("photo", "unsupported_format")
	}

	// Cropping first keeps a long, thin image from being scaled up along its whole length.
	sidePx := min(header.Width, header.Height)
	square := imaging.Resize(imaging.CropCenter(decoded, sidePx, sidePx), photoSidePx, photoSidePx, imaging.CatmullRom)
	opaque := imaging.OverlayCenter(imaging.New(photoSidePx, photoSidePx, color.White), square, 1)
	var encoded bytes.Buffer
	err = jpeg.Encode(&encoded, opaque, &jpeg.Options{Quality: photoQuality})
	return encoded.Bytes(), err
}
