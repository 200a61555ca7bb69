import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PageTitle } from '../../components/PageTitle';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { WorkoutBars } from '../../components/WorkoutBars';
import { formatLessonDetails } from '../../format/lesson';
import {
  buildSessionBars,
  findHybridBlock,
  formatPhase,
  formatReason,
  formatReasons,
  formatSessionTitle,
} from '../../format/session';
import { formatDate, formatDuration } from '../../format/time';
import { createThemedStyles, useTheme } from '../../theme';
import { ExerciseRows } from './ExerciseRows';
import { groupBlocks } from './groupBlocks';
import { RaceSplits } from './RaceSplits';
import { RepeatRows, RunRow } from './RunRows';

const NO_BREAK_SPACE = '\u00a0';

const isPainReason = reason => reason.code === 'painAdjusted';

function StatusPills({ session: { status, movedFromDate, isOptional, reasons } }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const pills = [
    status === 'done' && { label: t('status.done'), tone: 'success', icon: CircleCheck },
    (status === 'skipped' || status === 'missed') && {
      label: t(`status.${status}`),
      tone: 'warning',
    },
    isOptional && { label: t('session:summary.optional') },
    movedFromDate && {
      label: t('session.movedFrom', { date: formatDate(movedFromDate, 'weekdayDayMonth') }),
      icon: CalendarClock,
    },
    ...reasons
      .filter(isPainReason)
      .map(reason => ({ label: formatReason(reason), icon: Stethoscope })),
  ].filter(Boolean);

  return pills.length > 0 ? (
    <View style={styles.pills}>
      {pills.map(pill => (
        <Pill key={pill.label} {...pill} />
      ))}
    </View>
  ) : null;
}

function BlockGroup({ group: { block, repeats } }) {
  if (repeats) {
    return <RepeatRows repeats={repeats} />;
  }
  return block.kind === 'run' ? <RunRow block={block} /> : <ExerciseRows block={block} />;
}

function LessonLink({ lesson }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = lesson.isDone ? CircleCheck : BookOpen;

  return (
    <Card isList>
      <ListRow
        leading={
          <View style={styles.lessonTile}>
            <Icon size={20} color={colors.onAccent} />
          </View>
        }
        title={lesson.title}
        subtitle={
          lesson.isDone
            ? t('session.lessonDone')
            : t('session.lesson', { details: formatLessonDetails(lesson) })
        }
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      />
    </Card>
  );
}

/** @param {{session: import('../../data/generated/schema').Session}} props */
export function SessionContent({ session }) {
  const { t } = useTranslation('plan');
  const title = formatSessionTitle(session);
  const duration = formatDuration(session.durationSec);
  const kind = findHybridBlock(session) ? t('session.hybrid') : formatPhase(session.phase);
  const unbrokenDuration = duration.replaceAll(' ', NO_BREAK_SPACE);
  const explanation = formatReasons(session.reasons.filter(reason => !isPainReason(reason)));

  return (
    <>
      <PageTitle
        overline={[
          formatDate(session.scheduledDate, 'weekdayDayMonth'),
          kind,
          unbrokenDuration,
        ].join(' · ')}
        title={title}
      />
      <StatusPills session={session} />
      {session.status === 'missed' && session.isEditable ? (
        <Text color="textSecondary">{t('session.missed')}</Text>
      ) : null}
      <WorkoutBars
        bars={buildSessionBars(session.blocks)}
        height={56}
        label={t('session.chart', { title, duration })}
      />
      {explanation ? (
        <Notice icon={Lightbulb} title={t('session.why')} message={explanation} />
      ) : null}
      {session.raceSplits ? <RaceSplits splits={session.raceSplits} /> : null}
      <Card isList>
        {groupBlocks(session.blocks).map((group, index) => (
          <BlockGroup key={index} group={group} />
        ))}
      </Card>
      {session.lesson ? <LessonLink lesson={session.lesson} /> : null}
      {session.blocks.some(block => block.pace) ? (
        <Text variant="caption" color="textSecondary" align="center">
          {t('session.mas')}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, isDark, radii, spacing }) => ({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  lessonTile: {
    width: 56,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: isDark ? colors.control : colors.ink,
  },
}));
