import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { useTranslation } from 'react-i18next';
import { formatClock, formatDate } from '../format/time';
import { useTheme } from '../theme';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Notice } from './Notice';

/**
 * Whether the target time is realistic, and a warning when the race is too soon.
 * @param {{assessment: import('../data/generated/schema').TargetAssessment}} props
 */
export function TargetVerdict({ assessment }) {
  const { t } = useTranslation('training');
  const { blocks } = useTheme().colors;
  const { verdict = 'noTarget', isDateTooNear, earliestRaceDate } = assessment;
  const tint = {
    realistic: blocks.tempo,
    ambitious: blocks.threshold,
    outOfReach: blocks.intervals,
  };
  const values = {
    distance: t(`raceDistances.${assessment.distance}`),
    target: formatClock(assessment.targetTimeSec),
    current: formatClock(assessment.currentSec),
    projected: formatClock(assessment.projectedSec),
  };

  return (
    <>
      <Card isList>
        <ListRow
          accessible
          icon={Flag}
          tint={tint[verdict]}
          title={t(`verdict.${verdict}.title`, values)}
          subtitle={t(`verdict.${verdict}.message`, values)}
        />
      </Card>
      {isDateTooNear ? (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={t('verdict.tooNear.title')}
          message={t(`verdict.tooNear.${earliestRaceDate ? 'earliestDate' : 'shorterRace'}`, {
            date: earliestRaceDate && formatDate(earliestRaceDate, 'full'),
          })}
        />
      ) : null}
    </>
  );
}
