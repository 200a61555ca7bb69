import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Polygon, Rect, Text as SvgText } from 'react-native-svg';
import { formatDate } from '../../format/time';
import { fonts, useTheme } from '../../theme';
import { createBadgeColors, createLockedBadgeColors } from '../../theme/badgeColors';
import { getHexagonPoints } from '../Hexagon';
import { FACE_RADIUS, FACETS, getBadgeDesign } from './badgeDesign';
import { getEmblem } from './emblems';

const FACE_POINTS = getHexagonPoints(0, 0, FACE_RADIUS);

function MonthRibbon({ month, palette, textColor }) {
  const label = `${formatDate(month, 'shortMonth').toUpperCase()} ’${month.slice(2, 4)}`;
  return (
    <>
      <Rect
        x={-27}
        y={26}
        width={54}
        height={17}
        rx={8.5}
        fill={palette.facets[0]}
        stroke={palette.face}
        strokeWidth={2}
      />
      <SvgText
        y={38.2}
        textAnchor="middle"
        fontFamily={fonts.extraBold}
        fontSize={10}
        fill={textColor}
      >
        {label}
      </SvgText>
    </>
  );
}

/**
 * A badge's hexagonal artwork, grey until it is earned. Decorative: its title belongs beside it.
 * @param {object} props
 * @param {import('../../data/generated/schema').Badge} props.badge
 * @param {number} props.size
 * @param {boolean} [props.isPreview] Shows a locked badge in its colours.
 */
export const BadgeArt = memo(function BadgeArt({ badge, size, isPreview = false }) {
  const { colors } = useTheme();
  const { patternPath, hueSpread } = getBadgeDesign(badge);
  const hasColor = isPreview || Boolean(badge.award);
  const palette = hasColor
    ? createBadgeColors(badge.hue, hueSpread)
    : createLockedBadgeColors(colors);
  const Emblem = getEmblem(badge.emblem);

  return (
    <View aria-hidden style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        {FACETS.map((points, index) => (
          <Polygon
            key={points}
            points={points}
            fill={palette.facets[index]}
            stroke={palette.facets[index]}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        ))}
        <Polygon
          points={FACE_POINTS}
          fill={palette.face}
          stroke={palette.face}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d={patternPath}
          fill="none"
          stroke={palette.pattern}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {badge.month ? (
          <MonthRibbon
            month={badge.month}
            palette={palette}
            textColor={hasColor ? palette.face : colors.textSecondary}
          />
        ) : null}
      </Svg>
      <View>
        <Emblem size={size * 0.35} color={palette.emblem} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
});
