import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { FramedTextInput } from './FramedTextInput';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchField = ({ label, value, onChangeText }: SearchFieldProps) => {
  const { t } = useTranslation();
  return (
    <FramedTextInput
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        <View style={styles.icon}>
          <Icon icon={Search} />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon={X}
            accessibilityLabel={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  icon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
});
