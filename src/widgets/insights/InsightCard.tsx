import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../shared/ui/layout/Card';
import { AppText } from '../../shared/ui/primitives/AppText';
import { LargeValue } from './LargeValue';

type InsightCardProps = {
  title: string;
  /** Null when there is not enough data. `summary` then says what is needed. */
  value: string | number | null;
  unit?: string;
  summary: string;
  children?: ReactNode;
};

export const InsightCard = ({ title, value, unit, summary, children }: InsightCardProps) => (
  <Card title={title}>
    <View>
      {value !== null && <LargeValue value={value} unit={unit} />}
      <AppText color="onSurfaceVariant">{summary}</AppText>
    </View>
    {children}
  </Card>
);
