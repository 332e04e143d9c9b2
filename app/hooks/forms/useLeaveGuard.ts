import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

export interface LeaveGuard {
  isAsking: boolean;
  stay: () => void;
  leave: () => void;
  /** Goes back without asking, as after a save. */
  finish: () => void;
}

/** Holds a screen with unsaved input until the user has answered `DiscardDialog`. */
export function useLeaveGuard(hasUnsavedInput: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => (isFinished.current ? navigation.dispatch(action) : setHeldAction(action)));

  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave: () => heldAction && navigation.dispatch(heldAction),
    finish: () => {
      isFinished.current = true;
      navigation.goBack();
    },
  };
}
