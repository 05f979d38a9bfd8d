import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../shared/theme/tokens';
import { tones, type Tone } from '../../shared/theme/tones';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { AppText } from '../../shared/ui/AppText';

type DoseCardNoteProps = {
  text: string;
  /** Without a tone the note has no background. */
  tone?: Tone;
};

export const DoseCardNote = ({ text, tone }: DoseCardNoteProps) => {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.note, tone && { backgroundColor: colors[tones[tone].container] }]}>
      <AppText color={tones[tone ?? 'neutral'].foreground} isCentered={tone !== undefined}>
        {text}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  note: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    borderRadius: radii.cell,
  },
});
