import { throwIfFull } from '@merchant-delivery/domain/list-limits';
import type { Page, PageQuery } from '@merchant-delivery/domain/paging';
import type { SavedReply, SavedReplyDraft } from '@merchant-delivery/domain/saved-replies';
import type { ShopMember } from '../../callers';
import type { Context } from '../../context';
import { createOnce, type Creation } from '../../db/claimed-ids';
import type { Queries } from '../../db/database';
import { nextPosition, pageBy } from '../../db/paging';
import { found } from '../../errors';
import { announceChange } from '../business/changes';
import { lockBusiness } from '../business/queries';

const selectReplies = (queries: Queries, businessId: string) =>
  queries.selectFrom('saved_replies').select(['id', 'body']).where('business_id', '=', businessId);

export function listSavedReplies({ reader }: Context, { businessId }: ShopMember, page: PageQuery): Promise<Page<SavedReply>> {
  const replies = selectReplies(reader, businessId).select('position');
  return pageBy(replies, ['saved_replies.position', 'asc'], page, ({ id, body }) => ({ id, body }));
}

export function createSavedReply(context: Context, member: ShopMember, draft: SavedReplyDraft): Promise<Creation<SavedReply>> {
  const { businessId, membershipId } = member;
  return context.write(async write => {
    const { tx } = write;
    // So that two colleagues cannot both take the last place.
    await lockBusiness(tx, businessId);
    const held = await selectReplies(tx, businessId).execute();

    async function create(id: string): Promise<SavedReply> {
      throwIfFull('saved_replies', held.length);
      await tx.insertInto('saved_replies').values({ id, body: draft.body, business_id: businessId, position: nextPosition() }).execute();
      await announceChange(write, businessId, 'saved_replies');
      return { id, body: draft.body };
    }

    const find = async (id: string): Promise<SavedReply | undefined> => held.find(reply => reply.id === id);
    return createOnce(tx, { kind: 'saved_reply', senderId: membershipId, draft, create, find });
  });
}

export function changeSavedReply(context: Context, { businessId }: ShopMember, id: string, body: string): Promise<SavedReply> {
  return context.write(async write => {
    const change = write.tx.updateTable('saved_replies').set({ body }).where('id', '=', id).where('business_id', '=', businessId);
    const reply = found(await change.returning(['id', 'body']).executeTakeFirst());
    await announceChange(write, businessId, 'saved_replies');
    return reply;
  });
}

export function deleteSavedReply(context: Context, { businessId }: ShopMember, id: string): Promise<void> {
  return context.write(async write => {
    const removal = write.tx.deleteFrom('saved_replies').where('id', '=', id).where('business_id', '=', businessId);
    found(await removal.returning('id').executeTakeFirst());
    await announceChange(write, businessId, 'saved_replies');
  });
}
