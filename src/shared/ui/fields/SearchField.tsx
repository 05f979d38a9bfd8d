import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputInstance } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { sizes } from '../../theme/tokens';
import { useAppTheme } from '../../theme/useAppTheme';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';

type SearchFieldProps = {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
};

export const SearchField = ({ label, value, onChangeText, autoFocus }: SearchFieldProps) => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const inputRef = useRef<TextInputInstance>(null);
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  // Paper's own clear button is under 48 wide, and screen readers find it while it is invisible.
  const clearButton = value !== '' && (
    <IconButton icon={X} accessibilityLabel={t('clearSearch')} onPress={() => onChangeText('')} />
  );
  return (
    <Searchbar
      ref={inputRef}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      value={value}
      onChangeText={onChangeText}
      // A sheet moves above the keyboard only for an input that reports its focus.
      onFocus={({ nativeEvent: { target } }) =>
        sheetKeyboardState?.set(state => ({ ...state, target }))
      }
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      icon={() => <Icon icon={Search} />}
      searchAccessibilityLabel={t('startSearch')}
      onIconPress={() => inputRef.current?.focus()}
      clearIcon={() => null}
      right={() => clearButton}
      inputStyle={[styles.input, { color: colors.onSurface }]}
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  bar: { borderWidth: 1 },
  input: { minHeight: sizes.touchTarget },
});
