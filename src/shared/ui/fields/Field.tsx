import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { AppText } from '../primitives/AppText';
import { FieldMessage } from './FieldMessage';

export type FieldTexts = {
  label: string;
  hint?: string;
  error?: string;
};

type FieldProps = FieldTexts & {
  counter?: string;
  children: ReactNode;
};

/** Puts a label above a control and its hint or error below. */
export const Field = ({ label, children, ...messageProps }: FieldProps) => (
  <View style={styles.field}>
    <AppText variant="label" color="onSurfaceVariant">
      {label}
    </AppText>
    {children}
    <FieldMessage {...messageProps} />
  </View>
);

const styles = StyleSheet.create({
  // The reserved message line already separates fields, so it takes up part of the parent's gap.
  field: { gap: spacing.xs, marginBottom: -spacing.xs },
});
