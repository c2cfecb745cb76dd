import { setupInput, userSchema } from '#rules/accounts/schemas.js';
import { setUpCompany } from './setup.js';

export default async function setupRoutes(api) {
  api.post(
    '/setup',
    {
      config: { public: true },
      schema: {
        tags: ['accounts'],
        summary: 'Set up the company and its first admin; works once',
        body: setupInput,
        response: { 200: userSchema },
      },
    },
    ({ body }) => setUpCompany(api, body),
  );
}
