import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayHeading } from '../../locale/formatDateTime';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import type { CalendarDate } from '../../time/calendarDate';
import { useToday } from '../../time/useNow';
import { AppText } from '../primitives/AppText';
import { CardSegment } from './CardSegment';

type DayGroupHeaderProps = {
  date: CalendarDate;
};

/** The tinted top of the card of one date. */
export const DayGroupHeader = ({ date }: DayGroupHeaderProps) => {
  const { colors } = useAppTheme();
  const today = useToday();

  return (
    <View style={[styles.header, { backgroundColor: colors.surfaceContainerHigh }]}>
      <AppText role="heading" variant="name" isCentered>
        {formatDayHeading(date, today)}
      </AppText>
    </View>
  );
};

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
  header: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
