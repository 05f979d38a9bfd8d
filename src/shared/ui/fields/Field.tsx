import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { AppText } from '../primitives/AppText';

export type FieldTexts = {
  label: string;
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
};

type FieldProps = FieldTexts & {
  counter?: string;
  children: ReactNode;
};

/** Puts a label above a control, and reserves a line below it so that an error moves nothing. */
export const Field = ({ label, hint, error, counter, children }: FieldProps) => {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText variant="label" color="onSurfaceVariant">
        {label}
      </AppText>
      {children}
      <View style={styles.messageLine}>
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'error' : 'onSurfaceVariant'}
          style={styles.message}
        >
          {error ?? hint}
        </AppText>
        {counter !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {counter}
          </AppText>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  // The reserved message line already separates fields, so it takes up part of the parent's gap.
  field: { gap: spacing.xs, marginBottom: -spacing.xs },
  messageLine: { flexDirection: 'row', gap: spacing.md, minHeight: typography.caption.lineHeight },
  message: { flex: 1 },
});
