import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../../theme/tokens';
import { tones, type Tone } from '../../theme/tones';
import { useAppTheme } from '../../theme/useAppTheme';
import { useAnnouncement } from '../accessibility/useAnnouncement';
import { AppText } from '../primitives/AppText';
import { Icon } from '../primitives/Icon';
import type { IconComponent } from '../primitives/types';
import { Overlay } from './Overlay';

const MAX_WIDTH = 400;
const ICON_SIZE = 40;

// The dark theme's error colour is pale, and a warning must be red in both themes.
const HEADER_TONES: typeof tones = {
  ...tones,
  error: { ...tones.error, foreground: 'alert', onSolid: 'onAlert' },
};

type DialogHeaderProps = {
  title: string;
  /** Fills the header with the tone's solid colour and shows `icon` above the title. */
  tone?: Tone;
  icon?: IconComponent;
};

const DialogHeader = ({ title, tone, icon = TriangleAlert }: DialogHeaderProps) => {
  const { colors } = useAppTheme();
  const foreground = tone ? HEADER_TONES[tone].onSolid : 'onSurface';
  useAnnouncement(title);
  return (
    <View
      style={[
        styles.header,
        tone ? { backgroundColor: colors[HEADER_TONES[tone].foreground] } : styles.plainHeader,
      ]}
    >
      {tone && <Icon icon={icon} color={foreground} size={ICON_SIZE} />}
      <AppText role="heading" variant="title" color={foreground} isCentered style={styles.title}>
        {title}
      </AppText>
    </View>
  );
};

type DialogProps = DialogHeaderProps & {
  isOpen: boolean;
  onClose: () => void;
  text?: string;
  /** Mounted only while the dialog is open. `Overlay` describes the limits of its portal. */
  children?: ReactNode;
  /** Stacked below the content. */
  buttons?: ReactNode;
};

export const Dialog = ({
  isOpen,
  onClose,
  text,
  children,
  buttons,
  ...headerProps
}: DialogProps) => {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  if (!isOpen) {
    return null;
  }

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            styles.safeArea,
            { marginTop: insets.top, marginBottom: insets.bottom },
          ]}
        >
          <View
            role="dialog"
            aria-modal
            aria-label={headerProps.title}
            style={[styles.dialog, { backgroundColor: colors.surfaceContainerLow }]}
          >
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              <DialogHeader {...headerProps} />
              <View style={styles.content}>
                {text !== undefined && <AppText isCentered>{text}</AppText>}
                {children}
                {Boolean(buttons) && <View style={styles.buttons}>{buttons}</View>}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  safeArea: { alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderRadius: radii.surface,
    overflow: 'hidden',
  },
  header: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  title: { alignSelf: 'stretch' },
  plainHeader: { paddingBottom: 0 },
  content: { gap: spacing.md, padding: spacing.xl, paddingTop: spacing.lg },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
