// Places poses in an SVG view box. All lengths are centimetres; a pose's y axis points up.

export const HEAD_RADIUS = 11;
export const CHAIR_BACK_HEIGHT = 48;

// Covers the head's radius and half of the widest stroke.
const POSE_MARGIN = 18;
const FLOOR_MARGIN = 8;
const POSE_GAP = 12;
// A standing figure fits this frame. No drawing gets a smaller one, so figures share a scale.
const PAIR_FRAME = { width: 320, height: 200 };
const SINGLE_FRAME = { width: 150, height: 150 };

/**
 * @typedef {import('../../data/generated/schema').Pose} Pose
 * @typedef {{pose: Pose, x: number, floorY: number, left: number, width: number}} Placement
 *   `x` and `floorY` locate the pose's origin; `left` and `width` are its extent.
 * @typedef {{viewBox: string, placements: Placement[]}} FigureLayout
 */

function listPropPoints({ kind, points }) {
  const [backX, seatY] = points[1];
  return kind === 'chair' ? [...points, [backX, seatY + CHAIR_BACK_HEIGHT]] : points;
}

function measurePose(pose) {
  const { head, spine, nearArm, farArm, nearLeg, farLeg, props } = pose;
  const points = [[head], spine, nearArm, farArm, nearLeg, farLeg, ...props.map(listPropPoints)];
  const xValues = points.flat().map(([x]) => x);
  const yValues = points.flat().map(([, y]) => y);
  const minX = Math.min(...xValues) - POSE_MARGIN;
  return {
    pose,
    minX,
    width: Math.max(...xValues) + POSE_MARGIN - minX,
    height: Math.max(...yValues) + POSE_MARGIN,
  };
}

function placePose({ pose, minX, width }, left, floorY) {
  return { pose, x: left - minX, floorY, left, width };
}

function arrangeInRow(start, end) {
  const height = Math.max(start.height, end.height);
  return {
    width: start.width + POSE_GAP + end.width,
    height,
    placements: [placePose(start, 0, height), placePose(end, start.width + POSE_GAP, height)],
  };
}

// Both poses keep one x origin, so that the joints which stay still line up.
function arrangeInColumn(start, end) {
  const minX = Math.min(start.minX, end.minX);
  const width = Math.max(start.minX + start.width, end.minX + end.width) - minX;
  const height = start.height + POSE_GAP + end.height;
  return {
    width,
    height,
    placements: [
      placePose({ ...start, minX, width }, 0, start.height),
      placePose({ ...end, minX, width }, 0, height),
    ],
  };
}

function calculateOverflow({ width, height }, frame) {
  return Math.max(width / frame.width, height / frame.height, 1);
}

function centerInFrame({ width, height, placements }, frame) {
  const boxWidth = Math.max(width, frame.width);
  const boxHeight = Math.max(height + FLOOR_MARGIN, frame.height);
  const origin = [(width - boxWidth) / 2, (height + FLOOR_MARGIN - boxHeight) / 2];
  return { viewBox: [...origin, boxWidth, boxHeight].join(' '), placements };
}

/**
 * Lays the start and end poses side by side, or one above the other if that draws them larger.
 * @param {import('../../data/generated/schema').Figure} figure
 * @returns {FigureLayout}
 */
export function layOutFigure(figure) {
  const [start, end] = [figure.start, figure.end].map(measurePose);
  const row = arrangeInRow(start, end);
  const column = arrangeInColumn(start, end);
  const isColumnLarger = calculateOverflow(column, PAIR_FRAME) < calculateOverflow(row, PAIR_FRAME);
  return centerInFrame(isColumnLarger ? column : row, PAIR_FRAME);
}

/**
 * Lays out one pose without its motion arrows, which are illegible at thumbnail size.
 * @param {Pose} pose
 * @returns {FigureLayout}
 */
export function layOutThumbnail(pose) {
  const bounds = measurePose({ ...pose, props: pose.props.filter(prop => prop.kind !== 'arrow') });
  const placements = [placePose(bounds, 0, bounds.height)];
  return centerInFrame({ ...bounds, placements }, SINGLE_FRAME);
}
