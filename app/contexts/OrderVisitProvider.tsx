import { createContext, useContext, useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { createOrderVisit, type OrderVisit } from '../services/customer/createOrderVisit';
import type { Preview } from '../services/customer/preview';
import { ServicesContext, useDevice } from './ServicesContext';

type OrderVisitProviderProps = PropsWithChildren<{ token: string; preview?: Preview }>;

export function OrderVisitProvider({ token, preview, children }: OrderVisitProviderProps): ReactElement {
  const device = useDevice();
  const services = useMemo(() => ({ device, channel: createOrderVisit(device, device.storage, token, preview) }), [device, token, preview]);

  useEffect(() => services.channel.run(), [services]);

  return (
    <ServicesContext value={services}>
      <OrderVisitContext value={services.channel}>{children}</OrderVisitContext>
    </ServicesContext>
  );
}

const OrderVisitContext = createContext<OrderVisit | null>(null);

export function useOrderVisit(): OrderVisit {
  const visit = useContext(OrderVisitContext);
  if (!visit) throw new Error('No order visit is provided here');
  return visit;
}
