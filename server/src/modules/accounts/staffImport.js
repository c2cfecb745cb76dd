import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { attachFiles } from '#platform/files/records.js';
import { againstRule, tooLarge, unavailable } from '#platform/refusals.js';
import { readTable } from '#platform/tables/readTable.js';
import { badRows, MOST_PROBLEMS_LISTED } from '#platform/tables/remarks.js';
import { PRESETS } from '#rules/accounts/roles.js';
import { MAX_STAFF_ROWS, STAFF_FIELDS } from '#rules/accounts/staffList.js';
import { takeAccessTurn } from './access.js';
import { audit } from './audit.js';
import { codeSpeller, FIRST_CODE_MS } from './codes.js';
import { planStaff } from './planStaff.js';
import { AFFILIATION, freeRejectedIds } from './users.js';

const PEOPLE_SHOWN = 100;

/** Reads a list that this admin uploaded. */
export async function readStaffList(api, identity, { fileKey, choices }) {
  const { name } = await api.asUser(identity, ({ db }) =>
    db.selectFrom('files').select('name').where('key', '=', fileKey).executeTakeFirstOrThrow(unavailable),
  );
  const table = await api.files.withPath(fileKey, (path) =>
    readTable({ path, fields: STAFF_FIELDS, choices }),
  );
  if (table.rows.length > MAX_STAFF_ROWS) {
    const limit = MAX_STAFF_ROWS;
    throw tooLarge('too_many_rows', `A staff list is limited to ${limit.toLocaleString('en')} rows.`, {
      limit,
    });
  }
  return { ...table, name };
}

async function planFor({ db }, table) {
  const plan = planStaff(table.rows, {
    users: await db
      .selectFrom('users')
      .select(['loginKey', 'loginId', 'name', 'phone', 'status', ...AFFILIATION])
      .where('status', '<>', 'rejected')
      .execute(),
    departments: await db.selectFrom('departments').select('name').orderBy('name').execute(),
    partnerCompanies: await db.selectFrom('partnerCompanies').select('name').orderBy('name').execute(),
  });
  const problems = [...table.problems, ...plan.problems].sort((a, b) => a.line - b.line);
  return {
    ...plan,
    summary: { added: plan.added.length, changed: plan.changed.length, unchanged: plan.unchanged },
    problems: problems.slice(0, MOST_PROBLEMS_LISTED),
    problemCount: table.problemCount + plan.problems.length,
  };
}

export async function previewStaff(ctx, table) {
  const { added, changed, unchanged, ...plan } = await planFor(ctx, table);
  const people = [...changed, ...added]
    .slice(0, PEOPLE_SHOWN)
    .map(({ loginKey, phone, ...person }) => person);
  return { ...plan, people, layout: table.layout, warnings: table.warnings };
}

const listed = (people) => sql`
  jsonb_to_recordset(${JSON.stringify(people.map((person) => ({ ...person, roles: PRESETS[person.preset] })))}::jsonb)
    as listed ("loginKey" text, "loginId" text, name text, department text, "partnerCompany" text, phone text,
               preset text, roles text[])`;

const addPeople = (ctx, people, projectIds) =>
  sql`
    with listed as (select * from ${listed(people)}),
    added as (
      insert into users (login_key, login_id, name, kind, partner_company_id, department_id, phone, roles, status)
      select "loginKey", "loginId", listed.name, case when company.id is null then 'employee' else 'partner' end,
        company.id, departments.id, phone, roles, 'active'
      from listed
      join departments on departments.name = listed.department
      left join partner_companies company on company.name = listed."partnerCompany"
      returning id, department_id, roles),
    admins as (
      insert into department_admins (user_id, department_id)
      select id, department_id from added where 'signup.review' = any (roles)),
    access as (
      insert into project_access (user_id, project_id)
      select id, unnest(${[...new Set(projectIds)]}::uuid[]) from added)
    insert into one_time_codes (user_id, is_first, expires_at)
    select id, true, ${new Date(ctx.now.getTime() + FIRST_CODE_MS)} from added`.execute(ctx.db);

const updatePeople = (ctx, people) =>
  sql`
    update users set name = listed.name, phone = listed.phone, department_id = departments.id
    from ${listed(people)} join departments on departments.name = listed.department
    where users.login_key = listed."loginKey"
    returning users.id`.execute(ctx.db);

export async function applyStaff(ctx, table, { fileKey, digest, projectIds }) {
  await takeAccessTurn(ctx);
  const plan = await planFor(ctx, table);
  if (plan.problemCount > 0) throw badRows(plan);
  if (plan.digest !== digest)
    throw againstRule('staff_preview_stale', 'People have changed since this preview. Check it again.');

  await ctx.elevated(async () => {
    for (const [table, names] of [
      ['departments', plan.newDepartments],
      ['partnerCompanies', plan.newPartnerCompanies],
    ]) {
      if (names.length > 0)
        await ctx.db
          .insertInto(table)
          .values(names.map((name) => ({ name })))
          .execute();
    }
    await freeRejectedIds(
      ctx,
      plan.added.map(({ loginKey }) => loginKey),
    );
    await addPeople(ctx, plan.added, projectIds);
    const { rows } = await updatePeople(ctx, plan.changed);
    ctx.live.reconnect(rows.map(({ id }) => id));
  });
  await attachFiles(ctx, { type: 'staff_list', id: randomUUID() }, [fileKey]);
  await audit(ctx, 'staff_imported', table.name, { ...plan.summary, fileKey });
  ctx.live.toEveryone({ topic: 'organisation' });
  return plan.summary;
}

/** The rows of the sheet that an admin hands out: every imported person who has yet to use their code. */
export async function unusedFirstCodes(ctx) {
  const spell = await codeSpeller(ctx);
  const people = await ctx.elevated(() =>
    ctx.db
      .selectFrom('oneTimeCodes')
      .innerJoin('users', 'users.id', 'userId')
      .select(['loginId', 'name', 'nonce', ...AFFILIATION])
      .select(sql`(expires_at at time zone ${ctx.user.timeZone})::date`.as('expiresOn'))
      .where((eb) => eb.and({ isFirst: true, status: 'active' }))
      .where('expiresAt', '>', ctx.now)
      .orderBy('departmentName')
      .orderBy('name')
      .execute(),
  );
  await audit(ctx, 'codes_listed', '', { count: people.length });
  return people.map((person) => [
    person.departmentName,
    person.partnerCompanyName,
    person.name,
    person.loginId,
    spell(person),
    person.expiresOn,
  ]);
}
