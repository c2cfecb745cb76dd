import { z } from 'zod';
import { audienceFields, checkAudience } from '#rules/common/audience.js';
import { id } from '#rules/common/fields.js';
import { checkedAudience, peopleIn } from './audience.js';

const tags = ['alerts'];
const config = { roles: ['notice.post'] };
const choices = z.array(z.object({ id, name: z.string() }));

export default async function audienceRoutes(api) {
  api.get(
    '/audiences',
    {
      config,
      schema: {
        tags,
        summary: 'What you can address a notice or an event to',
        response: { 200: z.object({ departments: choices, projects: choices, partnerCompanies: choices }) },
      },
    },
    async ({ ctx }) => {
      const named = (table) => ctx.db.selectFrom(table).select(['id', 'name']).orderBy('name').execute();
      return {
        departments: await named('departments'),
        projects: await named('projects'),
        partnerCompanies: await named('partnerCompanies'),
      };
    },
  );

  api.get(
    '/audiences/reach',
    {
      config,
      schema: {
        tags,
        summary: 'How many other people an audience reaches',
        querystring: z.object(audienceFields).superRefine(checkAudience),
        response: { 200: z.object({ people: z.int() }) },
      },
    },
    async ({ ctx, query }) => {
      const people = await peopleIn(ctx, await checkedAudience(ctx, query));
      return { people: people.filter((person) => person !== ctx.user.id).length };
    },
  );
}
