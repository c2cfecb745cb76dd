import { api } from './client';

export const alertsApi = {
  home: (day) => api.get('/home', day),
  list: (params) => api.get('/notifications', params),
  audiences: () => api.get('/audiences'),
  reach: (audience) => api.get('/audiences/reach', audience),
};

/** Writes that may wait for a signal, as outbox requests. */
export const alertRequests = {
  read: (id) => ({ method: 'POST', path: `/notifications/${id}/read` }),
  readAll: (until) => ({ method: 'POST', path: '/notifications/read-all', body: { until } }),
  setEnabled: (body) => ({ method: 'PATCH', path: '/me/push-enabled', body }),
};
