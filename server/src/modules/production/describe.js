import { idParams } from '#rules/common/fields.js';

/** Adds a route of this area: `spec` is `{roles, summary, gives}` and the rest of its schema. */
export const routesOf =
  (api) =>
  (method, url, { roles, slow, gives, ...schema }, handler) =>
    api.route({
      method,
      url,
      config: { roles, slow },
      schema: {
        tags: ['production'],
        ...(url.includes(':id') && { params: idParams }),
        ...(gives && { response: { 200: gives } }),
        ...schema,
      },
      handler,
    });
