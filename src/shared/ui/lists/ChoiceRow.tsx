import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../primitives/AppText';
import type { ChoiceProps, IconComponent, OptionValue } from '../primitives/types';
import { ChoiceList } from './ChoiceList';
import { SheetRow } from './SheetRow';

type ChoiceRowProps<Value extends OptionValue> = Omit<ChoiceProps<Value>, 'accessibilityLabel'> & {
  icon?: IconComponent;
  label: string;
  /** Precedes the options in the sheet. */
  description?: string;
};

/** A setting row with a sheet of `options`. A tap on one calls `onChange` and closes the sheet. */
export const ChoiceRow = <Value extends OptionValue>({
  icon,
  label,
  description,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>) => (
  <SheetRow
    icon={icon}
    label={label}
    value={options.find(option => option.value === value)?.label}
    sheetVariant="list"
  >
    {closeSheet => (
      <>
        {description !== undefined && (
          <AppText color="onSurfaceVariant" style={styles.description}>
            {description}
          </AppText>
        )}
        <ChoiceList
          accessibilityLabel={label}
          options={options}
          value={value}
          onChange={selectedValue => {
            closeSheet();
            onChange(selectedValue);
          }}
        />
      </>
    )}
  </SheetRow>
);

const styles = StyleSheet.create({
  description: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
