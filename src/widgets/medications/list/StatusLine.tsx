import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '../../../shared/theme/palette';
import { spacing } from '../../../shared/theme/tokens';
import { typography } from '../../../shared/theme/typography';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { Icon } from '../../../shared/ui/primitives/Icon';
import type { IconComponent } from '../../../shared/ui/primitives/types';

const ICON_SIZE = 16;

type StatusLineProps = {
  icon: IconComponent;
  color: ColorName;
  text: string;
};

export const StatusLine = ({ icon, color, text }: StatusLineProps) => {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.line}>
      <View style={[styles.icon, { height: typography.label.lineHeight * fontScale }]}>
        <Icon icon={icon} color={color} size={ICON_SIZE} />
      </View>
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  icon: { justifyContent: 'center' },
  text: { flex: 1 },
});
