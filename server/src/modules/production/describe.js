import { idParams } from '#rules/common/fields.js';

/** A handler may return its answer as the JSON text that the database wrote. */
const passingJsonText = (handler) => async (request, reply) => {
  const answer = await handler(request, reply);
  if (typeof answer === 'string') reply.type('application/json; charset=utf-8');
  return answer;
};

/** Adds a route of this area: `spec` is `{roles, summary, gives}` and the rest of its schema. */
export const routesOf =
  (api) =>
  (method, url, { roles, slow, oneTrip, gives, ...schema }, handler) =>
    api.route({
      method,
      url,
      config: { roles, slow, oneTrip },
      schema: {
        tags: ['production'],
        ...(url.includes(':id') && { params: idParams }),
        ...(gives && { response: { 200: gives } }),
        ...schema,
      },
      handler: gives ? passingJsonText(handler) : handler,
    });
