import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useUnits } from '../../data/useCurrentUser';
import { useUploadQueue, useUploads } from '../../data/useUploads';
import { formatError } from '../../format/error';
import { formatDate, formatDuration } from '../../format/time';
import { createThemedStyles, SystemTheme, useTheme } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const selectHasNetwork = state => state.connectivity.hasNetwork;

function UploadRow({ upload: { status, figures, error }, onPress }) {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const units = useUnits();
  const isRefused = status === 'refused';
  const reason = error?.code === 'validation_failed' ? t('uploads.invalid') : formatError(error);
  return (
    <ListRow
      icon={isRefused ? CloudAlert : CloudUpload}
      tint={isRefused ? colors.cells.rival : undefined}
      title={figures.title ?? t('testTitle')}
      subtitle={
        isRefused ? reason : t(`uploads.${status}`, { date: formatDate(figures.startedAt) })
      }
      value={
        figures.distanceM > 0
          ? units.formatDistanceWithUnit(figures.distanceM)
          : formatDuration(figures.durationSec)
      }
      onPress={onPress}
    />
  );
}

function UploadsSheet({ uploads, onClose }) {
  const { t } = useTranslation('recording');
  const navigation = useNavigation();
  const { flush } = useUploadQueue();
  const hasNetwork = useSelector(selectHasNetwork);
  const hasWaiting = uploads.some(upload => upload.status !== 'refused');

  function openUpload({ id, kind }) {
    onClose();
    if (kind === 'test') {
      navigation.navigate('TestResult', { testId: id });
    } else {
      navigation.navigate('WorkoutSummary', { workoutId: id });
    }
  }

  return (
    <Sheet isVisible title={t('uploads.title')} onClose={onClose}>
      {hasWaiting ? <Text color="textSecondary">{t('uploads.message')}</Text> : null}
      <Card isList>
        {uploads.map(upload => (
          <UploadRow key={upload.id} upload={upload} onPress={() => openUpload(upload)} />
        ))}
      </Card>
      {hasWaiting && hasNetwork ? (
        <Button
          title={t('uploads.uploadNow')}
          isLoading={uploads.some(upload => upload.status === 'uploading')}
          onPress={flush}
        />
      ) : null}
    </Sheet>
  );
}

function UploadsNotice({ uploads }) {
  const { t } = useTranslation('recording');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const refusedCount = uploads.filter(upload => upload.status === 'refused').length;
  const Icon = refusedCount > 0 ? CloudAlert : CloudUpload;

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.bar}>
        <Icon size={18} color={refusedCount > 0 ? colors.danger : colors.warning} />
        <Text variant="captionStrong" style={styles.label}>
          {refusedCount > 0
            ? t('uploads.refused', { count: refusedCount })
            : t('uploads.waiting', { count: uploads.length })}
        </Text>
        <ChevronUp size={18} color={colors.textSecondary} />
      </Touchable>
      <SystemTheme>
        {isOpen ? <UploadsSheet uploads={uploads} onClose={() => setIsOpen(false)} /> : null}
      </SystemTheme>
    </>
  );
}

/** Appears when recordings are held up on the phone, not during an ordinary upload. */
export function UploadsBar() {
  const uploads = useUploads();
  const hasNetwork = useSelector(selectHasNetwork);
  return uploads.some(upload => upload.error || !hasNetwork) ? (
    <UploadsNotice uploads={uploads} />
  ) : null;
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.sm,
    marginTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.control,
  },
  label: { flex: 1 },
}));
