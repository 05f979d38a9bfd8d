import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLabelSuggestions } from '../../../features/labelLookup/useLabelSuggestions';
import { formatMedicationLabel } from '../../../features/medications/medication';
import type { LabelSuggestion } from '../../../shared/services/labelLookup';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { Chip } from '../../../shared/ui/controls/Chip';
import { AppText } from '../../../shared/ui/primitives/AppText';

type NameSuggestionsProps = {
  typedText: string;
  onSelect: (suggestion: LabelSuggestion) => void;
};

/** Its height is reserved, so that a late reply cannot move another drug's name under a tap. */
export const NameSuggestions = ({ typedText, onSelect }: NameSuggestionsProps) => {
  const { t } = useTranslation('lookup');
  const suggestions = useLabelSuggestions(typedText);

  if (suggestions.length === 0) {
    return (
      <View style={styles.placeholder}>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('placeholder')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.list}
      contentContainerStyle={styles.listContent}
    >
      {suggestions.map(suggestion => {
        const label = formatMedicationLabel(suggestion.name, suggestion.strength ?? null);
        return (
          <Chip
            key={label}
            label={label}
            accessibilityLabel={t('useSuggestion', { name: label })}
            onPress={() => onSelect(suggestion)}
          />
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  placeholder: { minHeight: sizes.touchTarget },
  list: { marginHorizontal: -spacing.xl },
  listContent: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
