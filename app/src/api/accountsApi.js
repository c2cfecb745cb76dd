import { api, publicApi } from './client';

const ALL = { limit: 1000 };

export const welcomeApi = {
  company: () => publicApi.get('/setup'),
  setUp: (setup) => publicApi.post('/setup', setup),
  signupOptions: () => publicApi.get('/signup-options'),
  requestAccount: (request, options) => publicApi.post('/signup-requests', request, options),
  requestStatus: (id) => publicApi.get(`/signup-requests/${id}/status`),
  redeemCode: (redemption) => publicApi.post('/auth/redeem-code', redemption),
};

export const accountApi = {
  change: (changes, options) => api.patch('/me', changes, options),
  changePassword: (passwords) => api.post('/me/password', passwords),
  devices: () => api.get('/me/sessions', ALL),
  signDeviceOut: (id, options) => api.delete(`/me/sessions/${id}`, options),
};

export const signupsApi = {
  list: (query) => api.get('/signup-requests', query),
  read: (id) => api.get(`/signup-requests/${id}`),
  approve: ({ id, ...access }, options) => api.post(`/signup-requests/${id}/approve`, access, options),
  reject: ({ id, reason }, options) => api.post(`/signup-requests/${id}/reject`, { reason }, options),
};

export const peopleApi = {
  list: (query) => api.get('/users', query),
  read: (id) => api.get(`/users/${id}`),
  change: ({ id, ...changes }, options) => api.patch(`/users/${id}`, changes, options),
  unlock: (id, options) => api.post(`/users/${id}/unlock`, {}, options),
  resetCode: (id) => api.post(`/users/${id}/reset-code`),
  grantableProjects: () => api.get('/grantable-projects', ALL),
  changeProject: ({ projectId, ...changes }, options) =>
    api.post(`/projects/${projectId}/people`, changes, options),
  previewList: (list) => api.post('/staff-imports/preview', list, { patienceMs: 120_000 }),
  importList: (list, options) => api.post('/staff-imports', list, { ...options, patienceMs: 120_000 }),
};

/** `resource` is `departments` or `partner-companies`. */
export const organisationApi = {
  list: (resource) => api.get(`/${resource}`, ALL),
  save: (resource, { id, ...unit }, options) =>
    id ? api.patch(`/${resource}/${id}`, unit, options) : api.post(`/${resource}`, unit, options),
  remove: (resource, id, options) => api.delete(`/${resource}/${id}`, options),
  company: () => api.get('/company'),
  changeCompany: (changes, options) => api.patch('/company', changes, options),
  auditLog: (query) => api.get('/audit-log', query),
};
