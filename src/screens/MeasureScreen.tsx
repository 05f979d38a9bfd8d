import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HeartRateEstimate } from '../features/heartRate/estimateHeartRate';
import type { ReadingContext } from '../shared/database/enums';
import type { StackScreenProps } from '../shared/navigation/routes';
import { useServices } from '../shared/services/ServicesContext';
import { useIsForeground } from '../shared/services/useIsForeground';
import { Button } from '../shared/ui/controls/Button';
import { Card } from '../shared/ui/layout/Card';
import { Screen } from '../shared/ui/layout/Screen';
import { ContextChips } from '../widgets/measure/ContextChips';
import { LiveMeasurement } from '../widgets/measure/LiveMeasurement';
import { MeasureFailureState } from '../widgets/measure/MeasureFailureState';
import { PlacementCard } from '../widgets/measure/PlacementCard';
import { useMeasureStep } from '../widgets/measure/useMeasureStep';

export const MeasureScreen = ({ navigation }: StackScreenProps<'Measure'>) => {
  const { t } = useTranslation(['measure', 'common']);
  const { clock } = useServices();
  const isForeground = useIsForeground();
  const [context, setContext] = useState<ReadingContext>('resting');
  const { step, startMeasurement, reportCameraError, reportPoorQuality } = useMeasureStep();
  const appBarProps = { title: t('title'), onBack: navigation.goBack };

  const handleComplete = (estimate: HeartRateEstimate | null) => {
    if (estimate === null) {
      reportPoorQuality();
    } else {
      navigation.replace('Result', {
        measurement: { ...estimate, context, takenAt: clock.getNow() },
      });
    }
  };

  switch (step) {
    case 'setup':
      return (
        <Screen
          key={step}
          {...appBarProps}
          footer={<Button label={t('setup.start')} onPress={startMeasurement} />}
        >
          <Card title={t('context')}>
            <ContextChips value={context} onChange={setContext} />
          </Card>
          <PlacementCard />
        </Screen>
      );
    case 'measuring':
      return (
        <Screen
          key={step}
          {...appBarProps}
          background="gradient"
          footer={
            <Button variant="onGradient" label={t('common:cancel')} onPress={navigation.goBack} />
          }
        >
          {isForeground && (
            <LiveMeasurement onComplete={handleComplete} onCameraError={reportCameraError} />
          )}
        </Screen>
      );
    default:
      return (
        <Screen key={step} {...appBarProps}>
          <MeasureFailureState failure={step} onRetry={startMeasurement} />
        </Screen>
      );
  }
};
