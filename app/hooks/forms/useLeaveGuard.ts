import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useReloadHold } from '../device/useReloadHold';
import { useUnloadQuestion } from '../device/useUnloadQuestion';

export interface LeaveGuard {
  isAsking: boolean;
  /** A save is on its way, so leaving discards nothing. */
  isSaving: boolean;
  stay: () => void;
  leave: () => void;
  /** Goes back without asking, as after a save. */
  finish: () => void;
}

/** Holds a screen with unsaved input until the user has answered `DiscardDialog`. */
export function useLeaveGuard(hasUnsavedInput: boolean, isSaving = false): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isFinished = useRef(false);
  const hasLeft = useRef(false);

  useEffect(() => {
    hasLeft.current = false;
    return () => void (hasLeft.current = true);
  }, []);

  useReloadHold(hasUnsavedInput);
  useUnloadQuestion(hasUnsavedInput);
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => (isFinished.current ? navigation.dispatch(action) : setHeldAction(action)));

  return {
    isAsking: heldAction !== null,
    isSaving,
    stay: () => setHeldAction(null),
    leave: () => heldAction && navigation.dispatch(heldAction),
    finish: () => {
      isFinished.current = true;
      // After the user has left, going back would close another screen.
      if (!hasLeft.current) navigation.goBack();
    },
  };
}
