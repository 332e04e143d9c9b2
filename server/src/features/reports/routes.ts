import { reportRangeSchema, reportSchema } from '@merchant-delivery/domain/reports';
import { route } from '../../http/route';
import { reportOn } from './service';

export const reportRoutes = [
  route(
    'GET /reports',
    {
      summary: "Sales between two of the business's dates, both included",
      allow: ['owner'],
      query: reportRangeSchema,
      answer: reportSchema,
    },
    ({ context, caller, query }) => reportOn(context, caller, query)
  ),
];
