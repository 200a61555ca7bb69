import FileDown from 'lucide-react-native/icons/file-down';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { showErrorToast, showToast } from '../../components/toast';
import { useDownloadWorkoutGpxMutation } from '../../data/api/workout';
import { formatNumber } from '../../format/number';
import { formatClock } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';

function ExportRow({ workout }) {
  const { t } = useTranslation('workout');
  const { share } = useServices();
  const [downloadGpx, { isLoading }] = useDownloadWorkoutGpxMutation();

  async function handlePress() {
    const { data: content, error } = await downloadGpx({ workoutId: workout.id });
    if (error) {
      showErrorToast(error);
      return;
    }
    const name = `stridehold-${workout.localDate}.gpx`;
    await share
      .shareFile({ name, mimeType: 'application/gpx+xml', content })
      .catch(() => showToast(t('details.exportFailed'), 'error'));
  }

  return (
    <ListRow
      icon={FileDown}
      title={t('details.export')}
      subtitle={t(isLoading ? 'details.exporting' : 'details.exportHint')}
      isDisabled={isLoading}
      onPress={handlePress}
    />
  );
}

/** @param {{workout: import('./figures').Workout}} props */
export function DetailsCard({ workout }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const { durationSec, runDurationSec, maxHr, steps, route } = workout;
  const isHybrid = runDurationSec > 0 && runDurationSec < durationSec;
  const rows = [
    isHybrid && { icon: Timer, title: t('details.runTime'), value: formatClock(runDurationSec) },
    maxHr && {
      icon: HeartPulse,
      tint: colors.cells.rival,
      title: t('details.maxHr'),
      value: t('details.bpm', { bpm: maxHr }),
    },
    steps && {
      icon: Footprints,
      tint: colors.blocks.tempo,
      title: t('summary.steps'),
      value: formatNumber(steps),
    },
  ].filter(Boolean);
  if (rows.length === 0 && !route) {
    return null;
  }

  return (
    <>
      <SectionHeader title={t('details.title')} />
      <Card isList>
        {rows.map(row => (
          <ListRow key={row.title} {...row} />
        ))}
        {route ? <ExportRow workout={workout} /> : null}
      </Card>
    </>
  );
}
