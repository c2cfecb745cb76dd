import { api } from './client';

export const noticePath = (id, action = '') => `/notices/${encodeURIComponent(id)}${action}`;

export const noticesApi = {
  list: (params) => api.get('/notices', params),
  get: (id) => api.get(noticePath(id)),
  save: ({ id, ...notice }, options) =>
    id ? api.patch(noticePath(id), notice, options) : api.post('/notices', notice, options),
  discard: (id, options) => api.delete(noticePath(id), options),
  withdraw: (id, options) => api.post(noticePath(id, '/withdraw'), {}, options),
  readAll: (_, options) => api.post('/notices/read-all', {}, options),
  tally: (id) => api.get(noticePath(id, '/tally')),
  readers: (id, params) => api.get(noticePath(id, '/readers'), params),
  remind: (id, options) => api.post(noticePath(id, '/remind'), {}, options),
};
