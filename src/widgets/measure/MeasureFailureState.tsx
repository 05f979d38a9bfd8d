import Activity from 'lucide-react-native/icons/activity';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';

import {
  MAX_MEASURABLE_BPM,
  MIN_MEASURABLE_BPM,
} from '../../features/heartRate/signal/selectIntervals';
import { useServices } from '../../shared/services/ServicesContext';
import { useAnnouncement } from '../../shared/ui/accessibility/useAnnouncement';
import { EmptyState } from '../../shared/ui/feedback/EmptyState';
import type { MeasureFailure } from './useMeasureStep';

const FAILURE_ICONS = { permissionDenied: Camera, cameraError: CameraOff, poorQuality: Activity };

type MeasureFailureStateProps = {
  failure: MeasureFailure;
  onRetry: () => void;
};

export const MeasureFailureState = ({ failure, onRetry }: MeasureFailureStateProps) => {
  const { t } = useTranslation('measure');
  const { permissions } = useServices();
  const title = t(`failures.${failure}.title`);
  useAnnouncement(title);

  const handleOpenSettings = () => void permissions.openSystemSettings('app');

  return (
    <EmptyState
      icon={FAILURE_ICONS[failure]}
      title={title}
      text={t(`failures.${failure}.text`, {
        minBpm: MIN_MEASURABLE_BPM,
        maxBpm: MAX_MEASURABLE_BPM,
      })}
      action={{
        label: t(`failures.${failure}.action`),
        onPress: failure === 'permissionDenied' ? handleOpenSettings : onRetry,
      }}
    />
  );
};
