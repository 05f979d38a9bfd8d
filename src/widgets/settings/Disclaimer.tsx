import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../shared/theme/tokens';
import { Avatar } from '../../shared/ui/avatars/Avatar';
import { AppText } from '../../shared/ui/primitives/AppText';

const DISCLAIMER_ITEMS = [
  { key: 'purpose', icon: Info, color: 'blue' },
  { key: 'readings', icon: HeartPulse, color: 'magenta' },
  { key: 'advice', icon: Stethoscope, color: 'teal' },
] as const;

export const Disclaimer = () => {
  const { t } = useTranslation('onboarding');
  return (
    <View style={styles.list}>
      {DISCLAIMER_ITEMS.map(({ key, icon, color }) => (
        <View key={key} accessible style={styles.item}>
          <Avatar icon={icon} color={color} />
          <View style={styles.texts}>
            <AppText variant="name">{t(`disclaimer.${key}.title`)}</AppText>
            <AppText color="onSurfaceVariant">{t(`disclaimer.${key}.text`)}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
