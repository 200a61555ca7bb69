import { fitCamera, getBounds, isInBounds, projectCoordinate, unprojectOffset } from './projection';

const FRAME = { width: 400, height: 800, top: 0, bottom: 0 };
const EQUATOR = { latitude: 0, longitude: 0 };

test('90 degrees of longitude are a quarter of the 256-point world', () => {
  const { x } = projectCoordinate({ latitude: 0, longitude: 90 }, { center: EQUATOR, zoom: 0 });
  expect(x).toBe(64);
});

test('unprojecting reverses projecting', () => {
  const camera = { center: { latitude: 38.7, longitude: -9.1 }, zoom: 14 };
  const { x, y } = projectCoordinate(unprojectOffset({ x: 120, y: -75 }, camera), camera);
  expect(x).toBeCloseTo(120);
  expect(y).toBeCloseTo(-75);
});

test('a fitted camera puts the widest extent between the margins', () => {
  // 45/128 degrees are 256 points at zoom 10.
  const coordinates = [EQUATOR, { latitude: 0, longitude: 45 / 128 }];
  expect(fitCamera(coordinates, FRAME, { margin: 72, maxZoom: 18 }).zoom).toBeCloseTo(10);
});

test('a single coordinate is shown at the maximum zoom', () => {
  expect(fitCamera([EQUATOR], FRAME, { margin: 40, maxZoom: 15 }).zoom).toBe(15);
});

describe('across the antimeridian', () => {
  const west = { latitude: -16.8, longitude: 179.99 };
  const east = { latitude: -16.8, longitude: -179.99 };
  const camera = fitCamera([west, east], FRAME, { margin: 40, maxZoom: 18 });

  test('the camera is centred between the two sides', () => {
    expect(Math.abs(camera.center.longitude)).toBeCloseTo(180);
  });

  test('the bounds contain both sides and not the far side of the globe', () => {
    const bounds = getBounds(camera, FRAME);
    const coordinates = [west, east, { latitude: -16.8, longitude: 0 }];
    expect(coordinates.map(point => isInBounds(point, bounds))).toEqual([true, true, false]);
  });
});
