import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import iconv from 'iconv-lite';
import { readTable } from '#platform/tables/readTable.js';
import { PRESETS } from '#rules/accounts/roles.js';
import { PASSWORD, startCompany } from '#testkit/company.js';

const company = await startCompany();
const { admin, anonymous } = company;
after(company.close);

async function preview(bytes, choices) {
  const { key: fileKey } = await admin.upload('/files', { name: 'staff.csv', bytes });
  const plan = await admin.post('/staff-imports/preview', { fileKey, choices });
  const apply = (more, headers) =>
    admin.post('/staff-imports', { fileKey, choices, digest: plan.digest, ...more }, headers);
  return { ...plan, apply };
}

async function unusedCodes({ language, heading } = { heading: 'One-time code' }) {
  const fields = ['ID', heading].map((key) => ({ key, type: 'text', headings: [key] }));
  const bytes = await admin.get('/staff-imports/codes', language && { language });
  const { rows } = await readTable({ bytes, fields });
  return Object.fromEntries(rows.map(({ values }) => [values.ID, values[heading]]));
}

const personWith = async (q) => (await admin.get('/users', { q })).items[0];

test('a Korean spreadsheet export becomes accounts that choose their own passwords', async () => {
  const project = await company.api.database.db
    .insertInto('projects')
    .values({ code: 'P-1', name: 'One', client: 'C' })
    .returning('id')
    .executeTakeFirst();
  const lines = [
    '사번,성명,부서,협력사,연락처,권한',
    '007,용접 반장,생산 1팀,,010-1111-2222,현장',
    '008,생산 팀장,생산1팀,,,부서 관리자',
    'X-1,설치 소장,administration,한빛건설,,',
  ];
  const plan = await preview(iconv.encode(lines.join('\r\n'), 'cp949'));
  assert.deepEqual([plan.newDepartments, plan.newPartnerCompanies], [['생산 1팀'], ['한빛건설']]);
  const once = () => plan.apply({ projectIds: [project.id] }, { 'idempotency-key': 'lost-reply' });
  assert.deepEqual([await once(), await once()], Array(2).fill({ added: 3, changed: 0, unchanged: 0 }));

  const manager = await personWith('008');
  assert.deepEqual(manager.administeredDepartmentIds, [manager.departmentId]);
  assert.equal((await personWith('X-1')).kind, 'partner');

  const codes = await unusedCodes({ language: 'ko', heading: '일회용 코드' });
  await anonymous.post('/auth/redeem-code', { loginId: '007', code: codes['007'], password: PASSWORD });
  const welder = await company.signIn('007');
  assert.deepEqual([welder.roles, welder.projectIds], [PRESETS.field, [project.id]]);
  assert.deepEqual(Object.keys(await unusedCodes()).sort(), ['008', 'X-1']);
});

test('a later list updates details, and leaves roles, passwords and empty cells alone', async () => {
  const person = await company.addPerson({ loginId: 'E5', roles: ['notice.post'], phone: '010-5' });
  const plan = await preview(
    'ID,Name,Department,Phone,Access\ne5,Renamed,Yard,,approver\nadmin,Admin,Administration,,',
  );
  assert.deepEqual(await plan.apply(), { added: 0, changed: 1, unchanged: 1 });
  const { name, departmentName, phone, roles } = await company.signIn(person.loginId);
  assert.deepEqual([name, departmentName, phone, roles], ['Renamed', 'Yard', '010-5', ['notice.post']]);
});

test('a department typed in several ways is added once', async () => {
  const names = ['Bay 1.1', 'ＢＡＹ 1.1', 'bay1.1.', 'Bay 11'];
  const plan = await preview(
    ['ID,Name,Department', ...names.map((name, at) => `W${at},W,${name}`)].join('\n'),
  );
  assert.deepEqual(plan.newDepartments, ['Bay 1.1', 'Bay 11']);
});

test('bad rows are named by line, and nobody is added', async () => {
  const plan = await preview(
    'ID,Name,Department,Partner company,Access\nB1,Good,Yard,,\nb1,Twice,Yard,,\nB2,,Yard,,\nB3,Guest,Yard,Erectors,approver\nadmin,Guest,Yard,Erectors,',
  );
  assert.deepEqual(
    plan.problems.map(({ line, code }) => `${line} ${code}`),
    ['3 id_repeated', '4 cell_empty', '5 partner_access', '6 other_company'],
  );
  await assert.rejects(plan.apply(), { code: 'bad_rows' });
  assert.equal(await personWith('B1'), undefined);
});

test('a column is chosen by hand, and a stale preview is refused', async () => {
  const list = 'Badge,Name,Department\nS1,Late,Yard';
  assert.equal((await preview(list)).problems[0].code, 'no_column');
  const plan = await preview(list, { columns: { loginId: 0 } });
  await company.addPerson({ loginId: 'S1' });
  await assert.rejects(plan.apply(), { code: 'staff_preview_stale' });
});
