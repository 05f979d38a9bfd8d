import X from 'lucide-react-native/icons/x';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';
import { SheetContext } from './SheetContext';

/** The header does not scroll, so a long title must leave room for the content. */
const MAX_TITLE_LINE_COUNT = 4;

/** The draggable part of a sheet. BottomSheet passes no custom props to it, hence the context. */
export const SheetHeader = () => {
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

const styles = StyleSheet.create({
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
