import { api } from './client';

export const TEMPLATE_PATH = '/lesson-plan/template';

export const lessonsApi = {
  get: (date) => api.get(`/lessons/${date}`),
  submit: ({ date, answers }, options) => api.post(`/lessons/${date}/answers`, { answers }, options),
  plan: () => api.get('/lesson-plan'),
  setRepeat: (repeat, options) => api.patch('/lesson-plan', { repeat }, options),
  import: (file, options) => api.upload('/lesson-plan/import', file, options),
};
