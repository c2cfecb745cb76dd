import { eraseDeletedTodos } from './todos/todos.js';

export default async function todoJobs(api) {
  await api.jobs.handle('erase-deleted-todos', { cron: '40 3 * * *' }, () => api.asSystem(eraseDeletedTodos));
}
