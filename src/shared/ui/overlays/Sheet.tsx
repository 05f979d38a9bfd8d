import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectionTiming } from '../../theme/motion';
import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';
import { Overlay } from './Overlay';
import { SheetContext } from './SheetContext';

// The library's default background presents itself to screen readers as a slider.
const SheetBackground = ({ style }: BottomSheetBackgroundProps) => {
  const { colors } = useAppTheme();
  return (
    <View style={[style, styles.background, { backgroundColor: colors.surfaceContainerLow }]} />
  );
};

/** The header does not scroll, so a long title must leave room for the content. */
const MAX_TITLE_LINE_COUNT = 4;

/** The draggable part of a sheet. BottomSheet passes no custom props to it, hence the context. */
const SheetHeader = () => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const sheet = use(SheetContext);

  return (
    sheet && (
      <View style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.outline }]} />
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            variant="title"
            numberOfLines={MAX_TITLE_LINE_COUNT}
            style={styles.title}
          >
            {sheet.title}
          </AppText>
          <IconButton icon={X} accessibilityLabel={t('close')} onPress={sheet.onClose} />
        </View>
      </View>
    )
  );
};

/** `list` has no horizontal padding and no gap, for rows that bring their own. */
export type SheetVariant = 'padded' | 'list';

type SheetProps = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  variant?: SheetVariant;
  /** Mounted only while the sheet is open. `Overlay` describes the limits of its portal. */
  children: ReactNode;
};

export const Sheet = ({ isOpen, onClose, title, variant = 'padded', children }: SheetProps) => {
  const insets = useSafeAreaInsets();
  // A new key reopens a sheet that was dragged down while its owner keeps `isOpen` true.
  const [dragCloseCount, setDragCloseCount] = useState(0);

  if (!isOpen) {
    return null;
  }

  const handleDragClose = () => {
    setDragCloseCount(count => count + 1);
    onClose();
  };

  return (
    <Overlay onClose={onClose}>
      <SheetContext value={{ title, onClose }}>
        <View role="dialog" aria-modal aria-label={title} style={styles.container}>
          <BottomSheet
            key={dragCloseCount}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animationConfigs={selectionTiming}
            backgroundComponent={SheetBackground}
            handleComponent={SheetHeader}
            // Panning the content would take the gesture from picker wheels.
            enableContentPanningGesture={false}
            enablePanDownToClose
            keyboardBlurBehavior="restore"
            topInset={insets.top + spacing.lg}
            onClose={handleDragClose}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                style={[
                  variant === 'padded' && styles.padded,
                  { paddingBottom: insets.bottom + spacing.lg },
                ]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </SheetContext>
    </Overlay>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1, pointerEvents: 'box-none' },
  background: { borderTopLeftRadius: radii.surface, borderTopRightRadius: radii.surface },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: radii.full },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  title: { flex: 1, marginVertical: spacing.sm },
});
