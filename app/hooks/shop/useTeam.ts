import type { Invite, Membership } from '@merchant-delivery/domain/members';
import { useWorkspace } from '../../contexts/ServicesContext';
import type { TeamService } from '../../services/team/TeamService';
import { useReplica, type Watched } from './useReplica';

export const useTeam = (): TeamService => useWorkspace().shop.team;

export const useMembers = (): Watched<Membership[]> => useReplica(useTeam().members);

export const useInvites = (): Watched<Invite[]> => useReplica(useTeam().invites);
