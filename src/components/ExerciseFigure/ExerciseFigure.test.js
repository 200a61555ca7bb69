import { screen } from '@testing-library/react-native';
import { buildExercise, buildPose } from '../../../test/builders/content';
import { renderScreen } from '../../../test/renderScreen';
import { ExerciseFigure } from '.';
import { layOutFigure, layOutThumbnail } from './figureLayout';
import { buildPropStrokes } from './propStrokes';

function buildLyingPose() {
  const limb = [
    [0, 10],
    [40, 10],
    [80, 10],
    [90, 20],
  ];
  const arm = limb.slice(0, 3);
  return buildPose({
    head: [-75, 11],
    spine: limb.slice(0, 2),
    nearArm: arm,
    farArm: arm,
    nearLeg: limb,
    farLeg: limb,
  });
}

function buildProp(kind, ...points) {
  return { kind, points };
}

describe('layout', () => {
  test('standing poses share a floor, the start on the left', () => {
    const [start, end] = layOutFigure({ start: buildPose(), end: buildPose() }).placements;

    expect(end.floorY).toBe(start.floorY);
    expect(end.left).toBeGreaterThan(start.left + start.width);
  });

  test('lying poses are stacked, the start on top', () => {
    const [start, end] = layOutFigure({
      start: buildLyingPose(),
      end: buildLyingPose(),
    }).placements;

    expect(end.left).toBe(start.left);
    expect(end.floorY).toBeGreaterThan(start.floorY);
  });

  test('the view box grows to hold the back of a high chair', () => {
    const pose = buildPose({ props: [buildProp('chair', [0, 200], [-40, 200])] });

    const [, , , height] = layOutFigure({ start: pose, end: pose }).viewBox.split(' ');

    expect(Number(height)).toBeGreaterThan(248);
  });

  test('a thumbnail keeps furniture and drops motion arrows', () => {
    const wall = buildProp('wall', [50, 0], [50, 180]);
    const pose = buildPose({ props: [wall, buildProp('arrow', [0, 0], [0, 30])] });

    expect(layOutThumbnail(pose).placements[0].pose.props).toEqual([wall]);
  });
});

describe('props', () => {
  test('an arrow’s head is at its last point and opens backwards', () => {
    const [, head] = buildPropStrokes([buildProp('arrow', [0, 0], [0, 30])]);

    expect(head.points[1]).toEqual([0, 30]);
    expect(Math.max(head.points[0][1], head.points[2][1])).toBeLessThan(30);
  });

  test('a kind from a later server version is not drawn', () => {
    expect(buildPropStrokes([buildProp('rope', [0, 0], [0, 30])])).toEqual([]);
  });
});

test('the figure has a text alternative', async () => {
  await renderScreen(() => <ExerciseFigure exercise={buildExercise()} />);

  expect(screen.getByRole('img', { name: 'Start and end positions of Squat' })).toBeOnTheScreen();
});
