import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatMedicationLabel } from '../../../features/medications/medication';
import { useMedications } from '../../../features/medications/medicationHooks';
import { findDuplicateByName } from '../../../features/medications/searchMedications';
import { useProfile } from '../../../features/profile/profileHooks';
import type { LabelSuggestion } from '../../../shared/services/labelLookup';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { Card } from '../../../shared/ui/layout/Card';
import { EditorTextField } from '../EditorTextField';
import { FieldPair } from '../FieldPair';
import { useEditorForm, USER_EDIT_OPTIONS } from '../useEditorForm';
import { LookupOffer } from './LookupOffer';
import { NameSuggestions } from './NameSuggestions';
import { StrengthField } from './StrengthField';

export const NameCard = () => {
  const { t } = useTranslation('editor');
  const { control, setValue } = useEditorForm();
  const { data: profile } = useProfile();
  const { data: medications = [] } = useMedications();
  const [id, name] = useWatch({ control, name: ['id', 'name'] });
  // Only typed text is looked up, never a stored or a suggested name.
  const [nameSource, setNameSource] = useState<'initial' | 'typed' | 'suggested'>('initial');
  const duplicate = findDuplicateByName(medications, { id, name });

  const handleNameChange = () => {
    setNameSource('typed');
    setValue('labelSetId', null, { shouldDirty: true });
  };

  const handleSelectSuggestion = (suggestion: LabelSuggestion) => {
    setNameSource('suggested');
    setValue('name', suggestion.name, USER_EDIT_OPTIONS);
    setValue('labelSetId', suggestion.labelSetId ?? null, USER_EDIT_OPTIONS);
    if (suggestion.strength !== undefined) {
      setValue('strength', suggestion.strength, USER_EDIT_OPTIONS);
    }
  };

  return (
    <Card>
      <FieldPair minWidths={[200, 120]}>
        <EditorTextField
          name="name"
          label={t('name.label')}
          placeholder={t('name.placeholder')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          onChangeText={handleNameChange}
        />
        <StrengthField />
      </FieldPair>
      {profile?.onlineLookup === 1 && nameSource !== 'initial' && (
        <NameSuggestions
          typedText={nameSource === 'typed' ? name : ''}
          onSelect={handleSelectSuggestion}
        />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          text={t('name.duplicate', {
            name: formatMedicationLabel(duplicate.name, duplicate.strength),
          })}
        />
      )}
      {profile && <LookupOffer profile={profile} />}
    </Card>
  );
};
