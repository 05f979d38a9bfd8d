import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useDoseReview } from '../../features/doses/doseHooks';
import { dequeueReview } from '../../features/reminders/reminderStore';
import { useReminderStore } from '../../features/reminders/reminderHooks';
import { useIsForeground } from '../../shared/services/useIsForeground';
import { DoseSheet } from './DoseSheet';
import { IntakeDialogs } from './IntakeDialogs';
import { createDoseRequest } from './intakeRequest';
import { useIntakeFlow, type IntakeStep } from './useIntakeFlow';

type ReviewDialogsProps = {
  initialStep: IntakeStep;
  onFinish: () => void;
};

const ReviewDialogs = ({ initialStep, onFinish }: ReviewDialogsProps) => (
  <IntakeDialogs flow={useIntakeFlow(onFinish, initialStep)} />
);

type DoseReviewProps = {
  doseId: string;
};

const DoseReview = ({ doseId }: DoseReviewProps) => {
  const store = useReminderStore();
  const { data: review, isError } = useDoseReview(doseId);
  const handleFinish = useCallback(() => dequeueReview(store, doseId), [doseId, store]);
  const hasNothingToAsk = isError || review?.status === 'resolved';

  useEffect(() => {
    if (hasNothingToAsk) {
      handleFinish();
    }
  }, [handleFinish, hasNothingToAsk]);

  switch (review?.status) {
    case 'timeQuestion':
      return (
        <ReviewDialogs initialStep={{ ...review, kind: 'timeQuestion' }} onFinish={handleFinish} />
      );
    case 'warning':
      return (
        <ReviewDialogs
          initialStep={{ ...review, kind: 'warning', request: createDoseRequest(review.dose) }}
          onFinish={handleFinish}
        />
      );
    case 'tooClose':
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
