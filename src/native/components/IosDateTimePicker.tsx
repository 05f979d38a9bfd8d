import RNDateTimePicker from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLocale } from '../../shared/locale/locale';
import type { DateTimePickerProps } from '../../shared/services/nativeComponents';
import { useAppTheme } from '../../shared/theme/useAppTheme';
import { Button } from '../../shared/ui/controls/Button';
import { Dialog } from '../../shared/ui/overlays/Dialog';

export const IosDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) => {
  const { t } = useTranslation();
  const theme = useAppTheme();
  const { language, region } = getLocale();
  // An explicit locale would override the device's 12/24-hour setting in the time spinner.
  const locale = mode === 'date' ? `${language.split('-')[0]}_${region}` : undefined;
  // The spinner moves a value that is out of range to the nearest limit without reporting it.
  const [selectedValue, setSelectedValue] = useState(() => {
    const lowerBoundedValue = max([value, minimumDate ?? value]);
    return min([lowerBoundedValue, maximumDate ?? lowerBoundedValue]);
  });

  return (
    <Dialog
      isOpen
      title={title}
      onClose={onDismiss}
      buttons={
        <>
          <Button label={t('done')} onPress={() => onConfirm(selectedValue)} />
          <Button label={t('cancel')} variant="neutral" onPress={onDismiss} />
        </>
      }
    >
      <View style={styles.spinner}>
        <RNDateTimePicker
          mode={mode}
          display="spinner"
          locale={locale}
          value={selectedValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          themeVariant={theme.dark ? 'dark' : 'light'}
          onValueChange={(_event, date) => setSelectedValue(date)}
        />
      </View>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  spinner: { alignItems: 'center' },
});
