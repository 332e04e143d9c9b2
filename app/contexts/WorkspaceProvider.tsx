import type { Membership } from '@merchant-delivery/domain/members';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { createWorkspace } from '../services/createWorkspace';
import { ServicesContext, useSessionDevice } from './ServicesContext';

type WorkspaceProviderProps = PropsWithChildren<{ token: string; membership: Membership }>;

export function WorkspaceProvider({ token, membership: { id, role, business_id }, children }: WorkspaceProviderProps): ReactElement {
  const device = useSessionDevice();
  const services = useMemo(() => {
    const workspace = createWorkspace(device, token, { id, role, business_id });
    return { device, workspace, channel: workspace };
  }, [device, token, id, role, business_id]);

  useEffect(() => services.workspace.run(), [services]);

  return <ServicesContext value={services}>{children}</ServicesContext>;
}
