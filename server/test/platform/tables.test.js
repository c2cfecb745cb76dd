import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crc32, deflateRawSync } from 'node:zlib';
import fc from 'fast-check';
import Papa from 'papaparse';
import { Refusal } from '#platform/refusals.js';
import { parseTable } from '#platform/tables/parseTable.js';
import { readTable } from '#platform/tables/readTable.js';
import { writeWorkbook } from '#platform/tables/writeWorkbook.js';

const units = { kg: { factor: 1, spellings: [] }, t: { factor: 1000, spellings: ['ton'] } };
const fields = [
  { key: 'name', type: 'text', headings: ['Name', '이름'], required: true },
  { key: 'count', type: 'integer', headings: ['Count'], min: 0 },
  { key: 'load', type: 'number', headings: ['Load', 'Unit load'], units },
  { key: 'day', type: 'date', headings: ['Day'] },
  { key: 'size', type: 'choice', headings: ['Size'], options: { small: ['소'], large: ['big'] } },
];

const read = (text, choices) => parseTable({ bytes: Buffer.from(text), fields, choices });
const column = async (key, ...cells) => {
  const { rows, problems } = await read(`Name;${key}\n${cells.map((cell) => `a;${cell}`).join('\n')}`);
  return problems.length > 0 ? problems.map(({ code }) => code) : rows.map(({ values }) => values[key]);
};

test('headings are found under titles, and totals, notes and repeated headings are not data', async () => {
  const { rows, layout, totals, warnings } = await read(
    'Name of the job, and more;;\n\n이름;COUNT (pcs);Load [t]\na;2;1,5\n\nSubtotal;2;1,5\n' +
      '이름;COUNT (pcs);Load [t]\nb;3 ea;250 kg\nGrand total;5;1,75\nPrinted on 6 January;;',
  );
  assert.deepEqual(rows, [
    { line: 4, values: { name: 'a', count: 2, load: 1500 } },
    { line: 8, values: { name: 'b', count: 3, load: 250 } },
  ]);
  assert.equal(layout.headingLine, 3);
  assert.equal(totals.load, 1750);
  assert.deepEqual(warnings[0].params.lines, [6, 9, 10]);
});

test('a heading may take two rows, and a total may have no label', async () => {
  const { rows } = await read('Name,Count,Load\n,,(t)\na,1,2\nb,2,3\n,3,5');
  assert.deepEqual(
    rows.map(({ values }) => values.load),
    [2000, 3000],
  );
});

test('a row of units is no data, and a last row with no name is a fault unless it is the total', async () => {
  assert.equal((await read('Name,Count,Load (t)\n,pcs,t\na,1,2')).rows[0].values.load, 2000);
  assert.equal((await read('Name,Count,Load\na,1,2\n,1,2')).problems[0].line, 3);
  assert.equal((await read('Name,Count,Load\na,1,2\nb,1,2\n,2,7')).problems[0].line, 4);
});

test('a weight for each metre is not a weight', async () => {
  assert.equal((await read('Name,Count,Load (kg/m)\na,1,2')).layout.columns[2].field, null);
});

test('numbers are read as people write them, and never guessed', async () => {
  assert.deepEqual(
    await column(
      'load',
      '2,140.50',
      '2.140,5',
      '2\u00a0140,5',
      "2'140.5",
      '２１４０.５',
      '2.1405E3',
      '-',
      '.5',
    ),
    [2140.5, 2140.5, 2140.5, 2140.5, 2140.5, 2140.5, null, 0.5],
  );
  assert.deepEqual(await column('load', '1,250', '18,4'), [1.25, 18.4]);
  assert.deepEqual(await column('load', '1,250', '18.4'), [1250, 18.4]);
  assert.deepEqual(await column('load', '1,250', '18'), ['unclear_number']);
  assert.deepEqual(await column('load', '1,2,3', '12 m', '0x10'), Array(3).fill('not_a_number'));
  assert.deepEqual(await column('count', '1.5', '-1'), ['not_whole', 'below_limit']);

  const answered = await read('Name;Load\na;1,250', { decimalMark: '.' });
  assert.equal(answered.rows[0].values.load, 1250);
  assert.deepEqual(answered.layout.questions, ['decimalMark']);
});

