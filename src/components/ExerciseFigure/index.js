import PersonStanding from 'lucide-react-native/icons/person-standing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getExerciseKind } from '../../format/exercise';
import { createThemedStyles, InkTheme, useTheme } from '../../theme';
import { FigureDrawing } from './FigureDrawing';
import { layOutFigure, layOutThumbnail } from './figureLayout';

/** @typedef {import('../../data/generated/schema').Exercise} Exercise */

/**
 * An exercise's start and end poses, as wide as the parent and without a background. An exercise
 * that has no figure, or has not loaded, gets an icon.
 * @type {import('react').FC<{exercise?: Exercise, height?: number}>}
 */
export const ExerciseFigure = memo(function Figure({ exercise, height = 200 }) {
  const { t } = useTranslation('learn');
  const { colors } = useTheme();
  const styles = useStyles();
  const legColor = colors.blocks[getExerciseKind(exercise)];

  if (!exercise?.figure) {
    return (
      <View aria-hidden style={[styles.figure, { height }]}>
        <PersonStanding size={height / 2} strokeWidth={1.5} color={legColor} />
      </View>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={t('exercise.figureLabel', { name: exercise.name })}
      style={[styles.figure, { height }]}
    >
      <FigureDrawing layout={layOutFigure(exercise.figure)} legColor={legColor} />
    </View>
  );
});

/**
 * An exercise's end pose on a dark tile, to lead a list row.
 * @type {import('react').FC<{exercise?: Exercise, size?: number}>}
 */
export const ExerciseThumbnail = memo(function Thumbnail({ exercise, size = 56 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const legColor = colors.blocks[getExerciseKind(exercise)];
  return (
    <View aria-hidden style={[styles.thumbnail, { width: size, height: size }]}>
      {exercise?.figure ? (
        <InkTheme>
          <FigureDrawing layout={layOutThumbnail(exercise.figure.end)} legColor={legColor} />
        </InkTheme>
      ) : (
        <PersonStanding size={size / 2} color={legColor} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, isDark, radii }) => ({
  figure: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.tile,
    backgroundColor: isDark ? colors.control : colors.ink,
  },
}));
