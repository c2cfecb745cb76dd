import { api, publicApi } from './client';

export const sessionApi = {
  signIn: (credentials) => publicApi.post('/auth/login', credentials),
  signOut: ({ sessionId, server }) =>
    publicApi.post('/auth/logout', { sessionId }, { server, repeatable: true }),
  me: () => api.get('/me'),
  health: (server) => publicApi.get('/health', undefined, { server, quiet: true, patienceMs: 8000 }),
};
