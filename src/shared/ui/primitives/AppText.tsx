import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { typography, type TextVariant } from '../../theme/typography';
import { useAppTheme } from '../../theme/useAppTheme';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
};

export const AppText = ({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors } = useAppTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
