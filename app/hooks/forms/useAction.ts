import { useRef, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { RequestError, errorText } from '../../utils/errors';

export interface Action<Args extends unknown[]> {
  /** Never rejects: it resolves to whether the work succeeded. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
  /** Why the last run failed, in the user's language. */
  error: string | null;
}

/** Work that the user starts. A failure is shown as a toast, unless the caller shows `error` `inline`. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  shown: 'toast' | 'inline' = 'toast'
): Action<Args> {
  const { toasts, diagnostics } = useDevice();
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isRunning: false, error: null });
  const isBusy = useRef(false);

  async function run(...args: Args): Promise<boolean> {
    if (isBusy.current) return false;
    isBusy.current = true;
    setState({ isRunning: true, error: null });
    let error: string | null = null;
    try {
      await work(...args);
    } catch (thrown) {
      error = errorText(thrown);
      if (shown === 'toast') toasts.show(error);
      diagnostics.countError(thrown instanceof RequestError ? thrown.code : 'device');
    }
    isBusy.current = false;
    setState({ isRunning: false, error });
    return error === null;
  }

  return { ...state, run };
}
