package track

import (
	"math"
	"math/rand/v2"
)

var testOrigin = Coordinate{Latitude: 38.7223, Longitude: -9.1393}

// fixBuilder generates 1 Hz fixes with 5 m accuracy, rounded to six decimals
// as the app rounds them.
type fixBuilder struct {
	origin    Coordinate
	offsetsMs []int
	positions []vector
}

func newFixBuilder(origin Coordinate) *fixBuilder {
	return &fixBuilder{origin: origin, offsetsMs: []int{0}, positions: []vector{{}}}
}

// appendFix adds a fix elapsedMs after the last one, displaced from it.
func (b *fixBuilder) appendFix(elapsedMs int, displacement vector) *fixBuilder {
	lastIndex := len(b.positions) - 1
	b.offsetsMs = append(b.offsetsMs, b.offsetsMs[lastIndex]+elapsedMs)
	b.positions = append(b.positions, b.positions[lastIndex].subtract(displacement.scale(-1)))
	return b
}

func (b *fixBuilder) move(durationSec int, velocity vector) *fixBuilder {
	for range durationSec {
		b.appendFix(1000, velocity)
	}
	return b
}

func (b *fixBuilder) runNorth(durationSec int, speedKmh float64) *fixBuilder {
	return b.move(durationSec, vector{north: speedKmh / 3.6})
}

func (b *fixBuilder) runEast(durationSec int, speedKmh float64) *fixBuilder {
	return b.move(durationSec, vector{east: speedKmh / 3.6})
}

func (b *fixBuilder) standStill(durationSec int) *fixBuilder {
	return b.move(durationSec, vector{})
}

// runLaps follows lane 1 of a standard 400 m track.
func (b *fixBuilder) runLaps(durationSec int, speedKmh float64) *fixBuilder {
	for second := range durationSec {
		from, to := getLapPosition(float64(second)*speedKmh/3.6), getLapPosition(float64(second+1)*speedKmh/3.6)
		b.appendFix(1000, to.subtract(from))
	}
	return b
}

func getLapPosition(distanceM float64) vector {
	const radiusM = 36.8
	const straightM = 200 - math.Pi*radiusM
	alongM := math.Mod(distanceM, 200)
	position := vector{alongM - straightM/2, -radiusM}
	if alongM > straightM {
		angle := (alongM - straightM) / radiusM
		position = vector{straightM/2 + radiusM*math.Sin(angle), -radiusM * math.Cos(angle)}
	}
	if math.Mod(distanceM, 400) >= 200 {
		return position.scale(-1)
	}
	return position
}

// addNoise adds 3–5 m of noise on each axis, correlated over 30 s.
func (b *fixBuilder) addNoise(seed uint64) *fixBuilder {
	random := rand.New(rand.NewPCG(seed, 0)) //nolint:gosec // A seeded generator makes the test repeatable.
	deviationM := 3 + 2*random.Float64()
	correlation := 0.0
	var noise vector
	for index := range b.positions {
		innovationM := deviationM * math.Sqrt(1-correlation*correlation)
		noise = vector{noise.east*correlation + random.NormFloat64()*innovationM, noise.north*correlation + random.NormFloat64()*innovationM}
		b.positions[index] = b.positions[index].subtract(noise)
		correlation = math.Exp(-1.0 / 30)
	}
	return b
}

// displaceEast moves the fixes from firstIndex to lastIndex, both included.
func (b *fixBuilder) displaceEast(firstIndex, lastIndex int, distanceM float64) *fixBuilder {
	for index := firstIndex; index <= lastIndex; index++ {
		b.positions[index].east += distanceM
	}
	return b
}

func (b *fixBuilder) build() Fixes {
	var fixes Fixes
	for index, position := range b.positions {
		latitude := b.origin.Latitude + position.north/metersPerDegree
		longitude := wrapLongitude(b.origin.Longitude + position.east/metersPerDegree/math.Cos(b.origin.Latitude*radiansPerDegree))
		fixes.OffsetMs = append(fixes.OffsetMs, b.offsetsMs[index])
		fixes.Latitude = append(fixes.Latitude, math.Round(latitude*1e6)/1e6)
		fixes.Longitude = append(fixes.Longitude, math.Round(longitude*1e6)/1e6)
		fixes.AccuracyM = append(fixes.AccuracyM, 5)
	}
	return fixes
}

func (b *fixBuilder) analyze(excluded ...Interval) *Track {
	return Analyze(b.build(), excluded)
}

func startTrack() *fixBuilder {
	return newFixBuilder(testOrigin)
}
