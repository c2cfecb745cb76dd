import { againstRule, invalidField } from '#platform/refusals.js';
import { editObstacle, isCompanyAdmin, isSenior, PARTNER_ROLES } from '#rules/accounts/roles.js';
import { audit } from './audit.js';
import { obstacleRefusal } from './obstacles.js';
import { readPerson } from './people.js';
import { endSessions } from './sessions.js';

const without = (list, others) => [...new Set(list)].filter((item) => !others.includes(item));

export const difference = (before, after) => ({
  added: without(after, before),
  removed: without(before, after),
});
const touched = ({ added, removed }) => [...added, ...removed];

/** One change of access at a time, or two admins could each remove the other. */
export async function takeAccessTurn(ctx) {
  await ctx.elevated(() => ctx.db.selectFrom('company').select('name').forUpdate().execute());
  // The change that went first may have been to this admin's own rights.
  await ctx.reloadUser();
}

function checkChange(actor, before, after, { projects, departments }) {
  const obstacle = editObstacle(actor, before) ?? editObstacle(actor, after);
  if (obstacle) throw obstacleRefusal(obstacle);
  if (!isCompanyAdmin(actor)) {
    if (touched(departments).length > 0) throw obstacleRefusal('company_admin_only');
    if (without(touched(projects), actor.projectIds).length > 0) throw obstacleRefusal('project_not_held');
  }
  if (
    after.kind === 'partner' &&
    (without(after.roles, PARTNER_ROLES).length > 0 || departments.added.length > 0)
  ) {
    throw invalidField('roles', 'partner_role', `A partner can hold only ${PARTNER_ROLES.join(' and ')}.`);
  }
}

async function checkAnAdminRemains(ctx) {
  const admin = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('status', '=', 'active')
    .where('roles', '@>', [['company.admin']])
    .executeTakeFirst();
  if (!admin) throw againstRule('last_admin', 'The last company admin cannot be disabled or demoted.');
}

async function relink(ctx, table, userId, column, { added, removed }) {
  if (added.length > 0) {
    await ctx.db
      .insertInto(table)
      .values(added.map((id) => ({ userId, [column]: id })))
      .execute();
  }
  if (removed.length > 0) {
    await ctx.db.deleteFrom(table).where('userId', '=', userId).where(column, 'in', removed).execute();
  }
}

/** Names in place of ids, so that the audit log can be read after the things are renamed or gone. */
async function named(ctx, table, column, change) {
  if (touched(change).length === 0) return undefined;
  const rows = await ctx.db
    .selectFrom(table)
    .select(['id', column])
    .where('id', 'in', touched(change))
    .execute();
  const names = (ids) => rows.filter(({ id }) => ids.includes(id)).map((row) => row[column]);
  return { added: names(change.added), removed: names(change.removed) };
}

async function describeChange(ctx, before, after, { projects, departments }) {
  const roles = difference(before.roles, after.roles);
  const changed = (field) => (before[field] === after[field] ? undefined : after[field]);
  const moved = await named(
    ctx,
    'departments',
    'name',
    difference([before.departmentId], [after.departmentId]),
  );
  return {
    roles: touched(roles).length > 0 ? roles : undefined,
    projects: await named(ctx, 'projects', 'code', projects),
    adminOf: await named(ctx, 'departments', 'name', departments),
    department: moved?.added[0],
    status: changed('status'),
    name: changed('name'),
  };
}

/** Applies `changesFor(person)` under the limits of the admin who asks. The caller has the turn. */
export async function applyAccess(ctx, userId, changesFor) {
  const before = await readPerson(ctx, userId);
  const after = { ...before, ...changesFor(before) };
  const links = {
    projects: difference(before.projectIds, after.projectIds),
    departments: difference(before.administeredDepartmentIds, after.administeredDepartmentIds),
  };
  checkChange(ctx.user, before, after, links);

  const { name, phone, departmentId, status } = after;
  const seniorUntil = isSenior(before) && !isSenior(after) ? ctx.now : undefined;
  await ctx.db
    .updateTable('users')
    .set({ name, phone, departmentId, status, seniorUntil, roles: [...new Set(after.roles)] })
    .where('id', '=', userId)
    .execute();
  await relink(ctx, 'projectAccess', userId, 'projectId', links.projects);
  await relink(ctx, 'departmentAdmins', userId, 'departmentId', links.departments);
  if (isCompanyAdmin(before)) await ctx.elevated(() => checkAnAdminRemains(ctx));

  const details = await ctx.elevated(() => describeChange(ctx, before, after, links));
  if (Object.values(details).some(Boolean)) await audit(ctx, 'access_changed', before.loginId, details);
  ctx.live.reconnect([userId]);
  if (status !== 'active') await endSessions(ctx, userId);
}

const letIn = (person) => {
  if (['active', 'disabled'].includes(person.status)) return person;
  throw againstRule('not_approved', 'This person has not been approved. Use their sign-up request.');
};

/** Sets any of a person's roles, projects, status, department and details. */
export async function changeAccess(ctx, userId, changes) {
  await takeAccessTurn(ctx);
  await applyAccess(ctx, userId, (person) => letIn(person) && changes);
  return readPerson(ctx, userId);
}

export async function changeProjectPeople(ctx, projectId, { add, remove }) {
  await takeAccessTurn(ctx);
  if (!isCompanyAdmin(ctx.user) && !ctx.user.projectIds.includes(projectId))
    throw obstacleRefusal('project_not_held');
  for (const userId of new Set([...add, ...remove])) {
    await applyAccess(ctx, userId, (person) => {
      const others = without(letIn(person).projectIds, [projectId]);
      return { projectIds: add.includes(userId) ? [...others, projectId] : others };
    });
  }
  return {};
}
