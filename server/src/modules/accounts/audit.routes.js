import { sql } from 'kysely';
import { z } from 'zod';
import { pageOf } from '#platform/database/paging.js';
import { AUDIT_GROUPS, auditGroupOf } from '#rules/accounts/audit.js';
import { id, instant, pageQuery, pageSchema, text } from '#rules/common/fields.js';
import { COMPANY_ADMINS, describe } from './describe.js';

const group = z.enum([...Object.keys(AUDIT_GROUPS), 'overrides']);

const lineSchema = z.object({
  id: z.string(),
  at: instant,
  group,
  action: z.string(),
  actorId: id.nullable(),
  actorName: z.string().nullable(),
  subject: z.string(),
  details: z.record(z.string(), z.unknown()),
});

const inGroup = (name) =>
  name in AUDIT_GROUPS
    ? sql`action ~ ${AUDIT_GROUPS[name]}`
    : sql`action !~ ${Object.values(AUDIT_GROUPS).join('|')}`;

async function listLines(ctx, { group, q, ...page }) {
  const mentions = sql`(strpos(lower(subject), lower(${q})) > 0 or strpos(lower(users.name || '/' || users.login_id), lower(${q})) > 0)`;
  const query = ctx.db
    .selectFrom('auditLog as line')
    .leftJoin('users', 'users.id', 'line.actorId')
    .select([
      sql`line.id::text`.as('id'),
      'at',
      'action',
      'actorId',
      'users.name as actorName',
      'subject',
      'details',
    ])
    .$if(Boolean(group), (all) => all.where(inGroup(group)))
    .$if(Boolean(q), (all) => all.where(mentions));
  const { items, nextCursor } = await pageOf(query, page, ['line.id'], 'desc');
  return { items: items.map((line) => ({ ...line, group: auditGroupOf(line.action) })), nextCursor };
}

export default async function auditRoutes(api) {
  api.get(
    '/audit-log',
    describe(COMPANY_ADMINS, 'The audit log, newest first', {
      querystring: pageQuery.extend({ group: group.optional(), q: text(100).optional() }),
      gives: pageSchema(lineSchema),
    }),
    ({ ctx, query }) => listLines(ctx, query),
  );
}
