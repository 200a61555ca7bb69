import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { EmptyChartCard } from '../../components/charts/ChartPlaceholder';
import { Explanation } from '../../components/charts/Explanation';
import { ProgressBar } from '../../components/ProgressBar';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';

const ZONES = ['recovery', 'easy', 'tempo', 'threshold', 'intervals'];
const TARGET_EASY_PERCENT = 80;

/** @param {{durations: import('../../data/generated/schema').ZoneDurations}} props */
export function ZoneCard({ durations }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const styles = useStyles();

  const totalSec = Object.values(durations).reduce((total, durationSec) => total + durationSec, 0);
  if (totalSec === 0) {
    return <EmptyChartCard label={t('zones.label')} message={t('zones.empty')} />;
  }
  const easyPercent = Math.round((100 * (durations.recoverySec + durations.easySec)) / totalSec);

  return (
    <Card>
      <Stat
        label={t('zones.label')}
        value={t('zones.easyShare', { percent: easyPercent })}
        style={styles.stat}
      />
      {ZONES.map(zone => (
        <View key={zone} style={styles.zone}>
          <View style={styles.labels}>
            <Text variant="captionStrong">{t(`zones.names.${zone}`)}</Text>
            <Text variant="caption" color="textSecondary">
              {formatDuration(Math.round(durations[`${zone}Sec`] / 60) * 60)}
            </Text>
          </View>
          <ProgressBar
            fraction={durations[`${zone}Sec`] / totalSec}
            label={t(`zones.names.${zone}`)}
            color={zone === 'recovery' ? colors.outline : colors.blocks[zone]}
          />
        </View>
      ))}
      <Explanation
        text={t(easyPercent >= TARGET_EASY_PERCENT ? 'zones.balanced' : 'zones.tooHard')}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  stat: { flexBasis: 'auto' },
  zone: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
