import assert from 'node:assert/strict';
import { test } from 'node:test';
import writeSheets from 'write-excel-file/node';
import { parseTable } from '#platform/tables/parseTable.js';

const fields = [
  { key: 'mark', type: 'text', headings: ['Mark'], required: true },
  { key: 'weight', type: 'number', headings: ['Weight'] },
];
const headings = ['Mark', 'Weight', 'Other'];
const number = (value, format) => ({ type: Number, value, format });

test('a text column reads a number as its format shows it, and a number column reads it in full', async () => {
  const data = [
    headings,
    [number(7, '000'), number(1250.46, '#,##0')],
    [number(7, '"B-"00'), number(2, '000')],
    [number(1.1, '0.00'), number(3)],
    [number(7), number(4)],
  ];
  const sheets = [
    { sheet: 'Cover', data: [['Job'], [number(1, '0000')]] },
    { sheet: 'List', data },
  ];
  const { rows, layout } = await parseTable({ bytes: await writeSheets(sheets).toBuffer(), fields });
  assert.deepEqual(
    rows.map(({ values }) => [values.mark, values.weight]),
    [
      ['007', 1250.46],
      ['B-07', 2],
      ['1.10', 3],
      ['7', 4],
    ],
  );
  assert.equal(layout.columns[0].examples[0], '007');
});

// The writer has no error cells, so these numbers become them in the sheet's XML.
const ERRORS = { 901: '#REF!', 902: '#N/A' };
const asErrors = (xml) =>
  xml.replace(
    /<c (r="\w+")[^>]*><v>(90[12])<\/v>/g,
    (_, at, key) => `<c ${at} t="e"><f>X1</f><v>${ERRORS[key]}</v>`,
  );
const errorCells = { files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: asErrors } } } };

test("a formula's error is a problem of its row, in xlsx and CSV, unless its column is not read", async () => {
  const data = [headings, ['a', 901], ['b', 1, 901], [902, 902]];
  const workbook = await writeSheets(data, {}, { features: [errorCells] }).toBuffer();
  const csv = Buffer.from(data.map((row) => row.map((cell) => ERRORS[cell] ?? cell)).join('\n'));
  for (const bytes of [workbook, csv]) {
    const { rows, problems } = await parseTable({ bytes, fields });
    assert.deepEqual(rows, [{ line: 3, values: { mark: 'b', weight: 1 } }]);
    assert.deepEqual(
      problems.map(({ line, code, params }) => [line, code, params.value]),
      [
        [2, 'formula_error', '#REF!'],
        [4, 'formula_error', '#N/A'],
        [4, 'formula_error', '#N/A'],
      ],
    );
  }
});
