import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { SessionRow } from '../../components/SessionRow';
import { useGetCurrentPlanQuery } from '../../data/api/plan';
import { createThemedStyles } from '../../theme';

const MAX_SESSION_COUNT = 4;

/**
 * The next sessions, for a week that has none, such as when a plan starts on a Sunday.
 * @param {{nextSession: import('../../data/generated/schema').Session}} props
 */
export function UpcomingList({ nextSession }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { data: plan } = useGetCurrentPlanQuery();
  const sessions = (plan?.sessions ?? [nextSession])
    .filter(session => !session.isOptional && session.scheduledDate >= nextSession.scheduledDate)
    .slice(0, MAX_SESSION_COUNT);

  return (
    <View style={styles.list}>
      <SectionHeader title={t('home.comingUp')} />
      {sessions.map(session => (
        <SessionRow key={session.id} session={session} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({ list: { gap: spacing.sm } }));
