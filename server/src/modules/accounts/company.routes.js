import { sql } from 'kysely';
import { z } from 'zod';
import { companyInput, setupInput, userSchema } from '#rules/accounts/schemas.js';
import { audit } from './audit.js';
import { ANYONE, COMPANY_ADMINS, describe } from './describe.js';
import { setUpCompany } from './setup.js';

const count = z.int();
const companySchema = companyInput.extend({
  counts: z.object({ departments: count, partnerCompanies: count, people: count, projects: count }),
});

const COUNTS = sql`json_build_object(
  'departments', (select count(*) from departments),
  'partnerCompanies', (select count(*) from partner_companies),
  'people', (select count(*) from users where status = 'active'),
  'projects', (select count(*) from projects))`;

const readCompany = (ctx) =>
  ctx.elevated(() =>
    ctx.db
      .selectFrom('company')
      .select(['name', 'timeZone', 'workWeek', COUNTS.as('counts')])
      .executeTakeFirst(),
  );

async function changeCompany(ctx, changes) {
  const before = await readCompany(ctx);
  const changed = Object.fromEntries(
    Object.entries(changes).filter(([field, value]) => String(value) !== String(before[field])),
  );
  if (Object.keys(changed).length > 0) {
    await ctx.db.updateTable('company').set(changed).execute();
    await audit(ctx, 'company_changed', before.name, changed);
    ctx.live.toEveryone({ topic: 'me' });
  }
  return { ...before, ...changed };
}

export default async function companyRoutes(api) {
  api.get(
    '/setup',
    describe(ANYONE, "The company's name, or null until it is set up", {
      gives: z.object({ companyName: z.string().nullable() }),
    }),
    async () => {
      const company = await api.database.db.selectFrom('company').select('name').executeTakeFirst();
      return { companyName: company?.name ?? null };
    },
  );

  api.post(
    '/setup',
    describe(ANYONE, 'Set up the company and its first admin; works once', {
      body: setupInput,
      gives: userSchema,
    }),
    ({ body }) => setUpCompany(api, body),
  );

  api.get(
    '/company',
    describe(COMPANY_ADMINS, "The company's settings and size", { gives: companySchema }),
    ({ ctx }) => readCompany(ctx),
  );

  api.patch(
    '/company',
    describe(COMPANY_ADMINS, "Change the company's settings", {
      body: companyInput.partial(),
      gives: companySchema,
    }),
    ({ ctx, body }) => changeCompany(ctx, body),
  );
}
