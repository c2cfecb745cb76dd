import { againstRule, unavailable } from '#platform/refusals.js';
import { changeAccess } from './access.js';
import { hashPassword } from './passwords.js';
import { insertUser } from './users.js';

const selectSignups = (db) =>
  db
    .selectFrom('signupRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .selectAll('request')
    .select(['loginId', 'name', 'kind', 'partnerCompanyId', 'phone']);

const readSignup = (ctx, id) =>
  selectSignups(ctx.db).where('request.id', '=', id).executeTakeFirstOrThrow(unavailable);

export async function requestSignup(api, { password, reason, ...person }) {
  const passwordHash = await hashPassword(password);
  const partnerCompanyId = person.kind === 'partner' ? person.partnerCompanyId : null;
  return api.asSystem(async (ctx) => {
    const userId = await insertUser(ctx, { ...person, partnerCompanyId, status: 'pending' }, passwordHash);
    return ctx.db
      .insertInto('signupRequests')
      .values({ userId, departmentId: person.departmentId, reason })
      .returning(['id', 'status'])
      .executeTakeFirst();
  });
}

export async function approveSignup(ctx, id, access) {
  const { userId } = await readSignup(ctx, id);
  await ctx.db
    .updateTable('signupRequests')
    .set({ status: 'approved', reviewerId: ctx.user.id, reviewedAt: ctx.now })
    .where((eb) => eb.and({ id, status: 'pending' }))
    .returning('id')
    .executeTakeFirstOrThrow(() => againstRule('already_reviewed', 'This request was already reviewed.'));
  await changeAccess(ctx, userId, { ...access, status: 'active' });
  return readSignup(ctx, id);
}
