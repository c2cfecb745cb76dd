import { api } from './client';

export const importsApi = {
  list: (projectId, cursor) => api.get(`/projects/${projectId}/imports`, { cursor, limit: 30 }),
  upload: (projectId, file, options) => api.upload(`/projects/${projectId}/imports`, file, options),
  read: (id) => api.get(`/imports/${id}`),
  changes: (id, params) => api.get(`/imports/${id}/changes`, params),
  preview: (id, choices, options) => api.post(`/imports/${id}/preview`, { choices }, options),
  apply: (id, approval, options) => api.post(`/imports/${id}/apply`, approval, options),
  discard: (id) => api.delete(`/imports/${id}`),
};
