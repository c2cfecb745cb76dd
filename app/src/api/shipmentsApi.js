import { api } from './client';

export const shipmentsApi = {
  list: (params) => api.get('/shipments', params),
  read: (id) => api.get(`/shipments/${id}`),
  history: (projectId, shipmentId, cursor) =>
    api.get(`/projects/${projectId}/activity`, { shipmentId, cursor, limit: 30 }),
};
