import { api } from './client';

const LARGEST_PAGE = 1000;

async function everyPage(path, params) {
  const items = [];
  let cursor;
  do {
    const page = await api.get(path, { ...params, limit: LARGEST_PAGE, cursor });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const projectsApi = {
  list: (archived) => everyPage('/projects', { archived }),
  create: (project, options) => api.post('/projects', project, options),
  change: (id, changes, options) => api.patch(`/projects/${id}`, changes, options),
  changesSince: (id, { version, epoch } = {}) =>
    api.get(`/projects/${id}/changes`, { since: version, epoch }),
  activity: (id, cursor) => api.get(`/projects/${id}/activity`, { cursor, limit: 20 }),
};
