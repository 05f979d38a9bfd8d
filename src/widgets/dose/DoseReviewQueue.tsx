import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useDoseReview } from '../../features/doses/doseHooks';
import { useReminderStore } from '../../features/reminders/reminderHooks';
import { dequeueReview } from '../../features/reminders/reminderStore';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { useCloseOnLoadError } from '../../shared/ui/overlays/useCloseOnLoadError';
import { DoseSheet } from './DoseSheet';
import { StandaloneIntakeDialogs } from './IntakeDialogs';
import { createTakeRequest } from './intakeRequest';

type DoseReviewProps = {
  doseId: string;
};

const DoseReview = ({ doseId }: DoseReviewProps) => {
  const store = useReminderStore();
  const { data: review, isError } = useDoseReview(doseId);
  const handleFinish = useCallback(() => dequeueReview(store, doseId), [doseId, store]);
  const isResolved = review?.status === 'resolved';
  useCloseOnLoadError(isError, handleFinish);

  useEffect(() => {
    if (isResolved) {
      handleFinish();
    }
  }, [handleFinish, isResolved]);

  switch (review?.status) {
    case 'timeQuestion':
      return (
        <StandaloneIntakeDialogs
          initialStep={{ status: review.status, dose: review.dose }}
          onFinish={handleFinish}
        />
      );
    case 'warning':
    case 'tooClose':
      return (
        <StandaloneIntakeDialogs
          initialStep={{ ...review, request: createTakeRequest(review.dose) }}
          onFinish={handleFinish}
        />
      );
    case 'confirmation':
      return <DoseSheet doseId={doseId} onClose={handleFinish} />;
    default:
      return null;
  }
};

/** Asks about one queued dose at a time, with facts that are current when the user sees them. */
export const DoseReviewQueue = () => {
  const doseId = useStore(useReminderStore(), state => state.doseIdsToReview[0]);
  const isForeground = useIsForeground();
  return isForeground && doseId !== undefined && <DoseReview key={doseId} doseId={doseId} />;
};
