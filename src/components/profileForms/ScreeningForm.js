import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateAnamnesisMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { createThemedStyles } from '../../theme';
import { Card } from '../Card';
import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { ProfileForm, useFormValue } from './ProfileForm';
import { toAnamnesisInput } from './toAnamnesisInput';

const CARDIAC_QUESTIONS = [
  'hasHeartCondition',
  'hasChestPainOnExertion',
  'hasChestPainAtRest',
  'hasDizziness',
  'takesHeartMedication',
];
const QUESTIONS = [...CARDIAC_QUESTIONS, 'hasJointProblem', 'hasOtherReason'];
const NO_ANSWERS = Object.fromEntries(QUESTIONS.map(name => [name, null]));

function Question({ form, name }) {
  const { t } = useTranslation('onboarding');
  const styles = useStyles();
  const { value, onChange, error } = useFormValue(
    form,
    name,
    answer => answer !== null || t('screening.answerMissing'),
  );
  const question = t(`screening.questions.${name}`);
  const options = [
    { value: false, label: t('no') },
    { value: true, label: t('yes') },
  ];
  return (
    <View style={styles.question}>
      <Text color={error ? 'danger' : 'text'} style={styles.questionText}>
        {question}
      </Text>
      <SegmentedControl
        label={question}
        options={options}
        value={value}
        onChange={onChange}
        style={styles.answer}
      />
    </View>
  );
}

function ScreeningNotice({ form }) {
  const { t } = useTranslation('onboarding');
  const answers = form.watch();
  if (QUESTIONS.some(name => form.formState.errors[name])) {
    return <Notice tone="danger" message={t('screening.answerMissing')} />;
  }
  if (CARDIAC_QUESTIONS.some(name => answers[name])) {
    return <Notice tone="warning" title={t('clearance.title')} />;
  }
  return null;
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function ScreeningForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { anamnesis } = useCurrentUser();
  const [updateAnamnesis] = useUpdateAnamnesisMutation();
  const form = useForm({ defaultValues: anamnesis?.answers ?? NO_ANSWERS });

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('screening.title')}
      subtitle={t('screening.subtitle')}
      notice={<ScreeningNotice form={form} />}
      onSave={answers =>
        updateAnamnesis({ anamnesisInput: toAnamnesisInput(anamnesis, { answers }) })
      }
    >
      <Card isList>
        {QUESTIONS.map(name => (
          <Question key={name} form={form} name={name} />
        ))}
      </Card>
    </ProfileForm>
  );
}

const useStyles = createThemedStyles(({ isLargeText, isNarrow, spacing }) => {
  const isStacked = isLargeText || isNarrow;
  return {
    question: {
      flexDirection: isStacked ? 'column' : 'row',
      alignItems: isStacked ? 'stretch' : 'center',
      gap: spacing.sm,
      paddingVertical: spacing.sm + 2,
    },
    questionText: isStacked ? {} : { flex: 1 },
    answer: isStacked ? {} : { width: 108 },
  };
});
