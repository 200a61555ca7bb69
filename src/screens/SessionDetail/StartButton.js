import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useStartSession } from '../../components/useStartSession';
import { useListMoveOptionsQuery } from '../../data/api/plan';
import { formatReason } from '../../format/session';

/** A session that is done on another day moves there, past the checks of a move. */
function OtherDayNote({ sessionId, today }) {
  const { t } = useTranslation('plan');
  const { currentData: options } = useListMoveOptionsQuery({ sessionId });
  const reason = options?.items.find(option => option.date === today)?.reason;

  return (
    <Text variant="caption" color={reason ? 'warning' : 'textSecondary'} align="center">
      {[t('session.otherDay'), reason && formatReason(reason)].filter(Boolean).join(' ')}
    </Text>
  );
}

/** @param {{session: import('../../data/generated/schema').Session, today: string}} props */
export function StartButton({ session, today }) {
  const startButton = useStartSession(session, {
    isReplacedByTest: session.scheduledDate !== today,
  });

  return (
    <>
      {session.scheduledDate === today ? null : (
        <OtherDayNote sessionId={session.id} today={today} />
      )}
      <Button {...startButton} />
    </>
  );
}
