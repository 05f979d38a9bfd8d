import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { NamedDose } from '../../../features/doses/dose';
import { formatMedicationLabel } from '../../../features/medications/medication';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { MedicationAvatar } from '../../../shared/ui/avatars/MedicationAvatar';
import { RowTitle } from '../../../shared/ui/lists/RowTitle';
import { AppPressable } from '../../../shared/ui/primitives/AppPressable';

const AVATAR_SIZE = 36;

/** The distance from the left edge of a card to the text of its lines. */
export const TEXT_INSET = spacing.lg + AVATAR_SIZE + spacing.md;

type MedicationLineProps = {
  medication: Pick<NamedDose, 'name' | 'strength' | 'form' | 'color'>;
  amount?: string;
  accessibilityLabel?: string;
  /** The lines below the name. */
  children?: ReactNode;
  onPress?: () => void;
};

export const MedicationLine = ({
  medication: { name, strength, form, color },
  amount,
  accessibilityLabel,
  children,
  onPress,
}: MedicationLineProps) => {
  const content = (
    <>
      <MedicationAvatar form={form} color={color} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <RowTitle title={formatMedicationLabel(name, strength)} suffix={amount} />
        {children}
      </View>
    </>
  );
  return onPress ? (
    <AppPressable aria-label={accessibilityLabel} onPress={onPress} style={styles.line}>
      {content}
    </AppPressable>
  ) : (
    <View accessible style={styles.line}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: (sizes.touchTarget - AVATAR_SIZE) / 2,
  },
  texts: { flex: 1, justifyContent: 'center' },
});
