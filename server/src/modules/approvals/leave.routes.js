import { z } from 'zod';
import { ACCOUNT_ADMIN_ROLES } from '#rules/accounts/roles.js';
import { balanceSchema, checkLeaveDates, grantInput } from '#rules/approvals/schemas.js';
import { flag, id, plainDate } from '#rules/common/fields.js';
import { grantLeave, quoteLeave, readBalance } from './leave.js';

const tags = ['approvals'];
const params = z.object({ userId: id, year: z.coerce.number().int().min(2000).max(2200) });
const response = { 200: balanceSchema };

const quoteQuery = z
  .object({ startDate: plainDate, endDate: plainDate, halfDay: flag.default(false) })
  .superRefine(checkLeaveDates);
const quoteSchema = z.object({
  days: z.number(),
  years: z.array(z.object({ year: z.int(), days: z.number(), remaining: z.number() })),
});

export default async function leaveRoutes(api) {
  api.get(
    '/leave-balances/:userId/:year',
    {
      schema: {
        tags,
        summary: "Read one's own leave balance, or that of a person one administers",
        params,
        response,
      },
    },
    ({ ctx, params }) => readBalance(ctx, params),
  );

  api.put(
    '/leave-balances/:userId/:year',
    {
      config: { roles: ACCOUNT_ADMIN_ROLES },
      schema: { tags, summary: 'Set the days of leave granted', params, body: grantInput, response },
    },
    ({ ctx, params, body }) => grantLeave(ctx, params, body.granted),
  );

  api.get(
    '/leave-quote',
    {
      config: { roles: ['approval.use'] },
      schema: {
        tags,
        summary: 'Count the days that leave would take',
        querystring: quoteQuery,
        response: { 200: quoteSchema },
      },
    },
    ({ ctx, query }) => quoteLeave(ctx, query),
  );
}
