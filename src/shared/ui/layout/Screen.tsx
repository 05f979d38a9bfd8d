import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { AppBar } from './AppBar';
import { GradientBackground, StatusBarBackground } from './GradientBackground';
import { ScreenStatusBar } from './ScreenStatusBar';

/** Keeps the error line of the focused field visible above the keyboard. */
const FOCUSED_FIELD_MARGIN = sizes.touchTarget;

type ScreenProps = {
  /** Shows the app bar, with `onBack` before the title and `action` after it. */
  title?: string;
  onBack?: () => void;
  action?: ReactNode;
  /** A gradient header in place of the app bar. It handles the top inset and scrolls away. */
  header?: ReactNode;
  background?: 'page' | 'gradient';
  /** Pass false when `children` hold their own list or fill the screen. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Stays pinned below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

export const Screen = ({
  title,
  onBack,
  action,
  header,
  background = 'page',
  isScrollable = true,
  scrollRef,
  footer,
  children,
}: ScreenProps) => {
  const { colors, dark: isDark } = useAppTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  const hasHeader = Boolean(header);
  const isGradient = background === 'gradient';
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.fill, safeAreaStyle, { backgroundColor: colors.surface }]}>
      <ScreenStatusBar
        barStyle={isDark || isGradient || hasHeader ? 'light-content' : 'dark-content'}
      />
      {isGradient && <GradientBackground />}
      {title !== undefined && (
        <AppBar
          title={title}
          color={isGradient ? 'onGradient' : 'onSurface'}
          onBack={onBack}
          action={action}
        />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
          style={styles.fill}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={styles.scrollBody}>
            {header}
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.plainBody}>
          {header}
          {children}
        </View>
      )}
      {hasHeader && isScrolled && <StatusBarBackground />}
      {Boolean(footer) && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, !isGradient && { backgroundColor: colors.surface }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  scrollBody: { flexGrow: 1, gap: spacing.lg, paddingBottom: spacing.lg },
  plainBody: { flex: 1, gap: spacing.lg },
  footer: { gap: spacing.sm, padding: spacing.md },
});
