import { againstRule, unavailable } from '#platform/refusals.js';

/**
 * Every change in a project starts here. It takes the project's row lock and raises its version, so
 * versions commit in order and "changes since" skips nothing. Returns the `project` that the writers take.
 */
export async function lockProject(ctx, projectId, { evenArchived = false } = {}) {
  const project = await ctx.db
    .updateTable('projects')
    .set((eb) => ({ version: eb('version', '+', 1) }))
    .where('id', '=', projectId)
    .returning(['id', 'code', 'version', 'listVersion', 'archivedAt'])
    .executeTakeFirst();
  if (!project) throw unavailable();
  if (project.archivedAt && !evenArchived) {
    throw againstRule('project_archived', 'This project is archived. Restore it to change it.');
  }
  ctx.live.toProject(project.id, { topic: 'projects', projectId: project.id, version: project.version });
  return project;
}

/** For reads of a list, where an empty answer would hide that the project is not the caller's. */
export function checkProject(ctx, projectId) {
  if (!ctx.user.projectIds.includes(projectId)) throw unavailable();
}
