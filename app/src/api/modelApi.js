import { api } from './client';

export const modelApi = {
  stageTimeline: (projectId) => api.get(`/projects/${projectId}/stage-timeline`),
};