test('dates are read as people write them, and never guessed', async () => {
  const spellings = [
    '2027-03-02',
    '2027. 3. 2.',
    '2027년 3월 2일 (화)',
    '20270302',
    '2 Mar 2027',
    'March 2nd, 2027',
  ];
  spellings.push('02-Mar-27', '2027/3/2 오후 1:30', '2027-03-02T00:00:00Z', '46448');
  assert.deepEqual(await column('day', ...spellings), Array(spellings.length).fill('2027-03-02'));
  assert.deepEqual(await column('day', '3/2/2027', '3/13/2027'), ['2027-03-02', '2027-03-13']);
  assert.deepEqual(await column('day', '2.3.2027', '13.3.2027'), ['2027-03-02', '2027-03-13']);
  assert.deepEqual(await column('day', '3/2/2027', '2027-02-30', 'soon'), [
    'unclear_date',
    'not_a_date',
    'not_a_date',
  ]);
});

test('bad rows are named by line, column, value and cause', async () => {
  const { rows, problems } = await read('Name,Count,Size\na,two,big\n,1,소\nb,1,huge\nc,1,5,big\nd,1,BIG');
  assert.deepEqual(
    problems.map(({ message }) => message),
    [
      'Line 2: Count "two" is not a number.',
      'Line 3: Name is empty.',
      'Line 4: Size "huge" is not one of small, large.',
      'Line 5: the row has more cells than there are headings. Put quotes around values with commas.',
    ],
  );
  assert.deepEqual(rows, [{ line: 6, values: { name: 'd', count: 1, size: 'large' } }]);
  await assert.rejects(read('Name,Count\na,1\n"b,2\nc,3'), /Line 3: a quotation mark/);
});

test('unknown headings are shown, and can be chosen and remembered', async () => {
  const text = 'Stückliste\nBezeichnung;Stück\na;2';
  const first = await read(text);
  assert.equal(first.problems[0].code, 'no_column');
  assert.deepEqual(first.layout.columns[1], { heading: 'Stück', examples: ['2'], field: null, unit: null });

  const remembered = { [first.signature]: { columns: { name: 0, count: 1 } } };
  const { rows } = await parseTable({ bytes: Buffer.from(text), fields, remembered });
  assert.deepEqual(rows[0].values, { name: 'a', count: 2 });
});

test('the sheet with the headings is read, and another that has them is named', async () => {
  const columns = [{ heading: 'Name' }, { heading: 'Count', type: 'integer' }];
  const bytes = await writeWorkbook([
    { name: 'Cover', columns: [{ heading: 'Job' }], rows: [] },
    { name: 'One', columns, rows: [['a', 1]] },
    { name: 'Two', columns, rows: [['b', 2]] },
  ]);
  const first = await readTable({ bytes, fields });
  assert.deepEqual([first.rows[0].values.name, first.warnings[0].params.others], ['a', ['Two']]);
  assert.equal((await parseTable({ bytes, fields, choices: { sheet: 'Two' } })).rows[0].values.name, 'b');
});

test('text that a spreadsheet turned into a date is refused', async () => {
  const columns = [
    { heading: 'Name', type: 'date' },
    { heading: 'Count', type: 'integer' },
  ];
  const bytes = await writeWorkbook([{ name: 'List', columns, rows: [['2027-01-02', 1]] }]);
  assert.equal((await parseTable({ bytes, fields })).problems[0].code, 'cell_became_date');
});

function zipOf(content, statedSize = content.length) {
  const [name, packed] = [Buffer.from('xl/workbook.xml'), deflateRawSync(content)];
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const common = Buffer.concat([
    words(20, 8),
    Buffer.alloc(2),
    words(crc32(content), packed.length, statedSize, name.length),
  ]);
  const local = Buffer.concat([words(0x04034b50), common, name, packed]);
  const central = Buffer.concat([words(0x02014b50), Buffer.alloc(2), common, Buffer.alloc(14), name]);
  return Buffer.concat([
    local,
    central,
    words(0x06054b50, 0, 0x10001, central.length, local.length),
    Buffer.alloc(2),
  ]);
}

