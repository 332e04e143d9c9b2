import type { Membership } from '@merchant-delivery/domain/members';
import type { Promotion } from '@merchant-delivery/domain/promotions';
import type { SavedReply } from '@merchant-delivery/domain/saved-replies';
import type { Zone } from '@merchant-delivery/domain/zones';
import { CatalogService } from '../catalog/CatalogService';
import type { ChannelParts, LiveService } from '../live/Channel';
import type { PhotoService } from '../photos/PhotoService';
import { ReportService } from '../reports/ReportService';
import type { SessionService } from '../session/SessionService';
import { TeamService } from '../team/TeamService';
import { RecordList } from './RecordList';

export interface ShopServices {
  catalog: CatalogService;
  zones: RecordList<Zone>;
  promotions: RecordList<Promotion>;
  savedReplies: RecordList<SavedReply>;
  team: TeamService;
  reports: ReportService;
  running: LiveService[];
}

export function createShopServices(
  parts: ChannelParts,
  { role }: Pick<Membership, 'role'>,
  session: SessionService,
  photos: PhotoService
): ShopServices {
  const stored = {
    catalog: new CatalogService(parts, photos),
    zones: new RecordList<Zone>(parts, 'zones', { topics: ['zones'] }),
    promotions: new RecordList<Promotion>(parts, 'promotions', { topics: ['promotions'] }),
    savedReplies: new RecordList<SavedReply>(parts, 'saved-replies', { topics: ['saved_replies'] }),
    team: new TeamService(parts, session),
  };
  return { ...stored, reports: new ReportService(parts), running: role === 'rider' ? [] : Object.values(stored) };
}
