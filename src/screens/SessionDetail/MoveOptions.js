import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { useListMoveOptionsQuery, useMoveSessionMutation } from '../../data/api/plan';
import { formatReason, formatSessionTitle } from '../../format/session';
import { formatDate } from '../../format/time';
import { useTheme } from '../../theme';

const formatDay = date => formatDate(date, 'weekdayDayMonth');

function describeOption({ isAllowed, reason, swapSession }, t) {
  if (!isAllowed) {
    return { icon: CalendarX, tone: 'recovery', subtitle: formatReason(reason) };
  }
  if (!swapSession) {
    return { icon: CalendarCheck, tone: 'tempo', subtitle: t('session.move.free') };
  }
  const subtitle = t('session.move.swap', { title: formatSessionTitle(swapSession) });
  return { icon: ArrowLeftRight, tone: 'easy', subtitle };
}

function Refusal({ refusal: { date, reason, betterDate }, isLoading, onMove, onBack }) {
  const { t } = useTranslation('plan');

  return (
    <>
      <Notice
        tone="warning"
        icon={CalendarX}
        title={t('session.move.refused', { date: formatDay(date) })}
        message={formatReason(reason)}
      />
      {betterDate ? (
        <Button
          title={t('session.move.better', { date: formatDay(betterDate) })}
          isLoading={isLoading}
          onPress={() => onMove({ date: betterDate })}
        />
      ) : null}
      <Button variant="secondary" title={t('session.move.other')} onPress={onBack} />
    </>
  );
}

/**
 * The days that a session can move to. Choosing a refused day explains it and offers a better one.
 * @param {{sessionId: string, onMoved: () => void}} props
 */
export function MoveOptions({ sessionId, onMoved }) {
  const { t } = useTranslation('plan');
  const { colors } = useTheme();
  const query = useListMoveOptionsQuery({ sessionId });
  const [moveSession, { isLoading }] = useMoveSessionMutation();
  const [refusal, setRefusal] = useState(null);

  async function handleMove({ date, swapSession }) {
    const { data, error } = await moveSession({ sessionId, moveRequest: { date } });
    if (error) {
      showErrorToast(error);
    } else if (data.isMoved) {
      onMoved();
      showToast(t(`session.move.${swapSession ? 'swapped' : 'moved'}`, { date: formatDay(date) }));
    } else {
      setRefusal({ ...data, date });
    }
  }

  function renderOption(option) {
    const { tone, ...rowProps } = describeOption(option, t);
    return (
      <ListRow
        key={option.date}
        title={formatDay(option.date)}
        tint={colors.blocks[tone]}
        trailing={option.isAllowed ? undefined : null}
        isDisabled={isLoading}
        onPress={() => handleMove(option)}
        {...rowProps}
      />
    );
  }

  if (refusal) {
    return (
      <Refusal
        refusal={refusal}
        isLoading={isLoading}
        onMove={handleMove}
        onBack={() => setRefusal(null)}
      />
    );
  }
  return (
    <QueryView query={query}>
      {({ items }) =>
        items.length > 0 ? (
          <Card isList>{items.map(renderOption)}</Card>
        ) : (
          <Text color="textSecondary">{t('session.move.empty')}</Text>
        )
      }
    </QueryView>
  );
}
