import { z } from 'zod';

export const approvalsForHome = {
  fields: { pendingApprovals: z.int() },
  read: (ctx) =>
    ctx.db
      .selectFrom('approvals')
      .select((eb) => eb.fn.countAll().as('pendingApprovals'))
      .where('waitingFor', '=', ctx.user.id)
      .executeTakeFirst(),
};
