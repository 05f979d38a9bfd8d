import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { SwitchRow } from '../../shared/ui/lists/SwitchRow';

/** A `SwitchRow` among the fields of a card, whose padding replaces that of the row. */
export const CardSwitchRow = (props: ComponentProps<typeof SwitchRow>) => (
  <View style={styles.row}>
    <SwitchRow {...props} />
  </View>
);

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xl, marginVertical: -spacing.xs },
});
