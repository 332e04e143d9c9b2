import type { Passkey } from '@merchant-delivery/domain/accounts';
import { useCallback, useEffect, useState } from 'react';
import { useSessionDevice } from '../../contexts/ServicesContext';
import { LatestRequest } from '../../stores/mergeResponse';
import { errorText } from '../../utils/errors';
import { useIsInFront } from '../device/useConnection';

interface PasskeyList {
  /** `null` until they have loaded. */
  passkeys: Passkey[] | null;
  error: string | null;
}

/** The user's passkeys, fetched again whenever the app comes to the front. */
export function usePasskeys(): PasskeyList & { reload: () => void } {
  const { account } = useSessionDevice();
  const isInFront = useIsInFront();
  const [request] = useState(() => new LatestRequest());
  const [list, setList] = useState<PasskeyList>({ passkeys: null, error: null });

  const reload = useCallback(() => {
    const fetching = account.passkeys.list().then(
      (passkeys): PasskeyList => ({ passkeys, error: null }),
      (error: unknown): PasskeyList => ({ passkeys: null, error: errorText(error) })
    );
    void request.run(fetching, setList);
  }, [account, request]);

  useEffect(() => {
    if (isInFront) reload();
  }, [isInFront, reload]);

  return { ...list, reload };
}
