import { addDays } from 'date-fns/addDays';
import Flame from 'lucide-react-native/icons/flame';
import Heart from 'lucide-react-native/icons/heart';
import Trophy from 'lucide-react-native/icons/trophy';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUpdateMeMutation } from '../../data/api/account';
import { useCurrentUser } from '../../data/useCurrentUser';
import { formatClock, formatDate } from '../../format/time';
import { useServices } from '../../services/ServicesContext';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { DateField } from '../DateField';
import { Field } from '../Field';
import { OptionCard } from '../OptionCard';
import { FormTextField } from '../TextField';
import { SingleChoiceField } from './ChoiceFields';
import { ClearanceNotice } from './ClearanceNotice';
import { parseTargetTimeSec } from './parseTargetTime';
import { ProfileForm, useFormValue } from './ProfileForm';

const GOALS = [
  { type: 'health', icon: Heart, tone: 'tempo' },
  { type: 'fitness', icon: Flame, tone: 'intervals' },
  { type: 'performance', icon: Trophy, tone: 'strength' },
];
const EXAMPLE_TIMES = { '5k': '27:30', '10k': '52:00', '21k': '1:55:00', '42k': '4:00:00' };
const TYPICAL_DAYS_TO_RACE = 16 * 7;

function toGoal({ type, targetDistance, targetTimeSec, raceDate }) {
  if (type !== 'performance') {
    return { type };
  }
  return {
    type,
    targetDistance,
    targetTimeSec: parseTargetTimeSec(targetTimeSec, targetDistance) ?? undefined,
    raceDate: raceDate || undefined,
  };
}

function RaceFields({ form }) {
  const { t } = useTranslation('onboarding');
  const { clock } = useServices();
  const { allowedTargetDistances } = useCurrentUser();
  const distanceField = useFormValue(
    form,
    'targetDistance',
    value => value !== null || t('chooseOne'),
  );
  const raceDateField = useFormValue(form, 'raceDate');
  const example = EXAMPLE_TIMES[distanceField.value ?? '10k'];
  const distanceOptions = Object.keys(EXAMPLE_TIMES).map(value => ({
    value,
    label: t(`raceDistances.${value}`),
    isDisabled: !allowedTargetDistances.includes(value),
  }));

  function validateTime(text, { targetDistance }) {
    const isSkipped = text.trim() === '' || targetDistance === null;
    return (
      isSkipped ||
      parseTargetTimeSec(text, targetDistance) !== null ||
      t('goal.timeInvalid', { example })
    );
  }

  return (
    <>
      <SingleChoiceField
        label={t('goal.distance')}
        hint={
          distanceOptions.some(option => option.isDisabled) ? t('goal.distanceAgeHint') : undefined
        }
        options={distanceOptions}
        {...distanceField}
      />
      <FormTextField
        control={form.control}
        name="targetTimeSec"
        label={t('goal.time')}
        hint={t('goal.timeHint', { example })}
        keyboardType="numbers-and-punctuation"
        rules={{ validate: validateTime }}
      />
      <DateField
        label={t('goal.raceDate')}
        placeholder={t('goal.noRace')}
        initialDate={formatDate(addDays(clock.now(), TYPICAL_DAYS_TO_RACE), 'iso')}
        minimumDate={formatDate(addDays(clock.now(), 1), 'iso')}
        {...raceDateField}
      />
      {raceDateField.value ? (
        <Button
          variant="link"
          isSmall
          title={t('goal.clearRaceDate')}
          onPress={() => raceDateField.onChange('')}
        />
      ) : null}
    </>
  );
}

/** @param {{frame: import('./ProfileForm').FormFrame}} props */
export function GoalForm({ frame }) {
  const { t } = useTranslation('onboarding');
  const { colors } = useTheme();
  const { goal, allowedGoals, allowsWeightLossWording } = useCurrentUser();
  const [updateMe] = useUpdateMeMutation();
  const { clock } = useServices();
  const hasRaceAhead = goal?.raceDate >= formatDate(clock.now(), 'iso');
  const form = useForm({
    defaultValues: {
      type: goal?.type ?? null,
      targetDistance: goal?.targetDistance ?? null,
      targetTimeSec: goal?.targetTimeSec ? formatClock(goal.targetTimeSec) : '',
      raceDate: hasRaceAhead ? goal.raceDate : '',
    },
  });
  const typeField = useFormValue(form, 'type', value => value !== null || t('chooseOne'));
  const context = allowsWeightLossWording ? 'weightLoss' : undefined;

  return (
    <ProfileForm
      frame={frame}
      form={form}
      title={t('goal.title')}
      subtitle={t('goal.subtitle')}
      onSave={values => updateMe({ meUpdate: { goal: toGoal(values) } })}
    >
      <ClearanceNotice />
      <Field error={typeField.error}>
        {GOALS.map(({ type, icon, tone }) => (
          <OptionCard
            key={type}
            icon={icon}
            tint={colors.blocks[tone]}
            title={t(`goals.${type}`)}
            subtitle={t(`goal.descriptions.${type}`, { context })}
            isSelected={type === typeField.value}
            isDisabled={!allowedGoals.includes(type)}
            onPress={() => typeField.onChange(type)}
          />
        ))}
      </Field>
      {typeField.value === 'performance' ? <RaceFields form={form} /> : null}
    </ProfileForm>
  );
}
