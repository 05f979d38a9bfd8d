import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';

type GutterProps = {
  children: ReactNode;
};

/** Insets content that sits directly on the page. Cards span the screen's width without it. */
export const Gutter = ({ children }: GutterProps) => <View style={styles.gutter}>{children}</View>;

const styles = StyleSheet.create({
  gutter: { gap: spacing.md, paddingHorizontal: spacing.md },
});
