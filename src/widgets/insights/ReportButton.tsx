import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { spacing } from '../../shared/theme/tokens';
import { useIsLargeText } from '../../shared/ui/accessibility/useIsLargeText';
import { Button } from '../../shared/ui/controls/Button';
import { IconButton } from '../../shared/ui/controls/IconButton';

/** The action of the app bar. At large text sizes the title needs the width of its label. */
export const ReportButton = () => {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const buttonProps = {
    icon: FileText,
    accessibilityLabel: t('openReport'),
    onPress: () => navigation.navigate('Report'),
  };

  return isLargeText ? (
    <IconButton {...buttonProps} color="primary" />
  ) : (
    <Button {...buttonProps} variant="tonal" isCompact label={t('report')} style={styles.button} />
  );
};

const styles = StyleSheet.create({
  button: { marginRight: spacing.sm },
});
