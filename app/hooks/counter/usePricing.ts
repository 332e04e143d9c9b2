import type { Amount } from '@merchant-delivery/domain/money';
import { useFocusEffect } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { Pricing } from '../../services/counter/CounterService';
import { errorText, RequestError, TranslatedError } from '../../utils/errors';

/** Several quick taps on a product share one request. */
const ASK_AFTER_MS = 150;

export interface ShownPrice {
  quote: Exclude<Pricing, RequestError> | null;
  /** Why there is no price, in the user's language. */
  error: string | null;
  isLoading: boolean;
  /** Runs a write with the total that the user has seen. Without one it fails. After an error the price is fetched again. */
  withTotal: (write: (total: Amount) => Promise<void>) => Promise<void>;
}

/** The server's price for a new order's basket or, with `orderId`, for an amendment. `null` asks for none. */
export function usePricing(request: object | null, orderId?: string): ShownPrice {
  const { counter } = useWorkspace();
  const json = request && JSON.stringify(request);
  const pricing = useMemo(() => counter.pricingOf(JSON.parse(json ?? '{}'), orderId), [counter, json, orderId]);
  const { value, load } = useStore(pricing.store);

  useFocusEffect(
    useCallback(() => {
      let stop = (): void => {};
      const timer = json === null ? undefined : setTimeout(() => (stop = pricing.watch()), ASK_AFTER_MS);
      return () => {
        clearTimeout(timer);
        stop();
      };
    }, [pricing, json])
  );

  const quote = value instanceof RequestError ? null : value;
  const cause = value instanceof RequestError ? value : load === 'failed' && new RequestError('no_answer');
  // The zone that came with a returning caller may have been deleted.
  const error = cause ? (cause.fields.zone_id ? t('counter.placeHint') : errorText(cause)) : null;

  async function withTotal(write: (total: Amount) => Promise<void>): Promise<void> {
    try {
      if (!quote) throw new TranslatedError(error ?? t('errors.price_changed'));
      await write(quote.total);
    } catch (thrown) {
      void pricing.refresh();
      throw thrown;
    }
  }

  return { quote, error, isLoading: json !== null && !quote && !cause, withTotal };
}
