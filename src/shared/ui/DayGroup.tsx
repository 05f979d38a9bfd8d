import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DayGroupHeader, type DayGroupHeaderProps } from './DayGroupHeader';
import { DayGroupSegment } from './DayGroupSegment';

type DayGroupProps = DayGroupHeaderProps & {
  children: ReactNode;
};

export const DayGroup = ({ children, ...headerProps }: DayGroupProps) => (
  <View>
    <DayGroupHeader {...headerProps} />
    <DayGroupSegment isFirst isLast>
      {children}
    </DayGroupSegment>
  </View>
);