test('files that are no list, or past a limit, are refused by cause', async () => {
  const workbook = await writeWorkbook([{ name: 'List', columns: [{ heading: 'Name' }], rows: [['a']] }]);
  const cases = [
    ['empty_file', Buffer.alloc(0)],
    ['empty_file', Buffer.from('\n\n')],
    ['no_rows', Buffer.from('Name,Count\n')],
    ['not_a_table', Buffer.from('%PDF-1.7\n')],
    ['damaged_workbook', workbook.subarray(0, workbook.length - 100)],
    ['damaged_workbook', zipOf(Buffer.alloc(1 << 20), 10)],
    ['unpacks_too_large', zipOf(Buffer.alloc(10), 1 << 30)],
    ['file_too_large', Buffer.alloc(21 << 20, 'a')],
    ['too_many_rows', Buffer.from(`Name,Count\n${'a,1\n'.repeat(100_001)}`)],
  ];
  for (const [code, bytes] of cases) await assert.rejects(parseTable({ bytes, fields }), { code });
  await assert.rejects(readTable({ bytes: cases[3][1], fields }), { code: 'not_a_table', statusCode: 400 });
});

const row = fc.record({
  name: fc.constantFrom(
    '007',
    '1-2',
    '=1+1',
    '<b>&',
    'a,b;c',
    'PL 1/2"',
    '기둥-1',
    '@x',
    '_x0041_',
    "'q",
    '1e5',
  ),
  count: fc.integer({ min: 0, max: 999 }),
  load: fc.integer({ min: 0, max: 9_999_999 }).map((cents) => cents / 100),
  day: fc
    .integer({ min: 0, max: 9000 })
    .map((n) => new Date(Date.UTC(2020, 0, n)).toISOString().slice(0, 10)),
});
const rowList = fc.array(row, { minLength: 1, maxLength: 8 });
const valuesOf = ({ rows }) => rows.map(({ values }) => values);
const plain = (rows) => rows.map((each) => ({ ...each }));

test('any separator, locale, line ending and title gives the same rows', () =>
  fc.assert(
    fc.asyncProperty(
      rowList,
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
      fc.constantFrom('\n', '\r\n', '\r'),
      fc.constantFrom([], [['A list, of things; all'], []]),
      fc.constantFrom('utf8', 'utf16le'),
      async (rows, delimiter, locale, newline, title, encoding) => {
        const written = (load) => load.toLocaleString(locale, { minimumFractionDigits: 2 });
        const lines = rows.map(({ name, count, load, day }) => [name, count, written(load), day]);
        const text = Papa.unparse([...title, ['Name', 'Count', 'Load kg', 'Day'], ...lines], {
          delimiter,
          newline,
        });
        assert.deepEqual(valuesOf(await read(Buffer.from(`\ufeff${text}`, encoding))), plain(rows));
      },
    ),
    { seed: 1 },
  ));

test('a written workbook reads back the same, with text as text', () =>
  fc.assert(
    fc.asyncProperty(rowList, async (rows) => {
      const columns = fields.slice(0, 4).map(({ headings, type }) => ({ heading: headings[0], type }));
      const bytes = await writeWorkbook([{ name: 'List', columns, rows: rows.map(Object.values) }]);
      assert.deepEqual(valuesOf(await parseTable({ bytes, fields })), plain(rows));
    }),
    { seed: 2, numRuns: 25 },
  ));

test('damaged files are read or refused, and never crash the reader', async () => {
  const text = Buffer.from('Name,Count,Load,Day\n"a",1,"1,250.5",2027-03-02\n기둥,2,3,3/13/2027\n');
  const workbook = await writeWorkbook([{ name: 'List', columns: [{ heading: 'Name' }], rows: [['a']] }]);
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 6 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(text, workbook), edits, async (original, changes) => {
      const bytes = Buffer.from(original);
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      const outcome = await parseTable({ bytes, fields }).catch((error) => error);
      assert.ok(outcome instanceof Refusal || outcome.rows.length + outcome.problemCount > 0, outcome.stack);
    }),
    { seed: 3, numRuns: 300 },
  );
});
