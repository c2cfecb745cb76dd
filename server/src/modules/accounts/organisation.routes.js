import { z } from 'zod';
import { pageOf } from '#platform/database/paging.js';
import { departmentInput, partnerCompanyInput } from '#rules/accounts/schemas.js';
import { id, pageQuery, pageSchema } from '#rules/common/fields.js';

const tags = ['accounts'];
const config = { roles: ['company.admin'] };
const named = z.object({ id, name: z.string() });

async function addDepartment(ctx, { name, adminUserIds }) {
  const department = await ctx.db
    .insertInto('departments')
    .values({ name })
    .returningAll()
    .executeTakeFirst();
  for (const userId of adminUserIds) {
    await ctx.db.insertInto('departmentAdmins').values({ departmentId: department.id, userId }).execute();
  }
  return { ...department, adminUserIds };
}

export default async function organisationRoutes(api) {
  api.post(
    '/departments',
    {
      config,
      schema: {
        tags,
        summary: 'Add a department',
        body: departmentInput,
        response: { 200: named.extend({ adminUserIds: z.array(id) }) },
      },
    },
    ({ ctx, body }) => addDepartment(ctx, body),
  );

  api.post(
    '/partner-companies',
    {
      config,
      schema: { tags, summary: 'Add a partner company', body: partnerCompanyInput, response: { 200: named } },
    },
    ({ ctx, body }) => ctx.db.insertInto('partnerCompanies').values(body).returningAll().executeTakeFirst(),
  );

  for (const [path, table] of [
    ['/departments', 'departments'],
    ['/partner-companies', 'partnerCompanies'],
  ]) {
    api.get(
      path,
      {
        schema: {
          tags,
          summary: 'List by name',
          querystring: pageQuery,
          response: { 200: pageSchema(named) },
        },
      },
      ({ ctx, query }) => pageOf(ctx.db.selectFrom(table).select(['id', 'name']), query, ['name', 'id']),
    );
  }
}
