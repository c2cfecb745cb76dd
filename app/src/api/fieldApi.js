import { api } from './client';

const limit = 30;

export const fieldApi = {
  photos: (projectId, params) => api.get(`/projects/${projectId}/photos`, { limit, ...params }),
  inspections: (memberId, params) => api.get(`/members/${memberId}/inspections`, { limit, ...params }),
  drawings: (projectId, params) => api.get(`/projects/${projectId}/drawings`, params),
  drawing: (id) => api.get(`/drawings/${encodeURIComponent(id)}`),
  removePhoto: (id, options) => api.delete(`/photos/${id}`, options),
  removeDrawing: (id, options) => api.delete(`/drawings/${id}`, options),
  uploadDrawing: (projectId, file, options) => api.upload(`/projects/${projectId}/drawings`, file, options),
};
