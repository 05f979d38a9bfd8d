import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, type ViewProps } from 'react-native';

import { DETAIL_SEPARATOR } from '../../../shared/locale/formatList';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { tones, type Tone } from '../../../shared/theme/tones';
import { useIsLargeText } from '../../../shared/ui/accessibility/useIsLargeText';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';
import { AppText } from '../../../shared/ui/primitives/AppText';
import { Icon } from '../../../shared/ui/primitives/Icon';
import type { IconComponent } from '../../../shared/ui/primitives/types';

const LINE_COUNT = 2;
const LARGE_TEXT_LINE_COUNT = 3;

type SummaryLineProps = Pick<ViewProps, 'style'> & {
  tone: Tone;
  icon: IconComponent;
  title: string;
  detail?: string;
  isExpanded: boolean;
  onPress: () => void;
};

/** The row to which a section or a banner collapses. */
export const SummaryLine = ({
  tone,
  icon,
  title,
  detail,
  isExpanded,
  onPress,
  style,
}: SummaryLineProps) => {
  const color = tones[tone].foreground;
  const lineCount = useIsLargeText() ? LARGE_TEXT_LINE_COUNT : LINE_COUNT;
  return (
    <AppPressable aria-expanded={isExpanded} onPress={onPress} style={[styles.line, style]}>
      <Icon icon={icon} color={color} />
      <AppText variant="name" color={color} numberOfLines={lineCount} style={styles.text}>
        {title}
        {detail !== undefined && (
          <AppText color="onSurfaceVariant">{DETAIL_SEPARATOR + detail}</AppText>
        )}
      </AppText>
      <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={sizes.smallIcon} />
    </AppPressable>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});
