import { useRef, useState } from 'react';
import { useDevice } from '../contexts/ServicesContext';
import { CallFailure, failureText } from '../utils/failure';

export interface Action<Args extends unknown[]> {
  /** Never rejects: it resolves to whether the work succeeded. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
  /** Why the last run failed, in the user's language. */
  failure: string | null;
}

/** Work that the user starts. A failure is shown as a toast, unless the caller shows `failure` `inline`. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  shown: 'toast' | 'inline' = 'toast'
): Action<Args> {
  const { toasts, diagnostics } = useDevice();
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isRunning: false, failure: null });
  const isBusy = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isBusy.current) return false;
    isBusy.current = true;
    setState({ isRunning: true, failure: null });
    let failure: string | null = null;
    try {
      await work(...args);
    } catch (error) {
      failure = failureText(error);
      if (shown === 'toast') toasts.show(failure);
      diagnostics.countError(error instanceof CallFailure ? error.code : 'device');
    }
    isBusy.current = false;
    setState({ isRunning: false, failure });
    return failure === null;
  }

  return { ...state, run };
}
