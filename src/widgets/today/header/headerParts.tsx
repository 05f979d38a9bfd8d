import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme/tokens';
import { IconButton } from '../../../shared/ui/controls/IconButton';

export const HeaderRow = ({ children }: { children: ReactNode }) => (
  <View style={styles.row}>{children}</View>
);

export const HeaderIconButton = (props: ComponentProps<typeof IconButton>) => (
  <IconButton {...props} color="onGradient" backgroundColor="gradientOverlay" />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
