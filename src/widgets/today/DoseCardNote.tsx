import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../shared/theme/palette';
import { sizes, spacing } from '../../shared/theme/tokens';
import { AppText } from '../../shared/ui/primitives/AppText';

type DoseCardNoteProps = {
  text: string;
  color?: ColorName;
};

export const DoseCardNote = ({ text, color = 'onSurfaceVariant' }: DoseCardNoteProps) => (
  <View style={styles.note}>
    <AppText color={color}>{text}</AppText>
  </View>
);

const styles = StyleSheet.create({
  note: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget, padding: spacing.sm },
});
