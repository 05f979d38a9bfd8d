import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing } from '../../../shared/theme/tokens';
import { tones } from '../../../shared/theme/tones';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { Button } from '../../../shared/ui/controls/Button';
import { WrappingRow } from '../../../shared/ui/layout/WrappingRow';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { Icon } from '../../../shared/ui/primitives/Icon';
import type { DayShortcut } from '../useDayNavigation';

type HeaderShortcutsProps = {
  /** Null hides the shortcut to yesterday. */
  missedYesterdayCount: number | null;
  hasAsNeeded: boolean;
  onOpen: (shortcut: DayShortcut) => void;
};

export const HeaderShortcuts = memo(
  ({ missedYesterdayCount, hasAsNeeded, onOpen }: HeaderShortcutsProps) => {
    const { t } = useTranslation('today');
    const { colors } = useAppTheme();
    const { foreground, container } = tones[missedYesterdayCount ? 'error' : 'success'];

    if (missedYesterdayCount === null && !hasAsNeeded) {
      return null;
    }
    return (
      <WrappingRow>
        {missedYesterdayCount !== null && (
          <AppPressable
            onPress={() => onOpen('missedYesterday')}
            style={[styles.missed, { backgroundColor: colors[container] }]}
          >
            <AppText variant="name" color={foreground} style={styles.missedText}>
              {t('header.missedYesterday', { count: missedYesterdayCount })}
            </AppText>
            <Icon icon={ChevronRight} color={foreground} size={sizes.smallIcon} />
          </AppPressable>
        )}
        {hasAsNeeded && (
          <Button
            variant="onGradient"
            isCompact
            // Both shortcuts fit one line of a small phone only without this icon.
            icon={missedYesterdayCount === null ? ArrowDown : undefined}
            label={t('headings.asNeeded')}
            onPress={() => onOpen('asNeeded')}
          />
        )}
      </WrappingRow>
    );
  },
);

const styles = StyleSheet.create({
  missed: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.surface,
  },
  missedText: { flexShrink: 1 },
});
