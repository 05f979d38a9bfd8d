import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { findDuplicateByName } from '../../../features/medications/searchMedications';
import { useMedications } from '../../../features/medications/medicationHooks';
import { useProfile } from '../../../features/profile/profileHooks';
import type { LabelSuggestion } from '../../../shared/services/labelLookup';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { Card } from '../../../shared/ui/layout/Card';
import { EditorTextField } from '../EditorTextField';
import { useEditorForm } from '../useEditorForm';
import { LookupOffer } from './LookupOffer';
import { NameSuggestions } from './NameSuggestions';

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

type NameCardProps = {
  medicationId: string;
};

export const NameCard = ({ medicationId }: NameCardProps) => {
  const { t } = useTranslation('editor');
  const { control, setValue } = useEditorForm();
  const { data: profile } = useProfile();
  const { data: medications = [] } = useMedications();
  const name = useWatch({ control, name: 'name' });
  // Only typed text is looked up, never a stored or a suggested name.
  const [isNameTyped, setIsNameTyped] = useState(false);
  const duplicate = findDuplicateByName(medications, { id: medicationId, name });

  const handleNameChange = () => {
    setIsNameTyped(true);
    setValue('labelSetId', null, { shouldDirty: true });
  };

  const handleSelectSuggestion = (suggestion: LabelSuggestion) => {
    setIsNameTyped(false);
    setValue('name', suggestion.name, USER_EDIT_OPTIONS);
    setValue('labelSetId', suggestion.labelSetId ?? null, USER_EDIT_OPTIONS);
    if (suggestion.strength !== undefined) {
      setValue('strength', suggestion.strength, USER_EDIT_OPTIONS);
    }
  };

  return (
    <Card>
      <EditorTextField
        name="name"
        label={t('name.label')}
        placeholder={t('name.placeholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={handleNameChange}
      />
      {profile?.onlineLookup === 1 && (
        <NameSuggestions typedText={isNameTyped ? name : ''} onSelect={handleSelectSuggestion} />
      )}
      {duplicate && <Banner tone="warning" text={t('name.duplicate', { name: duplicate.name })} />}
      <EditorTextField
        name="strength"
        label={t('strength.label')}
        placeholder={t('strength.placeholder')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {profile && <LookupOffer profile={profile} />}
    </Card>
  );
};
