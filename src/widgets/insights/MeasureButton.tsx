import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../shared/navigation/useAppNavigation';
import { Button } from '../../shared/ui/controls/Button';

export const MeasureButton = () => {
  const { t } = useTranslation('insights');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="tonal"
      icon={HeartPulse}
      label={t('measure')}
      onPress={() => navigation.navigate('Measure')}
    />
  );
};
