import { sql } from 'kysely';
import { readAlertsAbout } from '#modules/alerts/inbox.js';
import { sendAlert } from '#modules/alerts/sendAlert.js';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, invalidField, unavailable } from '#platform/refusals.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { applyAccess, takeAccessTurn } from './access.js';
import { audit } from './audit.js';
import { hashPassword } from './passwords.js';
import { AFFILIATION, insertUser } from './users.js';

const selectSignups = (db) =>
  db
    .selectFrom('signupRequests as request')
    .innerJoin('users', 'users.id', 'request.userId')
    .selectAll('request')
    .select(['loginId', 'name', 'kind', 'partnerCompanyId', 'phone', ...AFFILIATION])
    .select(sql`person_name(reviewer_id)`.as('reviewerName'));

const linkTo = (id) => `/signup-requests/${id}`;

export const readSignup = (ctx, id) =>
  selectSignups(ctx.db).where('request.id', '=', id).executeTakeFirstOrThrow(unavailable);

/** Waiting requests come oldest first, as a queue; reviewed ones newest first. */
export function listSignups(ctx, { status, ...page }) {
  const query = selectSignups(ctx.db).$if(Boolean(status), (all) => all.where('request.status', '=', status));
  return pageOf(query, page, ['request.createdAt', 'request.id'], status === 'pending' ? 'asc' : 'desc');
}

/** Everyone who may review a department's requests, and which of them the department itself lists. */
async function reviewersOf(ctx, departmentId) {
  const { rows } = await ctx.elevated(() =>
    sql`
      select id, listed from (
        select id, roles, id in (select user_id from department_admins where department_id = ${departmentId}) as listed
        from users where status = 'active') people
      where 'company.admin' = any (roles) or (listed and 'signup.review' = any (roles))`.execute(ctx.db),
  );
  return { all: rows.map(({ id }) => id), listed: rows.filter(({ listed }) => listed).map(({ id }) => id) };
}

const namesIn = (db, table) => db.selectFrom(table).select(['id', 'name']).orderBy('name').execute();

/** All that the public form may know. */
export const signupOptions = async (db) => ({
  departments: await namesIn(db, 'departments'),
  partnerCompanies: await namesIn(db, 'partnerCompanies'),
});

async function checkChosen(ctx, table, path, id) {
  const row = await ctx.db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst();
  if (!row) throw invalidField(path, 'not_listed', 'This is no longer on the list. Choose again.');
}

const SIGNUP_ROUTE = 'POST /signup-requests';

/** Nobody is signed in yet, so the `Idempotency-Key` is kept under the account that the request made. */
async function firstAnswer(ctx, loginId, key) {
  const loginKey = loginKeyOf(loginId);
  // A repeat that arrives while the first is running waits here for it.
  await sql`select pg_advisory_xact_lock(hashtext(${`signup ${loginKey}`}))`.execute(ctx.db);
  const first = await ctx.db
    .selectFrom('idempotencyKeys')
    .innerJoin('users', 'users.id', 'userId')
    .select('answer')
    .where((eb) => eb.and({ loginKey, key, route: SIGNUP_ROUTE }))
    .executeTakeFirst();
  return first?.answer;
}

export async function requestSignup(api, { password, reason, ...person }, key) {
  const passwordHash = await hashPassword(password);
  const { departmentId, name } = person;
  const partnerCompanyId = person.kind === 'partner' ? person.partnerCompanyId : null;
  return api.asSystem(async (ctx) => {
    const repeated = key && (await firstAnswer(ctx, person.loginId, key));
    if (repeated) return repeated;
    await checkChosen(ctx, 'departments', 'departmentId', departmentId);
    if (partnerCompanyId) await checkChosen(ctx, 'partnerCompanies', 'partnerCompanyId', partnerCompanyId);
    const userId = await insertUser(ctx, { ...person, partnerCompanyId, status: 'pending' }, passwordHash);
    const request = await ctx.db
      .insertInto('signupRequests')
      .values({ userId, departmentId, reason })
      .returning(['id', 'status'])
      .executeTakeFirst();
    if (key) {
      const kept = { userId, key, route: SIGNUP_ROUTE, status: 200, answer: JSON.stringify(request) };
      await ctx.db.insertInto('idempotencyKeys').values(kept).execute();
    }

    // A department with no admin of its own falls to the company's, so that no request goes unseen.
    const { all, listed } = await reviewersOf(ctx, departmentId);
    const alert = {
      category: 'approval',
      kind: 'signup.requested',
      title: name,
      link: linkTo(request.id),
    };
    await sendAlert(ctx, listed.length > 0 ? listed : all, alert);
    ctx.live.toUsers(all, { topic: 'signups' });
    return request;
  });
}

export const signupStatus = (db, id) =>
  db
    .selectFrom('signupRequests')
    .select(['id', 'status', 'rejectionReason', 'createdAt'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unavailable);

async function review(ctx, id, verdict, settle) {
  await takeAccessTurn(ctx);
  const request = await readSignup(ctx, id);
  if (request.status !== 'pending')
    throw againstRule('already_reviewed', 'This request was already reviewed.');
  await ctx.db
    .updateTable('signupRequests')
    .set({ ...verdict, reviewerId: ctx.user.id, reviewedAt: ctx.now })
    .where('id', '=', id)
    .execute();
  await audit(ctx, `signup_${verdict.status}`, request.loginId, { reason: verdict.rejectionReason });
  await settle(request.userId);
  await readAlertsAbout(ctx, linkTo(id));
  ctx.live.toUsers((await reviewersOf(ctx, request.departmentId)).all, { topic: 'signups' });
  return readSignup(ctx, id);
}

export const approveSignup = (ctx, id, access) =>
  review(ctx, id, { status: 'approved' }, (userId) =>
    applyAccess(ctx, userId, () => ({ ...access, status: 'active' })),
  );

export const rejectSignup = (ctx, id, { reason }) =>
  review(ctx, id, { status: 'rejected', rejectionReason: reason }, (userId) =>
    ctx.db.updateTable('users').set({ status: 'rejected' }).where('id', '=', userId).execute(),
  );
