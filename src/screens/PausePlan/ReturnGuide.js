import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { createThemedStyles } from '../../theme';

const BAR_HEIGHT = 32;

// The volume of the first three weeks back, as a share of the usual one. It only illustrates the text.
const WEEK_SHARES = {
  short: [1, 1, 1],
  oneWeek: [0.75, 1, 1],
  twoWeeks: [0.5, 0.75, 1],
  long: [0.35, 0.45, 0.55],
};

function WeekBars({ shares }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bars}>
      {shares.map((share, index) => (
        <View
          key={index}
          style={[styles.bar, share < 1 && styles.easedBar, { height: share * BAR_HEIGHT }]}
        />
      ))}
    </View>
  );
}

/** How the plan continues after a break of each length. */
export function ReturnGuide() {
  const { t } = useTranslation('training');
  return (
    <>
      <SectionHeader title={t('pause.return.title')} />
      <Card isList>
        {Object.entries(WEEK_SHARES).map(([name, shares]) => (
          <ListRow
            key={name}
            accessible
            leading={<WeekBars shares={shares} />}
            title={t(`pause.return.${name}.title`)}
            subtitle={t(`pause.return.${name}.message`)}
          />
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bars: { width: 40, height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { flex: 1, borderRadius: 4, backgroundColor: colors.cells.mine },
  easedBar: { backgroundColor: colors.blocks.mobility },
}));
