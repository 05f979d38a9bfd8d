import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme/tokens';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { TEXT_INSET } from './MedicationLine';

type LineActionsProps = {
  /** The buttons. They must be disabled while there is a `replacement`. */
  children: ReactNode;
  /** Shown over the hidden buttons, which keep the height of the row at any text size. */
  replacement?: ReactNode;
};

/** The buttons below a `MedicationLine`. */
export const LineActions = ({ children, replacement }: LineActionsProps) => {
  const isReplaced = Boolean(replacement);
  return (
    <View style={[styles.container, useIsLargeText() && styles.fullWidth]}>
      <WrappingRow aria-hidden={isReplaced} style={[styles.buttons, isReplaced && styles.hidden]}>
        {children}
      </WrappingRow>
      {isReplaced && (
        <View style={[StyleSheet.absoluteFill, styles.replacement]}>{replacement}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginLeft: TEXT_INSET, marginRight: spacing.sm, marginBottom: spacing.sm },
  fullWidth: { marginLeft: spacing.lg },
  buttons: { gap: 0 },
  hidden: { opacity: 0 },
  replacement: { justifyContent: 'center' },
});
