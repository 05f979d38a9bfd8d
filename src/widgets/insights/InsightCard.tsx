import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { typography } from '../../shared/theme/typography';
import { AppText } from '../../shared/ui/AppText';
import { Card } from '../../shared/ui/Card';

/** The value is large already. Scaling it further would break it across lines. */
const MAX_VALUE_FONT_SCALE = 1.25;

type InsightCardProps = {
  title: string;
  /** Null when there is not enough data. `summary` then says what is needed. */
  value: string | number | null;
  unit?: string;
  summary: string;
  children?: ReactNode;
};

export const InsightCard = ({ title, value, unit, summary, children }: InsightCardProps) => (
  <Card title={title} style={styles.card}>
    <View>
      {value !== null && (
        <AppText variant="measurement" maxFontSizeMultiplier={MAX_VALUE_FONT_SCALE}>
          {value}
          {unit !== undefined && (
            <AppText
              variant="title"
              color="onSurfaceVariant"
              style={styles.unit}
            >{` ${unit}`}</AppText>
          )}
        </AppText>
      )}
      <AppText color="onSurfaceVariant">{summary}</AppText>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xl },
  // A smaller line height in nested text would clip the value on Android.
  unit: { lineHeight: typography.measurement.lineHeight },
});
