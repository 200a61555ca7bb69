import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/SessionRow';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../theme';

/** @param {{week: import('../../data/generated/schema').HomeWeek, today: string}} props */
export function WeekList({ week, today }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { doneCount, plannedCount, sessions } = week;

  return (
    <View style={styles.list}>
      <SectionHeader
        title={t('home.thisWeek')}
        note={plannedCount > 0 ? t('doneCount', { doneCount, plannedCount }) : undefined}
      />
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} isToday={session.scheduledDate === today} />
      ))}
      {sessions.length === 0 ? <Text color="textSecondary">{t('home.emptyWeek')}</Text> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));
