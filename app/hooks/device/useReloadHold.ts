import { useEffect } from 'react';
import { holdReload } from '../../utils/reloadHolds';

/** For unsaved state that no text field shows. It keeps a browser tab from reloading for a new version. */
export function useReloadHold(isHeld: boolean): void {
  useEffect(() => (isHeld ? holdReload() : undefined), [isHeld]);
}
