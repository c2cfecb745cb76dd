import { addMembers } from '#modules/production/memberWrites.js';
import { lockProject } from '#modules/production/projectLock.js';

let projectCount = 0;

/** Runs `work(ctx, project)` under the project's lock, as `person`. */
export const underLock = (company, projectId, work, person = company.admin) =>
  company.api.asUser({ userId: person.id }, async (ctx) => work(ctx, await lockProject(ctx, projectId)));

/**
 * A project of the company's admin with `members`: so many pieces B-1, B-2... of 100 kg, or rows as
 * addMembers takes them. `ids` and `members` are in that order.
 */
export async function addProject(company, members = [], fields = {}) {
  projectCount += 1;
  const defaults = { code: `P-${projectCount}`, name: `Project ${projectCount}`, client: 'Client' };
  const project = await company.admin.post('/projects', { ...defaults, ...fields });
  const rows = (Array.isArray(members) ? members : Array(members).fill({})).map((row, index) => ({
    mark: `B-${index + 1}`,
    weightKg: 100,
    ...row,
  }));
  const added = await underLock(company, project.id, (ctx, locked) => addMembers(ctx, locked, rows));
  const path = `/projects/${project.id}`;

  return {
    ...project,
    path,
    members: added,
    ids: added.map((member) => member.id),
    read: () => company.admin.get(path),
    move: (memberIds, stage, more, person = company.admin) =>
      person.post(`${path}/stage-changes`, { memberIds, stage, ...more }),
    plan: (memberIds, more) =>
      company.admin.post('/shipments', {
        ...{ projectId: project.id, date: '2027-03-02', truckNo: '82-4417', destination: 'Harbour site' },
        ...{ memberIds, ...more },
      }),
  };
}
