import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Appbar } from 'react-native-paper';

import type { ColorName } from '../../theme/palette';
import { sizes, spacing } from '../../theme/tokens';
import { useIsLargeText } from '../accessibility/useIsLargeText';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';

/** The bar does not scroll, so a long title must leave room for the content. */
const MAX_TITLE_LINE_COUNT = 3;

type AppBarProps = {
  title: string;
  color: ColorName;
  onBack?: () => void;
  action?: ReactNode;
};

export const AppBar = ({ title, color, onBack, action }: AppBarProps) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  // Paper truncates a string title to one line.
  const wrappingTitle = (
    <AppText
      role="heading"
      numberOfLines={MAX_TITLE_LINE_COUNT}
      variant={onBack || isLargeText ? 'title' : 'headline'}
      color={color}
    >
      {title}
    </AppText>
  );
  return (
    <Appbar style={styles.bar}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          color={color}
          accessibilityLabel={t('back')}
          onPress={onBack}
        />
      )}
      <Appbar.Content title={wrappingTitle} />
      {action}
    </Appbar>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: 'auto',
    minHeight: sizes.touchTarget + spacing.sm,
    backgroundColor: 'transparent',
  },
});
