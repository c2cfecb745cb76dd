import { z } from 'zod';
import { projectSchema } from '#rules/production/answers.js';
import { VIEW_ROLES } from '#rules/production/roles.js';
import { listProjects } from './projects.js';

const MOST_ON_HOME = 3;
const MOST_COMPARED = 200;

const isFinished = (project) => project.progress === 100;
const nextShipOf = (project) => project.nextShipDate ?? '9999';

/** Jobs under way come first, by what is due to ship soonest, which puts the late ones on top. */
const byUrgency = (a, b) => isFinished(a) - isFinished(b) || nextShipOf(a).localeCompare(nextShipOf(b));

export const projectsForHome = {
  fields: { projects: z.array(projectSchema) },

  async read(ctx) {
    if (!VIEW_ROLES.some((role) => ctx.user.roles.includes(role))) return { projects: [] };
    const { items } = await listProjects(ctx, { limit: MOST_COMPARED });
    const first = items.sort(byUrgency).slice(0, MOST_ON_HOME);
    return { projects: first.map(({ json }) => JSON.parse(json)) };
  },
};
