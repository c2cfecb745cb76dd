import { readFile, stat } from 'node:fs/promises';
import { MB } from '#rules/common/files.js';
import { MAX_TABLE_BYTES, MAX_TABLE_ROWS } from '#rules/common/tables.js';
import { invalid, tooLarge } from '../refusals.js';
import { cellText, shownText } from './cells.js';
import { findHeadings, signatureOf, unitOfHeading } from './headings.js';
import { loadSheets } from './loadSheets.js';
import { MOST_PROBLEMS_LISTED, rowProblem, tableWarning } from './remarks.js';
import { endsInBareTotal, rowSorter } from './rowKinds.js';
import { withReaders } from './values.js';

const EXAMPLES = 3;
const LINES_NAMED = 10;
const LONGEST_QUOTE = 60;

const quote = (cell) => cellText(cell).slice(0, LONGEST_QUOTE).toWellFormed();
const emptyFile = () => invalid('empty_file', 'The file is empty.');

export function checkTableSize(size) {
  const limitMb = MAX_TABLE_BYTES / MB;
  if (size === 0) throw emptyFile();
  if (size > MAX_TABLE_BYTES) {
    throw tooLarge('file_too_large', `The list is over the limit of ${limitMb} MB.`, { limitMb });
  }
}

function chooseSheet(sheets, fields, { sheet, headingLine }, remembered) {
  const isRemembered = (signature) => Object.hasOwn(remembered, signature);
  const read = sheets
    .map((each) => ({ ...each, ...findHeadings(each.head, fields, { headingLine, isRemembered }) }))
    .filter(({ headings }) => headings);
  if (read.length === 0) {
    throw headingLine
      ? invalid('no_headings', `Line ${headingLine} has no headings.`, { headingLine })
      : emptyFile();
  }
  const named = read.filter(({ name }) => name !== null);
  const chosen =
    named.find(({ name }) => name === sheet) ??
    read.reduce((best, each) => (each.score > best.score ? each : best));
  const others = named.filter((each) => each !== chosen && each.known > 1).map(({ name }) => name);
  return { ...chosen, sheets: named.map(({ name }) => name), others };
}

/** The person's choices, and then the headings' own matches for the columns that are left. */
function mapColumns({ headings, found }, fields, { columns: chosen = {}, units = {} }) {
  const claimed = new Set(Object.values(chosen));
  const used = new Set();
  return fields.flatMap((field) => {
    const isChosen = chosen[field.key] !== undefined;
    const index = isChosen ? chosen[field.key] : found[field.key]?.index;
    if (index == null || index >= headings.length || used.has(index) || (!isChosen && claimed.has(index)))
      return [];
    used.add(index);
    const known = Object.keys(field.units ?? {});
    const stated = known.find((unit) => unit === units[field.key]) ?? unitOfHeading(field, headings[index]);
    const heading = headings[index].replace(/\s+/g, ' ') || field.headings[0];
    const isVague = !isChosen && found[field.key].isVague;
    return {
      field,
      index,
      heading,
      isVague,
      unit: stated ?? known[0],
      needsUnit: known.length > 0 && !stated,
    };
  });
}

function sortRows(grid, sheet, columns) {
  const kindOf = rowSorter(columns, grid[sheet.line - 1]);
  const sorted = { data: [], total: [], subtotal: [], note: [] };
  for (let row = sheet.firstDataRow; row < grid.length; row += 1) {
    sorted[columns.length > 0 ? kindOf(grid[row]) : 'data']?.push({ line: row + 1, cells: grid[row] });
    if (sorted.data.length > MAX_TABLE_ROWS) {
      const limit = MAX_TABLE_ROWS;
      throw tooLarge('too_many_rows', `The list is over the limit of ${limit.toLocaleString('en')} rows.`, {
        limit,
      });
    }
  }
  if (endsInBareTotal(columns, sorted.data)) sorted.total.push(sorted.data.pop());
  return sorted;
}

