import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pending } from '../../components/Pending';
import { useIsOffline } from '../../hooks/device/useConnection';
import type { Watched } from '../../hooks/shop/useReplica';

/** Draws its child once the data is there. Until then it shows a spinner, or the reason why there is none. */
export function Loaded<Value>({ data, children }: { data: Watched<Value>; children: (value: Value) => ReactElement }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (data.value !== null) return children(data.value);
  if (data.load === 'fresh') return <Pending error={t('errors.not_found')} />;
  return <Pending error={data.load === 'failed' || isOffline} onRetry={data.reload} />;
}
