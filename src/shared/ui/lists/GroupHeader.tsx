import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppText } from '../primitives/AppText';

const SEPARATOR = ' · ';

type GroupHeaderProps = {
  title: string;
  countText?: string;
};

/** The tinted top of a group of `DayGroupSegment` rows. */
export const GroupHeader = ({ title, countText }: GroupHeaderProps) => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.header, { backgroundColor: colors.surfaceContainerHigh }]}>
      <AppText role="heading" variant="name" isCentered>
        {title}
        {countText !== undefined && (
          <AppText color="onSurfaceVariant">{SEPARATOR + countText}</AppText>
        )}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
