import { offThread } from '../offThread.js';

/**
 * @typedef {object} TableField
 * @property {string} key
 * @property {'text'|'number'|'integer'|'date'|'choice'} type
 * @property {string[]} headings  As people write them, the surest first. The first names the field in messages.
 * @property {string[]} [vagueHeadings]  Tried last. The column is then reported in `vague`.
 * @property {boolean} [required]  The column must exist, and no row may leave it empty.
 * @property {boolean} [filled]  The column may be absent, but if it is there no row may leave it empty.
 * @property {number} [longest]  For text; 200 unless given.
 * @property {boolean} [multiline]  For text: line breaks are kept.
 * @property {number} [min]
 * @property {number} [max]
 * @property {Record<string, string[]>} [options]  For a choice: each value and its other spellings.
 * @property {Record<string, {factor: number, spellings: string[]}>} [units]  Values come out in the first.
 */

/**
 * Reads a CSV, tab-separated or xlsx file on another thread. `input` is `{path or bytes, fields, choices?}`,
 * with `choices` as in rules/src/common/tables.js.
 *
 * Resolves to `{rows: [{line, values}], problems, problemCount, warnings, layout}`. An empty cell is null, and
 * a row with a problem is left out of `rows`. A file that is no table, or is past a limit, is a Refusal.
 */
export const readTable = (input, options) =>
  offThread(new URL('./parseTable.js', import.meta.url), 'parseTable', input, options);
