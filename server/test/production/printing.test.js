import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { startCompany } from '#testkit/company.js';
import { addProject } from './kit.js';

const company = await startCompany();
const { admin } = company;
after(company.close);

async function pagesOf(bytes) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const read = async (_, at) =>
    (await (await pdf.getPage(at + 1)).getTextContent()).items.map(({ str }) => str);
  return Promise.all(Array.from({ length: pdf.numPages }, read));
}

const ODD_MARKS = ['=1+1', '<b>', '기둥-1', '007'];
const project = await addProject(company, [...ODD_MARKS.map((mark) => ({ mark })), ...Array(56).fill({})]);

test('labels fill their sheets, and a mark stays the text that it is', async () => {
  const pages = await pagesOf(
    await admin.post(`${project.path}/labels`, { memberIds: project.ids.slice(0, 15) }),
  );
  assert.equal(pages.length, 2);
  for (const mark of ODD_MARKS) assert.ok(pages.flat().includes(mark), mark);

  const other = await addProject(company, 1);
  await assert.rejects(admin.post(`${project.path}/labels`, { memberIds: other.ids }), { status: 403 });
});

test('a delivery note repeats its heading on each page, and leaves out what was not scanned', async () => {
  const load = await project.plan(project.ids);
  const note = (language) => admin.get(`/shipments/${load.id}/delivery-note`, { language }).then(pagesOf);
  const planned = await note('ko');
  assert.deepEqual(
    planned.map((page) => page.includes('수량')),
    [true, true, ...planned.slice(2).map(() => false)],
  );
  for (const text of [...ODD_MARKS, '6,000.0']) assert.ok(planned.flat().includes(text), text);

  await admin.post(`/shipments/${load.id}/scans`, { memberIds: project.ids.slice(0, 2) });
  const [scanned] = await note('en');
  assert.deepEqual(
    ['=1+1', '200.0', '007'].map((text) => scanned.includes(text)),
    [true, true, false],
  );

  const outsider = await company.addPerson({ roles: ['production.view'] });
  await assert.rejects(outsider.get(`/shipments/${load.id}/delivery-note`), { status: 403 });
});
