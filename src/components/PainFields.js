import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { BODY_AREAS } from '../format/exercise';
import { Card } from './Card';
import { Chip, ChipGroup } from './Chip';
import { SwitchRow } from './ListRow';
import { Notice } from './Notice';

/** @typedef {{painArea?: string, isPainSharp?: boolean, hasWarningSymptoms?: boolean}} PainAnswers */

/** What to do about chest pain or fainting. It needs no connection. */
export function EmergencyAdvice() {
  const { t } = useTranslation('training');
  return (
    <Notice
      tone="danger"
      icon={Siren}
      title={t('emergency.title')}
      message={t('emergency.message')}
    />
  );
}

/**
 * Asks about pain and warning symptoms. Emergency advice appears at once, before any saving.
 * @param {{answers: PainAnswers, onChange: (answers: PainAnswers) => void}} props Other
 *   properties of `answers` are passed on unchanged.
 */
export function PainFields({ answers, onChange }) {
  const { t } = useTranslation('training');
  const { painArea, isPainSharp = false, hasWarningSymptoms = false } = answers;
  const changeAnswers = changes => onChange({ ...answers, ...changes });

  return (
    <>
      <ChipGroup label={t('pain.area')}>
        <Chip
          role="radio"
          label={t('pain.none')}
          isSelected={!painArea}
          onPress={() => changeAnswers({ painArea: undefined, isPainSharp: undefined })}
        />
        {BODY_AREAS.map(area => (
          <Chip
            key={area}
            role="radio"
            label={t(`bodyAreas.${area}`)}
            isSelected={area === painArea}
            onPress={() => changeAnswers({ painArea: area })}
          />
        ))}
      </ChipGroup>
      {/* Above its switch, because the space below can be off screen. */}
      {hasWarningSymptoms ? <EmergencyAdvice /> : null}
      <Card isList>
        {painArea ? (
          <SwitchRow
            title={t('pain.sharp')}
            isOn={isPainSharp}
            onChange={isOn => changeAnswers({ isPainSharp: isOn })}
          />
        ) : null}
        <SwitchRow
          title={t('pain.symptoms')}
          isOn={hasWarningSymptoms}
          onChange={isOn => changeAnswers({ hasWarningSymptoms: isOn })}
        />
      </Card>
    </>
  );
}
