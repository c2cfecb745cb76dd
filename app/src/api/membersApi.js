import { api } from './client';

export const membersApi = {
  read: (id) => api.get(`/members/${id}`),
  search: (query) => api.get('/members', query),
  add: (projectId, member, options) => api.post(`/projects/${projectId}/members`, member, options),
  change: (id, changes, options) => api.patch(`/members/${id}`, changes, options),
  plan: (projectId, plan, options) => api.post(`/projects/${projectId}/members/plan`, plan, options),
  retire: (projectId, body, options) => api.post(`/projects/${projectId}/members/retire`, body, options),
  restore: (projectId, body, options) => api.post(`/projects/${projectId}/members/restore`, body, options),
};
