import PersonStanding from 'lucide-react-native/icons/person-standing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getExerciseKind } from '../../format/exercise';
import { createThemedStyles, useTheme, withOpacity } from '../../theme';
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
 * An exercise's end pose on a tinted tile, to lead a list row.
 * @type {import('react').FC<{exercise?: Exercise, size?: number}>}
 */
export const ExerciseThumbnail = memo(function Thumbnail({ exercise, size = 56 }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const legColor = colors.blocks[getExerciseKind(exercise)];
  const tile = { width: size, height: size, backgroundColor: withOpacity(legColor, 0.16) };
  return (
    <View aria-hidden style={[styles.thumbnail, tile]}>
      {exercise?.figure ? (
        <FigureDrawing layout={layOutThumbnail(exercise.figure.end)} legColor={legColor} />
      ) : (
        <PersonStanding size={size / 2} color={colors.text} />
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ radii }) => ({
  figure: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: 2,
    borderRadius: radii.tile,
  },
}));
