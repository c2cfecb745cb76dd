import { api } from './client';

export const shipmentsApi = {
  list: (params) => api.get('/shipments', params),
  history: (projectId, shipmentId, cursor) =>
    api.get(`/projects/${projectId}/activity`, { shipmentId, cursor, limit: 30 }),
};
