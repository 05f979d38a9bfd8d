import { useState, type ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../../shared/theme/tokens';
import { tones } from '../../../shared/theme/tones';
import { useAppTheme } from '../../../shared/theme/useAppTheme';
import { Banner } from '../../../shared/ui/feedback/Banner';
import { TONE_ICONS } from '../../../shared/ui/primitives/toneIcons';
import { SummaryLine } from '../rows/SummaryLine';

type CollapsibleBannerProps = ComponentProps<typeof Banner> & {
  title: string;
  /** Shows only the title, until the user taps it. */
  isCollapsed?: boolean;
};

export const CollapsibleBanner = ({ isCollapsed = false, ...props }: CollapsibleBannerProps) => {
  const { colors } = useAppTheme();
  const [wasOpened, setWasOpened] = useState(false);
  const { tone, icon = TONE_ICONS[tone], title } = props;

  if (wasOpened && !isCollapsed) {
    setWasOpened(false);
  }
  return (
    <View style={styles.container}>
      {isCollapsed && !wasOpened ? (
        <SummaryLine
          tone={tone}
          icon={icon}
          title={title}
          isExpanded={false}
          onPress={() => setWasOpened(true)}
          style={[styles.line, { backgroundColor: colors[tones[tone].container] }]}
        />
      ) : (
        <Banner {...props} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  line: { paddingHorizontal: spacing.md, borderRadius: radii.surface },
});
