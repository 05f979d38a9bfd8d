import type { FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicationValues } from '../../features/medications/form/formValues';
import { Card } from '../../shared/ui/layout/Card';
import { EditorTextField } from './EditorTextField';
import { NameCard } from './name/NameCard';
import { StrengthField } from './name/StrengthField';
import { AppearanceCard } from './options/AppearanceCard';
import { EffectiveDateCard } from './options/EffectiveDateCard';
import { EffectiveDateField } from './options/EffectiveDateField';
import { LimitsCard } from './options/LimitsCard';
import { ReminderStyleCard } from './options/ReminderStyleCard';
import { StockCard } from './options/StockCard';
import { ScheduleList } from './schedule/ScheduleList';

type EditorCardsProps = {
  onScrollToField: (name: FieldPath<MedicationValues>) => void;
};

/** Every field, the most used first. */
export const AllFieldCards = ({ onScrollToField }: EditorCardsProps) => {
  const { t } = useTranslation('editor');
  return (
    <>
      <NameCard />
      <ScheduleList canChangeUnit onScrollToField={onScrollToField} />
      <EffectiveDateCard />
      <Card>
        <EditorTextField
          name="instructions"
          label={t('instructions.label')}
          placeholder={t('instructions.placeholder')}
          multiline
        />
        <EditorTextField
          name="purpose"
          label={t('purpose.label')}
          placeholder={t('purpose.placeholder')}
        />
      </Card>
      <AppearanceCard />
      <StockCard />
      <LimitsCard />
      <ReminderStyleCard />
    </>
  );
};

/** The fields that a changed prescription needs. */
export const DoseChangeCards = ({ onScrollToField }: EditorCardsProps) => {
  const { t } = useTranslation('editor');
  return (
    <>
      <Card title={t('change.title')}>
        <EffectiveDateField />
      </Card>
      <ScheduleList canChangeUnit={false} onScrollToField={onScrollToField} />
      <Card>
        <StrengthField />
      </Card>
      <LimitsCard />
    </>
  );
};
