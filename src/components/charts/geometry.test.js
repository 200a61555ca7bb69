import {
  findNearestIndex,
  positionBars,
  positionLinePoints,
  scaleBarValues,
  scaleLineValues,
} from './geometry';

const buildPoints = (...dates) => dates.map(date => ({ date, value: 1 }));

test('a line spans the plot between its lowest and highest values', () => {
  expect(scaleLineValues([10, 12, 14], 1)).toEqual([12, 45, 78]);
});

test('a flat line is centred', () => {
  expect(scaleLineValues([141, 141], 10)).toEqual([45, 45]);
});

test('bars are scaled from zero, and an empty week keeps a stub', () => {
  expect(scaleBarValues([0, 5, 10], 10)).toEqual([4, 50, 100]);
});

test('points are placed in proportion to their dates', () => {
  const points = buildPoints('2027-01-01', '2027-01-02', '2027-01-05');

  expect(positionLinePoints(points, 120, 10)).toEqual([10, 35, 110]);
});

test('points of one date are spread evenly', () => {
  expect(positionLinePoints(buildPoints('2027-01-01', '2027-01-01'), 120, 10)).toEqual([10, 110]);
});

test('bars and their gaps fill the width', () => {
  expect(positionBars(4, 400)).toEqual({
    barWidth: 85,
    gap: 20,
    centers: [42.5, 147.5, 252.5, 357.5],
  });
});

test('a touch selects the nearest position, also outside the plot', () => {
  expect([-20, 40, 500].map(x => findNearestIndex([10, 50, 90], x))).toEqual([0, 1, 2]);
});
