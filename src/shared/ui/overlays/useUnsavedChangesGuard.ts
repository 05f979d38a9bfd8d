import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export type UnsavedChangesGuard = {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
  /** Turns the guard off. Call it after a successful save, before navigating. */
  allowLeave: () => void;
};

/** Holds back the removal of the current route while `hasChanges`, until the user confirms it. */
export const useUnsavedChangesGuard = (hasChanges: boolean): UnsavedChangesGuard => {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // A ref, because a save navigates in the same tick, before a state update would render.
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeaveAllowedRef.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    confirmLeave: () => {
      setPendingAction(null);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(null),
    allowLeave: () => {
      isLeaveAllowedRef.current = true;
    },
  };
};
