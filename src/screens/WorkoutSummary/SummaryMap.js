import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { CellMap } from '../../components/map/CellMap';
import { decodeRoute } from '../../components/map/geometry';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles } from '../../theme';

const FILL_STEP_COUNT = 12;
const FILL_STEP_MS = 90;

/** Returns a fraction that rises from 0 to 1 after mounting, or 1 without animation. */
function useFillFraction(isAnimated) {
  const { clock } = useServices();
  const isMotionReduced = useReducedMotion();
  const [step, setStep] = useState(isAnimated && !isMotionReduced ? 0 : FILL_STEP_COUNT);
  const isFilling = step < FILL_STEP_COUNT;

  useEffect(
    () =>
      isFilling ? clock.startInterval(() => setStep(last => last + 1), FILL_STEP_MS) : undefined,
    [clock, isFilling],
  );
  return Math.min(step / FILL_STEP_COUNT, 1);
}

/**
 * The route, with its cells filling in the order in which they were earned.
 * @param {{route: string, cells: {h3Index: string, outcome?: string}[], isAnimated: boolean}} props
 */
export function SummaryMap({ route, cells, isAnimated }) {
  const { t } = useTranslation('workout');
  const styles = useStyles();
  const filledCount = Math.ceil(useFillFraction(isAnimated) * cells.length);
  const coordinates = useMemo(() => decodeRoute(route), [route]);
  const mapCells = useMemo(
    () =>
      cells.slice(0, filledCount).map(({ h3Index, outcome }) => ({
        h3Index,
        state: outcome === 'superseded' ? 'rival' : 'mine',
      })),
    [cells, filledCount],
  );

  return (
    <CellMap
      label={t('summary.map', { count: cells.length })}
      cells={mapCells}
      route={coordinates}
      focus={coordinates}
      position={coordinates.at(-1)}
      style={styles.map}
    />
  );
}

const useStyles = createThemedStyles(({ isNarrow, spacing }) => ({
  map: { height: isNarrow ? 170 : 216, marginTop: -spacing.xl, marginHorizontal: -spacing.xl },
}));
