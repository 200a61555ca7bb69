import { Path } from 'react-native-svg';

const DASH_PATTERN = [3, 2.4];

/**
 * An SVG path in the style of a MapShape.
 * @param {{pathData: string, appearance: object, scale?: number}} props `scale` is that of the
 *   enclosing group; the stroke keeps its width on screen.
 */
export function ShapePath({ pathData, appearance, scale = 1 }) {
  const strokeWidth = appearance.strokeWidth / scale;
  return (
    <Path
      d={pathData}
      fill={appearance.fillColor ?? 'none'}
      fillRule="evenodd"
      stroke={appearance.strokeColor}
      strokeWidth={strokeWidth}
      strokeDasharray={appearance.isDashed ? DASH_PATTERN.map(n => n * strokeWidth) : undefined}
      strokeLinejoin="round"
      strokeLinecap={appearance.isDashed ? 'butt' : 'round'}
    />
  );
}
