import { api, publicApi } from './client';

export const sessionApi = {
  signIn: (credentials) => publicApi.post('/auth/login', credentials),
  signOut: (refreshToken) => publicApi.post('/auth/logout', { refreshToken }, { repeatable: true }),
  me: () => api.get('/me'),
  health: (server) => publicApi.get('/health', undefined, { server, quiet: true, patienceMs: 8000 }),
};
