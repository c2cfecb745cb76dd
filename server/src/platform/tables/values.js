import { DATE_ORDERS, DECIMAL_MARKS } from '#rules/common/tables.js';
import { cellText, COUNT_WORDS, isNumberCell, shownText, unitNamed, wordKey } from './cells.js';
import { readDate } from './dates.js';
import { readNumber } from './numbers.js';

const DEFAULT_LONGEST = 200;
const NOTHING = /^([-–—]+|n\/?a|null|tb[acd]|미정|없음)$/i;
// What a failed formula shows, in a workbook and in a CSV saved from one.
const FORMULA_ERROR = /^#(N\/A|NAME\?|GETTING_DATA|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC|ERROR)!)$/;
// A mark that text was decoded wrongly, or a control character that no database or workbook takes.
const UNREADABLE = /[\ufffd\p{Cs}]|(?![\t\n\r])\p{Cc}/u;

const QUESTIONS = {
  decimalMark: { conventions: DECIMAL_MARKS, read: readNumber, none: 'not_a_number', two: 'unclear_number' },
  dateOrder: { conventions: DATE_ORDERS, read: readDate, none: 'not_a_date', two: 'unclear_date' },
};
const QUESTION_OF = { number: 'decimalMark', integer: 'decimalMark', date: 'dateOrder' };

export const isNumeric = ({ type }) => QUESTION_OF[type] === 'decimalMark';

const fault = (code, params) => ({ fault: code, params });

/** The conventions under which every readable cell makes sense. */
function conventionsFitting(question, cells) {
  const { conventions, read } = QUESTIONS[question];
  let fitting = conventions;
  for (const cell of new Set(cells)) {
    if (typeof cell !== 'string') continue;
    const { readings } = read(cellText(cell));
    if (Object.keys(readings).length > 0) fitting = fitting.filter((convention) => convention in readings);
  }
  return fitting;
}

function textValue(field, cell, text) {
  const { longest = DEFAULT_LONGEST } = field;
  if (cell instanceof Date) return fault('cell_became_date');
  if (text.length > longest) return fault('cell_too_long', { limit: longest });
  if (UNREADABLE.test(text)) return fault('cell_unreadable');
  return { value: text.replace(field.multiline ? /\u00a0/g : /\s*[\t\n\r]\s*|\u00a0/g, ' ') };
}

function choiceReader({ options }) {
  const values = new Map(
    Object.entries(options).flatMap(([value, others]) => [value, ...others].map((s) => [wordKey(s), value])),
  );
  return (_cell, text) =>
    values.has(wordKey(text))
      ? { value: values.get(wordKey(text)) }
      : fault('not_an_option', { options: Object.keys(options).join(', ') });
}

function checkedNumber({ field, unit }, number, suffix) {
  const ownUnit = suffix && unitNamed(field, suffix);
  if (suffix && !ownUnit && !(field.type === 'integer' && COUNT_WORDS.test(suffix)))
    return fault('not_a_number');
  const value = number * (field.units?.[ownUnit || unit].factor ?? 1);
  if (!Number.isFinite(value)) return fault('not_a_number');
  if (field.type === 'integer' && !Number.isInteger(value)) return fault('not_whole');
  if (value < field.min) return fault('below_limit', { limit: field.min });
  if (value > field.max) return fault('above_limit', { limit: field.max });
  return { value, hasUnit: Boolean(ownUnit) };
}

/**
 * Gives each column a `read(cell)`, which answers `{value}` or `{fault, params}`. A cell such as 1,250 or
 * 03/04/2027 is settled by the person's choice, then by the rest of its column, then by the other columns;
 * it is never guessed. `asked` collects the questions that some cell depended on a person to answer.
 */
export function withReaders(columns, rows, { choices, separator }) {
  const asked = new Set();
  const fitting = columns.map(({ field, index }) => {
    const question = QUESTION_OF[field.type];
    return (
      question &&
      conventionsFitting(
        question,
        rows.map(({ cells }) => cells[index]),
      )
    );
  });

  function conventionalReader(column, ownFit) {
    const question = QUESTION_OF[column.field.type];
    const { conventions, read, none, two } = QUESTIONS[question];
    const peers = fitting.filter((_, at) => QUESTION_OF[columns[at].field.type] === question);
    const evidence = [ownFit, conventions.filter((one) => peers.every((fit) => fit.includes(one)))];

    return (cell, text) => {
      if (isNumberCell(cell) && isNumeric(column.field)) return checkedNumber(column, Number(text));
      const { readings, suffix } = read(text);
      let possible = Object.keys(readings);
      const meanings = () => [...new Set(possible.map((convention) => readings[convention]))];
      const narrow = (allowed) => {
        if (possible.some((one) => allowed.includes(one)))
          possible = possible.filter((one) => allowed.includes(one));
      };
      if (choices[question] && meanings().length > 1) asked.add(question);
      narrow([choices[question]]);
      evidence.forEach(narrow);
      // Where commas part the cells, a point is a decimal point: places that group with it save with semicolons.
      if (separator === ',' && text.includes('.')) narrow(['.']);

      const [value, ...others] = meanings();
      if (value === undefined) return fault(none);
      if (others.length === 0)
        return isNumeric(column.field) ? checkedNumber(column, value, suffix) : { value };
      asked.add(question);
      return fault(two, { readings: meanings() });
    };
  }

  const readers = columns.map((column, at) => {
    const { field } = column;
    let readFilled = (cell) => textValue(field, cell, shownText(cell));
    if (field.type === 'choice') readFilled = choiceReader(field);
    if (fitting[at]) readFilled = conventionalReader(column, fitting[at]);

    function read(cell) {
      const text = cellText(cell);
      if (FORMULA_ERROR.test(text)) return fault('formula_error');
      if (text !== '' && (field.type === 'text' || !NOTHING.test(text))) return readFilled(cell, text);
      return field.required || field.filled ? fault('cell_empty') : { value: null };
    }
    return { ...column, read };
  });
  return { readers, asked };
}
