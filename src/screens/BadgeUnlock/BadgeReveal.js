import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';
import { BadgeArt } from '../../components/badge/BadgeArt';
import { getHexagonPoints } from '../../components/Hexagon';
import { useServices } from '../../services/ServicesContext';
import { createBadgeColors } from '../../theme/badgeColors';

const MIN_SIZE = 140;
const MAX_SIZE = 320;
const TEXT_AND_CONTROLS_HEIGHT = 410;
const SPRING = { duration: 900, dampingRatio: 0.55 };
const RINGS = [
  { radius: 34, opacity: 0.5 },
  { radius: 41, opacity: 0.25 },
  { radius: 48, opacity: 0.12 },
];
const SPARKS = Array.from({ length: 12 }, (_, index) => {
  const angle = ((index + 0.5) * Math.PI) / 6;
  const distance = 37 + 4 * (index % 3);
  return getHexagonPoints(
    distance * Math.sin(angle),
    distance * Math.cos(angle),
    1 + (index % 4) * 0.4,
  );
});

/** A badge that turns into view while hexagons spread around it. */
export function BadgeReveal({ badge }) {
  const { haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);

  useEffect(() => {
    haptics.trigger('success');
    progress.set(withSpring(1, SPRING));
  }, [haptics, progress]);

  const burstStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [{ scale: 0.4 + 0.6 * progress.get() }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: 0.2 + 0.8 * progress.get() },
      { rotate: `${120 * (progress.get() - 1)}deg` },
    ],
  }));

  const size = Math.min(
    MAX_SIZE,
    width * 0.8,
    Math.max(MIN_SIZE, height - TEXT_AND_CONTROLS_HEIGHT),
  );
  const { emblem: color } = createBadgeColors(badge.hue, 0);
  return (
    <View aria-hidden style={[styles.stage, { width: size, height: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, burstStyle]}>
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          {RINGS.map(({ radius, opacity }) => (
            <Polygon
              key={radius}
              points={getHexagonPoints(0, 0, radius)}
              fill={color}
              fillOpacity={0.04}
              stroke={color}
              strokeOpacity={opacity}
              strokeWidth={0.5}
              strokeLinejoin="round"
            />
          ))}
          {SPARKS.map(points => (
            <Polygon key={points} points={points} fill={color} />
          ))}
        </Svg>
      </Animated.View>
      <Animated.View style={badgeStyle}>
        <BadgeArt badge={badge} size={size * 0.58} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', marginBottom: 12 },
});
