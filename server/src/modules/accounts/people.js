import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { editObstacle, isCompanyAdmin } from '#rules/accounts/roles.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { audit } from './audit.js';
import { clearFailures, lockedUntil } from './lockout.js';
import { obstacleRefusal } from './obstacles.js';
import { AFFILIATION, selectUsers } from './users.js';

const selectPeople = (db) =>
  selectUsers(db)
    .select(AFFILIATION)
    .select(
      sql`array(select department_id from department_admins where user_id = users.id order by 1)`.as(
        'administeredDepartmentIds',
      ),
    );

/** Adds what the sign-in tables know, which no request may read, to people whom this one could. */
async function withSignInState(ctx, people) {
  const states = await ctx.elevated(() =>
    ctx.db
      .selectFrom('users')
      .select([
        'id',
        lockedUntil.as('lockedUntil'),
        sql`(select true from passwords where user_id = users.id) is not null`.as('hasPassword'),
        sql`(select max(last_used_at) from sessions where user_id = users.id)`.as('lastSeenAt'),
      ])
      .where((eb) => eb('id', '=', eb.fn.any(eb.val(people.map(({ id }) => id)))))
      .execute(),
  );
  const byId = new Map(states.map((state) => [state.id, state]));
  return people.map((person) => Object.assign(person, byId.get(person.id)));
}

export async function readPerson(ctx, id) {
  const person = await selectPeople(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);
  return (await withSignInState(ctx, [person]))[0];
}

/** The people whom the caller administers, by name. `q` ignores case, spaces and hyphens. */
export async function listPeople(ctx, { q, role, projectId, status, limit, cursor, ...equal }) {
  const onProject = sql`id in (select user_id from project_access where project_id = ${projectId})`;
  const query = selectPeople(ctx.db)
    .where('status', 'in', status ? [status] : ['active', 'disabled'])
    .where((eb) => eb.and(equal))
    .$if(Boolean(q), (all) => all.where(sql`strpos(search_text, lower(translate(${q}, ' -', ''))) > 0`))
    .$if(Boolean(role), (all) => all.where('roles', '@>', [[role]]))
    .$if(Boolean(projectId), (all) => all.where(onProject));
  const page = await pageOf(query, { limit, cursor }, ['name', 'id']);
  return { ...page, items: await withSignInState(ctx, page.items) };
}

export async function unlockPerson(ctx, id) {
  const person = await readPerson(ctx, id);
  const obstacle = editObstacle(ctx.user, person);
  if (obstacle) throw obstacleRefusal(obstacle);
  await clearFailures(ctx, loginKeyOf(person.loginId));
  await audit(ctx, 'unlocked', person.loginId);
  return { ...person, lockedUntil: null };
}

/** A company admin grants any project, even one that they cannot open; a department admin their own. */
export function listGrantableProjects(ctx, query) {
  const read = () =>
    pageOf(ctx.db.selectFrom('projects').select(['id', 'code', 'name', 'partnerCompanyIds']), query, [
      'code',
      'id',
    ]);
  return isCompanyAdmin(ctx.user) ? ctx.elevated(read) : read();
}
