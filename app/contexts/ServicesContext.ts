import { createContext, useContext } from 'react';
import type { ChatServices } from '../services/chat/createChatServices';
import type { BaseDevice } from '../services/createBaseDevice';
import type { Device } from '../services/createDevice';
import type { Workspace } from '../services/createWorkspace';
import type { ChannelParts } from '../services/live/Channel';
import type { OrderHistoryService } from '../services/orders/OrderHistoryService';

interface Services {
  device: BaseDevice | Device;
  /** There for a member, and for a customer on the order page. */
  channel?: ChannelParts & { chat: ChatServices; history: OrderHistoryService };
  /** There for a member. */
  workspace?: Workspace;
}

export const ServicesContext = createContext<Partial<Services>>({});

function useProvided<Name extends keyof Services>(name: Name): NonNullable<Services[Name]> {
  const provided = useContext(ServicesContext)[name];
  if (!provided) throw new Error(`No ${name} is provided here`);
  return provided as NonNullable<Services[Name]>;
}

export const useDevice = (): BaseDevice => useProvided('device');
export const useChannel = (): NonNullable<Services['channel']> => useProvided('channel');
export const useWorkspace = (): Workspace => useProvided('workspace');

export function useSessionDevice(): Device {
  const device = useProvided('device');
  if (!('session' in device)) throw new Error('No session is provided here');
  return device;
}
