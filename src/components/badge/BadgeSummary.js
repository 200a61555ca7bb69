import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnits } from '../../data/useCurrentUser';
import { formatBadgeCriteria } from '../../format/badge';
import { Pill } from '../Pill';
import { Text } from '../Text';

/** What earns a badge and the XP that it awards, centred. */
export function BadgeSummary({ badge }) {
  const { t } = useTranslation('community');
  const units = useUnits();
  return (
    <>
      <Text variant="bodyStrong" align="center">
        {formatBadgeCriteria(badge, units)}
      </Text>
      <Pill tone="accent" label={t('xp', { xp: badge.xp })} style={styles.xp} />
    </>
  );
}

const styles = StyleSheet.create({ xp: { alignSelf: 'center' } });
