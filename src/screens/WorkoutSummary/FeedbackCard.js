import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { PainFields } from '../../components/PainFields';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useSaveWorkoutFeedbackMutation } from '../../data/api/workout';
import { createThemedStyles, useTheme } from '../../theme';

const EFFORTS = ['tooEasy', 'aboutRight', 'tooHard'];

function findAdvice({ painArea, isPainSharp, hasWarningSymptoms }) {
  if (hasWarningSymptoms) {
    return { key: 'warningSymptoms', tone: 'danger', icon: HeartPulse };
  }
  if (isPainSharp) {
    return { key: 'sharpPain', tone: 'warning', icon: Stethoscope };
  }
  return painArea ? { key: 'mildPain', tone: 'accent', icon: Stethoscope } : null;
}

function formatPainTitle({ painArea, hasWarningSymptoms }, t) {
  if (hasWarningSymptoms) {
    return t('feedback.symptomsReported');
  }
  return painArea
    ? t('feedback.painReported', { area: t(`bodyAreas.${painArea}`) })
    : t('feedback.painQuestion');
}

/** @param {{workout: import('./figures').Workout}} props */
export function FeedbackCard({ workout }) {
  const { t } = useTranslation('workout');
  const { colors } = useTheme();
  const styles = useStyles();
  const [saveFeedback, { isLoading }] = useSaveWorkoutFeedbackMutation();
  const [painDraft, setPainDraft] = useState(null);
  const { feedback } = workout;
  const advice = findAdvice(feedback);
  const hasEffortNote =
    Boolean(workout.sessionId) && ['tooEasy', 'tooHard'].includes(feedback.effort);

  async function handleSave(workoutFeedback) {
    const { error } = await saveFeedback({ workoutId: workout.id, workoutFeedback });
    if (error) {
      showErrorToast(error);
    } else {
      setPainDraft(null);
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <Text variant="button" role="heading">
          {t('feedback.title')}
        </Text>
        <SegmentedControl
          label={t('feedback.title')}
          options={EFFORTS.map(value => ({ value, label: t(`feedback.efforts.${value}`) }))}
          value={feedback.effort}
          onChange={effort => handleSave({ ...feedback, effort })}
        />
        {hasEffortNote ? (
          <Text variant="caption" color="textSecondary">
            {t(`feedback.notes.${feedback.effort}`)}
          </Text>
        ) : null}
        <ListRow
          icon={Stethoscope}
          tint={colors.blocks.intervals}
          title={formatPainTitle(feedback, t)}
          subtitle={t(advice ? 'feedback.change' : 'feedback.painHint')}
          onPress={() => setPainDraft(feedback)}
        />
      </Card>
      {advice ? (
        <Notice
          icon={advice.icon}
          tone={advice.tone}
          title={t(`feedback.${advice.key}.title`)}
          message={t(`feedback.${advice.key}.message`)}
        />
      ) : null}
      <Sheet
        isVisible={painDraft !== null}
        title={t('feedback.painQuestion')}
        onClose={() => setPainDraft(null)}
      >
        <PainFields answers={painDraft ?? feedback} onChange={setPainDraft} />
        <Button title={t('save')} isLoading={isLoading} onPress={() => handleSave(painDraft)} />
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.xs },
}));
