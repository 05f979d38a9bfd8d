import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatList, joinDetails } from '../../locale/formatList';
import { spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { useIsLargeText } from '../accessibility/useIsLargeText';
import { AppPressable } from '../primitives/AppPressable';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { RowTitle } from './RowTitle';

/** Fits "12:00 PM" at a font scale of 1. */
const TIME_COLUMN_WIDTH = 72;
const STATE_ICON_SIZE = 16;

type TimelineRowProps = {
  time: string;
  stateLabel: string;
  stateIcon?: IconComponent;
  tone: Tone;
  title: string;
  titleSuffix?: string | null;
  titleLineLimit?: number;
  detail?: string;
  avatar: ReactNode;
  onPress: () => void;
};

export const TimelineRow = ({
  time,
  stateLabel,
  stateIcon,
  tone,
  title,
  titleSuffix,
  titleLineLimit,
  detail,
  avatar,
  onPress,
}: TimelineRowProps) => {
  const { colors } = useAppTheme();
  const { fontScale } = useWindowDimensions();
  const hasTimeColumn = !useIsLargeText();
  const stateColor = tones[tone].foreground;
  const spokenDetail = joinDetails([detail, titleSuffix]);
  const timeText = (
    <AppText variant="name" color="onSurfaceVariant" isCentered={hasTimeColumn}>
      {time}
    </AppText>
  );

  return (
    <AppPressable
      aria-label={formatList(compact([title, time, stateLabel, spokenDetail]))}
      onPress={onPress}
      style={styles.row}
    >
      {hasTimeColumn && (
        <>
          <View style={{ minWidth: TIME_COLUMN_WIDTH * fontScale }}>{timeText}</View>
          <View style={[styles.hairline, { backgroundColor: colors.outlineVariant }]} />
        </>
      )}
      <View style={styles.texts}>
        {!hasTimeColumn && timeText}
        <View style={styles.state}>
          {stateIcon && <Icon icon={stateIcon} color={stateColor} size={STATE_ICON_SIZE} />}
          <AppText variant="label" color={stateColor} style={styles.texts}>
            {stateLabel}
          </AppText>
        </View>
        <RowTitle title={title} suffix={titleSuffix} lineLimit={titleLineLimit} />
        {Boolean(detail) && (
          <AppText variant="caption" color="onSurfaceVariant">
            {detail}
          </AppText>
        )}
      </View>
      {avatar}
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  hairline: { alignSelf: 'stretch', width: 1, marginRight: spacing.xs },
  texts: { flex: 1 },
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
