import { SHOP_ROLES } from '@merchant-delivery/domain/members';
import { pageOf, pageQuerySchema } from '@merchant-delivery/domain/paging';
import { promotionChangeSchema, promotionDraftSchema, promotionSchema } from '@merchant-delivery/domain/promotions';
import { route } from '../../http/route';
import { changePromotion, createPromotion, deletePromotion, listPromotions } from './service';

export const promotionRoutes = [
  route(
    'GET /promotions',
    { summary: 'List the promotions, newest first', allow: SHOP_ROLES, query: pageQuerySchema, answer: pageOf(promotionSchema) },
    ({ context, caller, query }) => listPromotions(context, caller, query)
  ),
  route(
    'POST /promotions',
    { summary: 'Add a promotion', allow: ['owner'], body: promotionDraftSchema, answer: promotionSchema, creates: true },
    ({ context, caller, body }) => createPromotion(context, caller, body)
  ),
  route(
    'PATCH /promotions/:id',
    { summary: 'Change a promotion', allow: ['owner'], body: promotionChangeSchema, answer: promotionSchema },
    ({ context, caller, id, body }) => changePromotion(context, caller, id, body)
  ),
  route('DELETE /promotions/:id', { summary: 'Delete a promotion', allow: ['owner'] }, ({ context, caller, id }) =>
    deletePromotion(context, caller, id)
  ),
];
