import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { CardSegment } from './CardSegment';

type DayGroupSegmentProps = {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
};

/** One slice of the card below a `DayGroupHeader`, for the rows of a virtualised list. */
export const DayGroupSegment = ({ isFirst, isLast, children }: DayGroupSegmentProps) => {
  const { colors } = useAppTheme();
  return (
    <View>
      {isFirst && (
        <View style={[styles.headerExtension, { backgroundColor: colors.surfaceContainerHigh }]} />
      )}
      <CardSegment isFirst={isFirst} isLast={isLast}>
        {children}
      </CardSegment>
    </View>
  );
};

const styles = StyleSheet.create({
  headerExtension: { position: 'absolute', top: 0, left: 0, right: 0, height: radii.card },
});
