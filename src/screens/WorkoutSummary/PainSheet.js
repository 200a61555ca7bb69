import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { SwitchRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';

const AREAS = ['knee', 'calf', 'foot', 'shin', 'hip', 'back', 'shoulder'];

/**
 * Edits the pain and symptoms of `feedback`. Emergency advice appears before saving, so that it
 * needs no connection.
 * @param {object} props
 * @param {import('../../data/generated/schema').WorkoutFeedback} props.feedback
 * @param {(feedback: object) => void} props.onChange
 */
export function PainSheet({ isVisible, feedback, isSaving, onChange, onSave, onClose }) {
  const { t } = useTranslation('workout');
  const { painArea, isPainSharp = false, hasWarningSymptoms = false } = feedback;

  return (
    <Sheet isVisible={isVisible} title={t('feedback.areaLabel')} onClose={onClose}>
      <ChipGroup label={t('feedback.areaLabel')}>
        <Chip
          role="radio"
          label={t('feedback.noPain')}
          isSelected={!painArea}
          onPress={() => onChange({ ...feedback, painArea: undefined, isPainSharp: undefined })}
        />
        {AREAS.map(area => (
          <Chip
            key={area}
            role="radio"
            label={t(`bodyAreas.${area}`)}
            isSelected={area === painArea}
            onPress={() => onChange({ ...feedback, painArea: area })}
          />
        ))}
      </ChipGroup>
      <Card isList>
        {painArea ? (
          <SwitchRow
            title={t('feedback.sharp')}
            isOn={isPainSharp}
            onChange={isOn => onChange({ ...feedback, isPainSharp: isOn })}
          />
        ) : null}
        <SwitchRow
          title={t('feedback.symptoms')}
          isOn={hasWarningSymptoms}
          onChange={isOn => onChange({ ...feedback, hasWarningSymptoms: isOn })}
        />
      </Card>
      {hasWarningSymptoms ? <Notice tone="danger" message={t('feedback.emergency')} /> : null}
      <Button title={t('save')} isLoading={isSaving} onPress={onSave} />
    </Sheet>
  );
}
