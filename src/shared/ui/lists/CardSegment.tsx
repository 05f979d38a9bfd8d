import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';

type CardSegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One slice of a card, so that the rows of a virtualised list look like a single card. */
export const CardSegment = ({ isFirst, isLast, children }: CardSegmentProps) => {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        { backgroundColor: colors.surfaceContainerLow },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  first: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.sm,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
