import { useEffect, useId } from 'react';
import { keepAwake } from '../../services/device/keepAwake';
import { useIsInFront } from './useConnection';

/** With no push vendor, an app that sleeps hears nothing. */
export function useScreenAwake(isWanted: boolean): void {
  const tag = useId();
  // A browser drops the lock of a hidden page, so it is taken again on each return.
  const isInFront = useIsInFront();
  useEffect(() => (isWanted && isInFront ? keepAwake(tag) : undefined), [isWanted, isInFront, tag]);
}
