import { StyleSheet, View } from 'react-native';

import type { DoseStatus } from '../../features/doses/doseStatus';
import { spacing } from '../../shared/theme/tokens';
import { tones } from '../../shared/theme/tones';
import { AppText } from '../../shared/ui/primitives/AppText';
import { Icon } from '../../shared/ui/primitives/Icon';
import { DOSE_STATUS_STYLES } from './doseStatusStyles';

const ICON_SIZE = 16;

type DoseStatusLabelProps = {
  status: DoseStatus;
  text: string;
};

export const DoseStatusLabel = ({ status, text }: DoseStatusLabelProps) => {
  const { tone, icon } = DOSE_STATUS_STYLES[status];
  const color = tones[tone].foreground;
  return (
    <View style={styles.row}>
      <Icon icon={icon} color={color} size={ICON_SIZE} />
      <AppText variant="label" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
