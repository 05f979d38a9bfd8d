import { useTranslation } from 'react-i18next';

import { READING_CONTEXTS, type ReadingContext } from '../../shared/database/enums';
import { ChoiceChips } from '../../shared/ui/controls/ChoiceChips';

type ContextChipsProps = {
  value: ReadingContext;
  onChange: (context: ReadingContext) => void;
};

export const ContextChips = ({ value, onChange }: ContextChipsProps) => {
  const { t } = useTranslation('measure');
  return (
    <ChoiceChips
      accessibilityLabel={t('context')}
      options={READING_CONTEXTS.map(context => ({
        value: context,
        label: t(`contexts.${context}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
};
