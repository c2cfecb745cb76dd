import { api } from './client';

const withQuery = (path, query) => {
  const pairs = Object.entries(query).filter(([, value]) => value != null);
  return `${path}?${pairs.map(([name, value]) => `${name}=${encodeURIComponent(value)}`).join('&')}`;
};

export const scheduleApi = {
  calendar: (range) => api.get('/calendar', range),
  search: (q) => api.get('/events/search', { q }),
  event: (id, occurrence) => api.get(`/events/${id}`, { occurrence }),
  saveEvent: ({ id, ...event }, options) =>
    id ? api.patch(`/events/${id}`, event, options) : api.post('/events', event, options),
  cancelEvent: ({ id, ...scope }, options) => api.delete(withQuery(`/events/${id}`, scope), options),

  importFile: ({ file, ...fields }) => api.upload('/events/import', file, { fields }),
  imports: () => api.get('/events/imports'),
  removeImport: (name, options) => api.delete(withQuery('/events/imports', { name }), options),

  feed: () => api.get('/calendar/feed'),
  renewFeed: () => api.post('/calendar/feed', {}),
  revokeFeed: () => api.delete('/calendar/feed'),

  todos: () => api.get('/todos/sync'),
  mergeTodosRequest: (items) => ({ method: 'POST', path: '/todos/sync', body: { items } }),
};
