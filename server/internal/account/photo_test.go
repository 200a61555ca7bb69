package account_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"mime/multipart"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"stridehold/server/internal/apitest"
	"stridehold/server/internal/httpapi/generated"
)

// exifSegment is an APP1 segment with orientation 6 (rotate 90° clockwise) and trailing metadata.
const exifSegment = "\xff\xe1\x00\x2eExif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01" +
	"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00GPS 38.7 9.1"

// buildJPEG returns a 96 × 64 image that is white on the left and black on the right.
func buildJPEG(t *testing.T) []byte {
	picture := image.NewGray(image.Rect(0, 0, 96, 64))
	draw.Draw(picture, image.Rect(0, 0, 48, 64), image.White, image.Point{}, draw.Src)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, picture, nil))
	return encoded.Bytes()
}

func uploadPhoto(t *testing.T, runner *apitest.Runner, photo []byte) *apitest.Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(photo)
	require.NoError(t, err)
	require.NoError(t, form.Close())
	return runner.SendBytes(http.MethodPut, "/me/photo", http.Header{"Content-Type": {form.FormDataContentType()}}, body.Bytes())
}

func storeRotatedPhoto(t *testing.T) []byte {
	server := apitest.NewServer(t)
	withExif := slices.Insert(buildJPEG(t), 2, []byte(exifSegment)...)
	me := apitest.Decode[generated.Me](uploadPhoto(t, server.CreateRunner(), withExif))
	return server.NewClient("").Get(*me.PhotoPath).RequireStatus(http.StatusOK).Body
}

func TestPhotoLosesItsMetadata(t *testing.T) {
	assert.NotContains(t, string(storeRotatedPhoto(t)), "GPS 38.7")
}

func TestPhotoIsStoredUprightAndSquare(t *testing.T) {
	stored, err := jpeg.Decode(bytes.NewReader(storeRotatedPhoto(t)))

	require.NoError(t, err)
	assert.Equal(t, image.Rect(0, 0, 512, 512), stored.Bounds())
	assert.InDelta(t, 255, color.GrayModel.Convert(stored.At(500, 10)).(color.Gray).Y, 8, "the left side becomes the top")
}

func TestPhotoMustBeAnImage(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	uploadPhoto(t, runner, []byte("<svg></svg>")).RequireFieldError("photo", "unsupported_format")
}

func TestPhotoOver10MBIsRefused(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()

	uploadPhoto(t, runner, make([]byte, 10<<20+1)).RequireFieldError("photo", "too_large")
}

func TestPhotoOver50MegapixelsIsRefusedBeforeDecoding(t *testing.T) {
	photo := buildJPEG(t)
	dimensionsOffset := bytes.Index(photo, []byte("\xff\xc0")) + 5
	binary.BigEndian.PutUint16(photo[dimensionsOffset:], 7072)
	binary.BigEndian.PutUint16(photo[dimensionsOffset+2:], 7072)

	uploadPhoto(t, apitest.NewServer(t).CreateRunner(), photo).RequireFieldError("photo", "too_large")
}

func TestDeletedPhotoIsNoLongerServed(t *testing.T) {
	runner := apitest.NewServer(t).CreateRunner()
	photoPath := *apitest.Decode[generated.Me](uploadPhoto(t, runner, buildJPEG(t))).PhotoPath

	assert.Nil(t, apitest.Decode[generated.Me](runner.Delete("/me/photo")).PhotoPath)

	runner.Get(photoPath).RequireError(http.StatusNotFound, "not_found")
}
