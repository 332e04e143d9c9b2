import { SECOND_MS } from '@merchant-delivery/domain/time';
import { t } from 'i18next';
import { useEffect, useRef, useState } from 'react';
import { useDevice } from '../../contexts/ServicesContext';
import { RequestError, errorText, UnknownOutcomeError } from '../../utils/errors';

const CHECK_AGAIN_AFTER_MS = 2 * SECOND_MS;

export interface Action<Args extends unknown[]> {
  /** Never rejects: it resolves to whether the work succeeded. A second tap while it runs does nothing. */
  run: (...args: Args) => Promise<boolean>;
  isRunning: boolean;
  /** Why the last run failed, in the user's language. */
  error: string | null;
}

/**
 * Work that the user starts. An error is shown as a toast, unless the caller shows `error` `inline` and is still on screen.
 * While a write's outcome is not known, the server is asked again. `onSavedLate` is called if the write turns out to be done.
 */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
  shown: 'toast' | 'inline' = 'toast',
  onSavedLate?: () => void
): Action<Args> {
  const { toasts, diagnostics } = useDevice();
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isRunning: false, error: null });
  const self = useRef({ isBusy: false, isMounted: false, runs: 0 }).current;

  useEffect(() => {
    self.isMounted = true;
    return () => void (self.isMounted = false);
  }, [self]);

  function showError(thrown: unknown): void {
    const error = errorText(thrown);
    if (shown === 'toast' || !self.isMounted) toasts.show(error);
    setState({ isRunning: false, error });
  }

  async function awaitOutcome(unknown: UnknownOutcomeError): Promise<void> {
    const { runs } = self;
    // A write that was done often removes its own button, and the toast would go on saying that it is not known.
    const isWanted = (): boolean => self.runs === runs && (self.isMounted || toasts.isShowing(errorText(unknown)));
    await new Promise(resolve => setTimeout(resolve, CHECK_AGAIN_AFTER_MS));
    if (!isWanted()) return;
    try {
      await unknown.checkAgain();
      if (!isWanted()) return;
      setState({ isRunning: false, error: null });
      toasts.show(t('common.savedAfterAll'));
      if (self.isMounted) onSavedLate?.();
    } catch (thrown) {
      if (thrown instanceof UnknownOutcomeError) void awaitOutcome(thrown);
      else if (isWanted()) showError(thrown);
    }
  }

  async function run(...args: Args): Promise<boolean> {
    if (self.isBusy) return false;
    self.isBusy = true;
    self.runs++;
    setState({ isRunning: true, error: null });
    try {
      await work(...args);
      setState({ isRunning: false, error: null });
      return true;
    } catch (thrown) {
      showError(thrown);
      diagnostics.countError(thrown instanceof RequestError ? thrown.code : 'device');
      if (thrown instanceof UnknownOutcomeError) void awaitOutcome(thrown);
      return false;
    } finally {
      self.isBusy = false;
    }
  }

  return { ...state, run };
}
