import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { typography } from '../../theme/typography';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { AppText } from '../primitives/AppText';

type FieldMessageProps = {
  hint?: string;
  /** Replaces `hint` and is announced. */
  error?: string;
  counter?: string;
};

/** The line below a control. Its height is reserved, so that an error does not move the form. */
export const FieldMessage = ({ hint, error, counter }: FieldMessageProps) => {
  useAnnouncement(error);
  return (
    <View style={styles.line}>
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
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.md, minHeight: typography.caption.lineHeight },
  message: { flex: 1 },
});
