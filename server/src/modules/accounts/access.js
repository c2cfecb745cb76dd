import { againstRule, forbidden, invalidField } from '#platform/refusals.js';
import { PARTNER_ROLES } from '#rules/accounts/roles.js';
import { audit } from './audit.js';
import { readUser } from './users.js';

const without = (list, others) => [...new Set(list)].filter((item) => !others.includes(item));

function checkDepartmentAdmin(actor, person, { roles, touchedProjects }) {
  if (person.id === actor.id) throw forbidden('own_access', 'Another admin must change your own access.');
  if ([...person.roles, ...roles].includes('company.admin')) {
    throw forbidden('company_admin_only', 'Only a company admin can make or change a company admin.');
  }
  if (without(touchedProjects, actor.projectIds).length > 0) {
    throw forbidden('project_not_held', 'You can grant or remove only projects that you hold yourself.');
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

/** Sets any of a person's roles, projects and status. */
export async function changeAccess(ctx, userId, changes) {
  // One change of access at a time, or two admins could each remove the other.
  await ctx.elevated(() => ctx.db.selectFrom('company').select('name').forUpdate().execute());
  const person = await readUser(ctx, userId);
  const { roles, projectIds, status } = { ...person, ...changes };
  const granted = without(projectIds, person.projectIds);
  const removed = without(person.projectIds, projectIds);

  if (!ctx.user.roles.includes('company.admin')) {
    checkDepartmentAdmin(ctx.user, person, { roles, touchedProjects: [...granted, ...removed] });
  }
  if (person.kind === 'partner' && without(roles, PARTNER_ROLES).length > 0) {
    throw invalidField('roles', 'partner_role', `A partner can hold only ${PARTNER_ROLES.join(' and ')}.`);
  }

  await ctx.db
    .updateTable('users')
    .set({ roles: [...new Set(roles)], status })
    .where('id', '=', userId)
    .execute();
  for (const projectId of granted)
    await ctx.db.insertInto('projectAccess').values({ userId, projectId }).execute();
  for (const projectId of removed) {
    await ctx.db
      .deleteFrom('projectAccess')
      .where((eb) => eb.and({ userId, projectId }))
      .execute();
  }
  await ctx.elevated(async () => {
    if (person.roles.includes('company.admin')) await checkAnAdminRemains(ctx);
    if (status !== 'active') await ctx.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  });

  await audit(ctx, 'access_changed', person.loginId, { roles, status, granted, removed });
  ctx.live.reconnect([userId]);
  return readUser(ctx, userId);
}
