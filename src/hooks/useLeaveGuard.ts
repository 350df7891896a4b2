import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  /** True while the user has to choose between discarding and editing. */
  isAsking: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
  /** Leaves without asking, for use after a save: calls `navigate`, or goes back if there is none. */
  leaveScreen(navigate?: () => void): void;
}

/** Intercepts the back button and gesture while `hasChanges`. Pass the result to `<DiscardChangesDialog>`. */
export function useLeaveGuard(hasChanges: boolean): LeaveGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    isAsking: blockedAction !== null,
    confirmLeave() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(null),
    leaveScreen(navigate = navigation.goBack) {
      isLeavingAllowed.current = true;
      navigate();
    },
  };
}
