import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../../theme/palette';
import { sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../primitives/AppText';

type AppBarProps = {
  title: string;
  color: ColorName;
  onBack?: () => void;
};

export const AppBar = ({ title, color, onBack }: AppBarProps) => {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          color={color}
          accessibilityLabel={t('back')}
          onPress={onBack}
        />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'title' : 'headline'}
        color={color}
        style={[styles.title, !onBack && styles.rootTitle]}
      >
        {title}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    padding: spacing.xs,
  },
  title: { flex: 1 },
  rootTitle: { paddingHorizontal: spacing.md },
});
