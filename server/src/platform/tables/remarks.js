import { invalid } from '../refusals.js';

const quoted = ({ column, value }) => `${column} "${value}"`;

const MESSAGES = {
  no_column: ({ column }) => `no column was found for ${column}. Choose it, or give it that heading`,
  cell_empty: ({ column }) => `${column} is empty`,
  cell_too_long: ({ column, limit }) => `${column} is longer than ${limit} characters`,
  cell_unreadable: (cell) => `${quoted(cell)} has unreadable characters. Save the file as xlsx or UTF-8`,
  cell_became_date: (cell) => `the spreadsheet turned ${quoted(cell)} into a date. Type it again as text`,
  formula_error: (cell) => `${quoted(cell)} is a formula's error. Correct the formula, or type the value`,
  not_a_number: (cell) => `${quoted(cell)} is not a number`,
  not_whole: (cell) => `${quoted(cell)} is not a whole number`,
  below_limit: (cell) => `${quoted(cell)} is ${cell.limit === 0 ? 'negative' : `less than ${cell.limit}`}`,
  above_limit: (cell) => `${quoted(cell)} is more than the limit of ${cell.limit.toLocaleString('en')}`,
  not_a_date: (cell) => `${quoted(cell)} is not a date. Write it as YYYY-MM-DD`,
  not_an_option: (cell) => `${quoted(cell)} is not one of ${cell.options}`,
  unclear_number: (cell) =>
    `${quoted(cell)} could be ${cell.readings.join(' or ')}. Choose the file's decimal mark`,
  unclear_date: (cell) =>
    `${quoted(cell)} could be ${cell.readings.join(' or ')}. Choose the file's date order`,
  too_many_cells: () =>
    'the row has more cells than there are headings. Put quotes around values with commas',
  open_quote: () => 'a quotation mark is opened and not closed',
  'lines-skipped': ({ count, lines }) =>
    `Lines read as totals or notes, and skipped: ${lines.join(', ')}${count > lines.length ? ', …' : ''}.`,
  'other-sheets': ({ sheet, others }) => `Only the sheet "${sheet}" was read, and not ${others.join(', ')}.`,
  'unit-assumed': ({ column, unit }) => `The column "${column}" names no unit, and is read as ${unit}.`,
};

export const tableWarning = (code, params) => ({ code, params, message: MESSAGES[code](params) });

/** `cause` is the English text of a code that this file does not know. */
export const rowProblem = (line, code, params = {}, cause = MESSAGES[code](params)) => ({
  line,
  code,
  params,
  message: `Line ${line}: ${cause}.`,
});

export const MOST_PROBLEMS_LISTED = 200;
const MOST_PROBLEMS_IN_MESSAGE = 10;

/** The refusal for a table with bad rows, which names the first few. */
export function badRows({ problems, problemCount = problems.length }) {
  const named = problems.slice(0, MOST_PROBLEMS_IN_MESSAGE).map(({ message }) => message);
  const more = problemCount > named.length ? [`And ${problemCount - named.length} more.`] : [];
  return invalid('bad_rows', [...named, ...more].join(' '), {
    problems: problems.slice(0, MOST_PROBLEMS_LISTED),
    problemCount,
  });
}