function readRows(data, readers, width, report) {
  const rows = [];
  const unitless = new Set();
  for (const { line, cells } of data) {
    if (cells.slice(width).some(cellText)) {
      report(line, 'too_many_cells');
      continue;
    }
    const values = {};
    let isGood = true;
    for (const column of readers) {
      const { value, hasUnit, fault, params } = column.read(cells[column.index]);
      if (fault)
        report(line, fault, { column: column.heading, value: quote(cells[column.index]), ...params });
      if (column.needsUnit && value != null && !hasUnit) unitless.add(column);
      values[column.field.key] = value;
      isGood &&= !fault;
    }
    if (isGood) rows.push({ line, values });
  }
  return { rows, unitless: [...unitless] };
}

function describeColumns({ headings }, columns, data) {
  const sample = data.slice(0, 50);
  return headings.map((heading, index) => {
    const { field, unit } = columns.find((column) => column.index === index) ?? {};
    const examples = [...new Set(sample.map(({ cells }) => quote(shownText(cells[index]))).filter(Boolean))];
    return {
      heading: heading.replace(/\s+/g, ' ').toWellFormed(),
      examples: examples.slice(0, EXAMPLES),
      field: field?.key ?? null,
      unit: unit ?? null,
    };
  });
}

/**
 * readTable's work, on the calling thread. `remembered` maps a `signature` that an earlier reading gave to
 * the choices made for it. Also gives the `choices` in force, the fields whose heading was `vague`, and the
 * values of the last row of `totals`.
 */
export async function parseTable({ path, bytes, fields, choices: given = {}, remembered = {} }) {
  checkTableSize(bytes?.length ?? (await stat(path)).size);
  const sheet = chooseSheet(
    await loadSheets(Buffer.from(bytes ?? (await readFile(path)))),
    fields,
    given,
    remembered,
  );
  const signature = signatureOf(sheet.headings);
  const choices = { ...(Object.hasOwn(remembered, signature) && remembered[signature]), ...given };
  const columns = mapColumns(sheet, fields, choices);
  const grid = sheet.rows();
  const { data, total, subtotal, note } = sortRows(grid, sheet, columns);
  if (data.length === 0) throw invalid('no_rows', 'The list has no rows under its headings.');

  const problems = [];
  let problemCount = 0;
  const report = (...problem) =>
    problemCount++ < MOST_PROBLEMS_LISTED && problems.push(rowProblem(...problem));
  for (const field of fields.filter((each) => each.required && !columns.some((c) => c.field === each))) {
    report(sheet.line, 'no_column', { field: field.key, column: field.headings[0] });
  }

  const { readers, asked } = withReaders(columns, [...data, ...total], {
    choices,
    separator: sheet.separator,
  });
  // In delimited text, a cell past the headings means that a separator split a value.
  const width = sheet.separator ? grid[sheet.line - 1].length : Infinity;
  const { rows, unitless } = readRows(problemCount > 0 ? [] : data, readers, width, report);
  const questions = [...asked];

  const skipped = [...total, ...subtotal, ...note].map(({ line }) => line).sort((a, b) => a - b);
  const warnings = [
    ...unitless.map(({ heading, unit }) => tableWarning('unit-assumed', { column: heading, unit })),
    sheet.others.length > 0 && tableWarning('other-sheets', { sheet: sheet.name, others: sheet.others }),
    skipped.length > 0 &&
      tableWarning('lines-skipped', { count: skipped.length, lines: skipped.slice(0, LINES_NAMED) }),
  ].filter(Boolean);

  const lastTotal = total.length === 1 && total[0].line > data.at(-1).line ? total[0] : undefined;
  return {
    rows,
    problems,
    problemCount,
    warnings,
    layout: {
      sheets: sheet.sheets,
      sheet: sheet.name,
      headingLine: sheet.line,
      columns: describeColumns(sheet, columns, data),
      questions,
    },
    signature,
    choices,
    vague: columns.filter(({ isVague }) => isVague).map(({ field }) => field.key),
    totals: Object.fromEntries(
      readers.map((c) => [c.field.key, c.read(lastTotal?.cells[c.index]).value ?? null]),
    ),
  };
}
