import { isDeepStrictEqual } from 'node:util';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MB } from '#rules/common/files.js';
import { invalidInput } from '../refusals.js';
import { version } from '../version.js';

const refusalSchema = z.looseObject({ code: z.string(), message: z.string() }).describe('A refusal');

/** Adds to a route's description what its `config` enforces. */
function describeRoute(input) {
  const { public: isPublic, roles, upload } = input.route.config ?? {};
  const schema = { ...input.schema, security: isPublic ? [] : [{ bearer: [] }] };
  schema.response = { ...schema.response, default: refusalSchema };
  if (roles) {
    schema['x-roles'] = roles;
    schema.description = `${schema.description ?? ''} Needs ${roles.join(' or ')}.`.trim();
  }
  if (upload) {
    const file = z.file().describe(`The last field; at most ${upload.maxBytes / MB} MB`);
    schema.consumes = ['multipart/form-data'];
    schema.body = z.object({ ...upload.fields?.shape, file });
  }
  return jsonSchemaTransform({ ...input, schema });
}

/** Fails an answer that its schema does not describe exactly, which keeps the OpenAPI document true. */
function checkAnswer({ method, routeOptions: { url, schema } }, reply, text, done) {
  const described = reply.statusCode < 400 && schema?.response?.[reply.statusCode];
  if (!described || typeof text !== 'string') return done();
  const sent = JSON.parse(text);
  const { data, error } = described.safeParse(sent);
  if (error) throw new Error(`${method} ${url} broke its response schema:\n${z.prettifyError(error)}`);
  if (!isDeepStrictEqual(data, sent)) {
    throw new Error(`${method} ${url} sent fields that its response schema lacks: ${text.slice(0, 1000)}`);
  }
  done();
}

export async function describeApi(api, { checkAnswers }) {
  api.setValidatorCompiler(({ schema }) => (input) => {
    // A POST with no body is an empty object, as for "approve" with no comment.
    const { data, error } = schema.safeParse(input ?? {});
    return error ? { error: invalidInput(error.issues) } : { value: data };
  });
  api.setSerializerCompiler(() => JSON.stringify);
  // On its way out, so that JSON which the database wrote is checked too.
  if (checkAnswers) api.addHook('onSend', checkAnswer);

  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Work Portal', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());
}
