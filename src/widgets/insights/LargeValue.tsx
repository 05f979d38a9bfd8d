import { StyleSheet } from 'react-native';

import type { ColorName } from '../../shared/theme/palette';
import { typography } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/primitives/AppText';

/** The value is large already. Scaling it further would break it across lines. */
const MAX_FONT_SCALE = 1.2;

type LargeValueProps = {
  value: string | number;
  unit?: string;
  color?: ColorName;
};

export const LargeValue = ({ value, unit, color }: LargeValueProps) => (
  <AppText variant="measurement" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
    {value}
    {unit !== undefined && (
      <AppText variant="title" color={color ?? 'onSurfaceVariant'} style={styles.unit}>
        {` ${unit}`}
      </AppText>
    )}
  </AppText>
);

const styles = StyleSheet.create({
  // A smaller line height in nested text would clip the value on Android.
  unit: { lineHeight: typography.measurement.lineHeight },
});
