import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../shared/theme/tokens';
import { Avatar } from '../../../shared/ui/avatars/Avatar';
import { AppText } from '../../../shared/ui/primitives/AppText';
import type { CardRowOf } from '../dayItems';

const MESSAGE_AVATARS = {
  noDoses: { icon: CalendarOff, color: 'neutral' },
  unknownDoses: { icon: CalendarOff, color: 'neutral' },
  noDosesToday: { icon: HeartPulse, color: 'magenta' },
  allLogged: { icon: CalendarCheck, color: 'green' },
} as const;

type MessageRowProps = {
  row: CardRowOf<'message'>;
};

export const MessageRow = ({ row }: MessageRowProps) => {
  const { t } = useTranslation('today');
  return (
    <View style={styles.row}>
      <Avatar {...MESSAGE_AVATARS[row.message]} />
      <AppText color="onSurfaceVariant" isCentered>
        {t(`messages.${row.message}`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
});
