import { CHAIR_BACK_HEIGHT } from './figureLayout';

const ARROW_HEAD_LENGTH = 8;
const ARROW_HEAD_ANGLE = 0.6;
const WEIGHT_PLATE_RADIUS = 5;
// Keeps the top edge of a surface's stroke at the height that the editor gave.
const SURFACE_INSET = 2;

/**
 * @typedef {object} Stroke
 * @property {number[][]} points
 * @property {number} width
 * @property {'furniture' | 'mat' | 'equipment' | 'motion'} material
 * @property {boolean} [isFilled]
 */

function getAngle([fromX, fromY], [toX, toY]) {
  return Math.atan2(toY - fromY, toX - fromX);
}

function movePoint([x, y], angle, distance) {
  return [x + distance * Math.cos(angle), y + distance * Math.sin(angle)];
}

function buildChair([[frontX, seatY], [backX]]) {
  const seat = [
    [frontX, 0],
    [frontX, seatY - SURFACE_INSET],
    [backX, seatY - SURFACE_INSET],
  ];
  const back = [
    [backX, 0],
    [backX, seatY + CHAIR_BACK_HEIGHT],
  ];
  return [seat, back].map(points => ({ points, width: 5, material: 'furniture' }));
}

function buildStep([[leftX, topY], [rightX]]) {
  const points = [
    [leftX, SURFACE_INSET],
    [leftX, topY - SURFACE_INSET],
    [rightX, topY - SURFACE_INSET],
    [rightX, SURFACE_INSET],
    [leftX, SURFACE_INSET],
  ];
  return [{ points, width: 4, material: 'furniture', isFilled: true }];
}

function buildWeight([first, second]) {
  const plateAngle = getAngle(first, second) + Math.PI / 2;
  const plates = [first, second].map(end => ({
    points: [-1, 1].map(side => movePoint(end, plateAngle, side * WEIGHT_PLATE_RADIUS)),
    width: 8,
    material: 'equipment',
  }));
  return [{ points: [first, second], width: 4, material: 'equipment' }, ...plates];
}

function buildArrow(shaft) {
  const tip = shaft.at(-1);
  const backAngle = getAngle(tip, shaft.at(-2));
  const head = [
    movePoint(tip, backAngle - ARROW_HEAD_ANGLE, ARROW_HEAD_LENGTH),
    tip,
    movePoint(tip, backAngle + ARROW_HEAD_ANGLE, ARROW_HEAD_LENGTH),
  ];
  return [shaft, head].map(points => ({ points, width: 2.5, material: 'motion' }));
}

const BUILDERS_BY_KIND = {
  wall: points => [{ points, width: 5, material: 'furniture' }],
  chair: buildChair,
  step: buildStep,
  mat: points => [{ points, width: 3, material: 'mat', isFilled: true }],
  towel: points => [{ points, width: 4, material: 'equipment' }],
  band: points => [{ points, width: 4, material: 'equipment' }],
  weight: buildWeight,
  arrow: buildArrow,
};

/**
 * Returns the strokes that draw `props`. A kind from a later server version is not drawn.
 * @param {import('../../data/generated/schema').FigureProp[]} props
 * @returns {Stroke[]}
 */
export function buildPropStrokes(props) {
  return props.flatMap(({ kind, points }) => BUILDERS_BY_KIND[kind]?.(points) ?? []);
}
