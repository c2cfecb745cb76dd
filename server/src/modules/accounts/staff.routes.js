import { sendWorkbook } from '#platform/tables/sendWorkbook.js';
import {
  staffFileInput,
  staffImportInput,
  staffPreviewSchema,
  staffSummarySchema,
} from '#rules/accounts/staffList.js';
import { COMPANY_ADMINS, describe } from './describe.js';
import { applyStaff, previewStaff, readStaffList, unusedFirstCodes } from './staffImport.js';

const config = { ...COMPANY_ADMINS, slow: true };

const CODE_COLUMNS = [
  ...['Department', 'Partner company', 'Name', 'ID', 'One-time code'].map((heading) => ({
    heading,
    width: 22,
  })),
  { heading: 'Expires', type: 'date', width: 12 },
];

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
    { config, schema: { tags: ['accounts'], summary: 'The unused codes of imported people, as xlsx' } },
    async (request, reply) => {
      const rows = await request.transact(unusedFirstCodes);
      return sendWorkbook(reply, 'one-time-codes.xlsx', [{ name: 'Codes', columns: CODE_COLUMNS, rows }]);
    },
  );
}
