import { sendWorkbook } from '#platform/tables/sendWorkbook.js';
import {
  staffFileInput,
  staffImportInput,
  staffPreviewSchema,
  staffSummarySchema,
} from '#rules/accounts/staffList.js';
import { languageQuery } from '#rules/common/fields.js';
import { COMPANY_ADMINS, describe } from './describe.js';
import { applyStaff, previewStaff, readStaffList, unusedFirstCodes } from './staffImport.js';

const config = { ...COMPANY_ADMINS, slow: true };

const CODE_HEADINGS = {
  en: ['Department', 'Partner company', 'Name', 'ID', 'One-time code', 'Expires'],
  ko: ['부서', '협력사', '이름', 'ID', '일회용 코드', '만료일'],
};

function codeSheet(rows, language) {
  const columns = CODE_HEADINGS[language].map((heading) => ({ heading, width: 22 }));
  return {
    name: CODE_HEADINGS[language][4],
    columns: columns.with(-1, { ...columns.at(-1), type: 'date' }),
    rows,
  };
}

export default async function staffRoutes(api) {
  const withList = (work) => async (request) => {
    const table = await readStaffList(api, request.identity, request.body);
    return request.transact((ctx) => work(ctx, table, request.body));
  };

  api.post(
    '/staff-imports/preview',
    describe(config, 'See what a staff list, stored with POST /files, would do', {
      body: staffFileInput,
      gives: staffPreviewSchema,
    }),
    withList(previewStaff),
  );

  api.post(
    '/staff-imports',
    describe(config, 'Apply a previewed staff list, whole or not at all', {
      body: staffImportInput,
      gives: staffSummarySchema,
    }),
    withList(applyStaff),
  );

  api.get(
    '/staff-imports/codes',
    {
      config,
      schema: {
        tags: ['accounts'],
        summary: 'The unused codes of imported people, as xlsx',
        querystring: languageQuery,
      },
    },
    async (request, reply) => {
      const rows = await request.transact(unusedFirstCodes);
      return sendWorkbook(reply, 'one-time-codes.xlsx', [codeSheet(rows, request.query.language)]);
    },
  );
}
