import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, invalidField, unavailable } from '#platform/refusals.js';
import { applyAccess, difference, takeAccessTurn } from './access.js';
import { audit } from './audit.js';
import { takenAt } from './users.js';

/** Departments and partner companies are both lists of unique names that people belong to. */
export const DEPARTMENTS = {
  table: 'departments',
  action: 'department',
  columns: [
    sql`array(select user_id from department_admins where department_id = departments.id order by 1)`.as(
      'adminUserIds',
    ),
    sql`array(select person_name(user_id) from department_admins where department_id = departments.id order by user_id)`.as(
      'adminNames',
    ),
    sql`id = any (array(select administered_departments()))`.as('administered'),
  ],
  isUsed: (id) => sql`exists (select from users where department_id = ${id} and status <> 'rejected')`,
  userColumn: 'departmentId',
};

export const PARTNER_COMPANIES = {
  table: 'partnerCompanies',
  action: 'partner_company',
  columns: [],
  isUsed: (id) => sql`exists (select from users where partner_company_id = ${id} and status <> 'rejected')
    or exists (select from projects where ${id} = any (partner_company_ids))`,
  userColumn: 'partnerCompanyId',
};

const selectUnits = (ctx, { table, columns }) => ctx.db.selectFrom(table).select(['id', 'name', ...columns]);
const readUnit = (ctx, kind, id) =>
  selectUnits(ctx, kind).where('id', '=', id).executeTakeFirstOrThrow(unavailable);
const inUse = () =>
  againstRule('in_use', 'People, projects or posts still belong to this. Move them first, or rename it.');

const refusing = (databaseCode, refusal) => (error) => {
  throw error.code === databaseCode ? refusal() : error;
};
const ifNameTaken = refusing('23505', () => takenAt('name', 'name_taken', 'This name is taken.'));

export const listUnits = (ctx, kind, page) => pageOf(selectUnits(ctx, kind), page, ['name', 'id']);

async function setAdmins(ctx, department, adminUserIds) {
  const { added, removed } = difference(department.adminUserIds, adminUserIds);
  for (const userId of [...added, ...removed]) {
    await applyAccess(ctx, userId, ({ kind, status, administeredDepartmentIds }) => {
      const others = administeredDepartmentIds.filter((id) => id !== department.id);
      if (removed.includes(userId)) return { administeredDepartmentIds: others };
      if (kind !== 'employee' || status !== 'active') {
        throw invalidField('adminUserIds', 'not_an_employee', 'An admin must be an active employee.');
      }
      return { administeredDepartmentIds: [...others, department.id] };
    });
  }
}

export async function addUnit(ctx, kind, { name, adminUserIds }) {
  await takeAccessTurn(ctx);
  const { id } = await ctx.db
    .insertInto(kind.table)
    .values({ name })
    .returning('id')
    .executeTakeFirst()
    .catch(ifNameTaken);
  await audit(ctx, `${kind.action}_added`, name);
  if (adminUserIds) await setAdmins(ctx, { id, adminUserIds: [] }, adminUserIds);
  ctx.live.toEveryone({ topic: 'organisation' });
  return readUnit(ctx, kind, id);
}

export async function changeUnit(ctx, kind, id, { name, adminUserIds }) {
  await takeAccessTurn(ctx);
  const before = await readUnit(ctx, kind, id);
  if (name && name !== before.name) {
    await ctx.db.updateTable(kind.table).set({ name }).where('id', '=', id).execute().catch(ifNameTaken);
    await audit(ctx, `${kind.action}_renamed`, before.name, { name });
    ctx.live.toEveryone({ topic: 'me' });
  }
  if (adminUserIds) await setAdmins(ctx, before, adminUserIds);
  ctx.live.toEveryone({ topic: 'organisation' });
  return readUnit(ctx, kind, id);
}

export async function removeUnit(ctx, kind, id) {
  await takeAccessTurn(ctx);
  const unit = await readUnit(ctx, kind, id);
  await ctx.elevated(async () => {
    const { rows } = await sql`select ${kind.isUsed(id)} as used`.execute(ctx.db);
    if (rows[0].used) throw inUse();
    await ctx.db
      .deleteFrom('users')
      .where(kind.userColumn, '=', id)
      .where('status', '=', 'rejected')
      .execute();
    await ctx.db.deleteFrom(kind.table).where('id', '=', id).execute().catch(refusing('23503', inUse));
  });
  await audit(ctx, `${kind.action}_removed`, unit.name);
  ctx.live.toEveryone({ topic: 'organisation' });
  return unit;
}
