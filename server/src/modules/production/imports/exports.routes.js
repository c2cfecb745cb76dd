import { sendWorkbook } from '#platform/tables/sendWorkbook.js';
import { languageQuery } from '#rules/common/fields.js';
import { VIEW_ROLES } from '#rules/production/roles.js';
import { routesOf } from '../describe.js';
import { readProject } from '../projects.js';
import { memberSheets, shipmentSheets } from './exportSheets.js';
import { inLanguage } from './exportWords.js';

export default async function exportRoutes(api) {
  for (const [name, sheetsOf] of Object.entries({ members: memberSheets, shipments: shipmentSheets })) {
    routesOf(api)(
      'GET',
      `/projects/:id/${name}.xlsx`,
      {
        roles: VIEW_ROLES,
        slow: true,
        summary: `Export a project's ${name} as a workbook`,
        querystring: languageQuery,
      },
      async ({ params, query, transact }, reply) => {
        const { code } = await transact((ctx) => readProject(ctx, params.id));
        const sheets = (await sheetsOf(transact, params.id)).map((sheet) =>
          inLanguage(query.language, sheet),
        );
        return sendWorkbook(reply, `${code} ${name}.xlsx`, sheets);
      },
    );
  }
}
