import { useLayoutEffect } from 'react';
import { createStore, useStore } from 'zustand';

/** How many dialogs, sheets and full-screen photos are open. */
const openOverlays = createStore(() => 0);

export function useCountAsOverlay(isVisible: boolean): void {
  useLayoutEffect(() => {
    if (!isVisible) return undefined;
    openOverlays.setState(count => count + 1);
    return () => openOverlays.setState(count => count - 1);
  }, [isVisible]);
}

/** While true, nothing on the screen below counts as seen. */
export const useIsUnderOverlay = (): boolean => useStore(openOverlays, count => count > 0);
