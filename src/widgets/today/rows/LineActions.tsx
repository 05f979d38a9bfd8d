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

/** The buttons below a `MedicationLine`. Their indent shrinks before they wrap. */
export const LineActions = ({ children, replacement }: LineActionsProps) => {
  const isReplaced = Boolean(replacement);
  const indent = useIsLargeText() ? 0 : TEXT_INSET - spacing.lg;
  return (
    <View style={styles.container}>
      <View style={[styles.indent, { width: indent }]} />
      <WrappingRow aria-hidden={isReplaced} style={[styles.buttons, isReplaced && styles.hidden]}>
        {children}
      </WrappingRow>
      {isReplaced && (
        <View style={[StyleSheet.absoluteFill, styles.replacement, { left: indent }]}>
          {replacement}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    marginLeft: spacing.lg,
    marginRight: spacing.sm,
    marginBottom: spacing.sm,
  },
  indent: { flexShrink: 1 },
  buttons: { flexGrow: 1, gap: 0, maxWidth: '100%' },
  hidden: { opacity: 0 },
  replacement: { justifyContent: 'center' },
});
