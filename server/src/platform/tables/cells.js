import { format } from 'numfmt';

// Zero-width characters come along with text pasted from web pages.
const INVISIBLE = /[\u200b\u2060\ufeff\u00ad]/g;
// Programs write ="007" so that Excel keeps a value as text.
const TEXT_FORMULA = /^="(.*)"$/s;

export const COUNT_WORDS = /^(pcs?|ea|nos?|off|x|개|본|매)$/i;

export const dateText = (date) => (Number.isNaN(date.getTime()) ? '?' : date.toISOString().slice(0, 10));

/** A workbook's number with its format, under which 7 may show as 007. */
export class FormattedNumber {
  constructor(value, pattern) {
    Object.assign(this, { value, pattern });
  }
}

export const isNumberCell = (cell) => typeof cell === 'number' || cell instanceof FormattedNumber;

/** A cell's content as text. A number is given in full, whatever its format hides. */
export function cellText(cell) {
  if (cell == null) return '';
  if (cell instanceof FormattedNumber) return cellText(cell.value);
  if (cell instanceof Date) return dateText(cell);
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  return String(cell).replace(INVISIBLE, '').trim().replace(TEXT_FORMULA, '$1').normalize();
}

/** A cell as people see it. */
export const shownText = (cell) =>
  cellText(
    cell instanceof FormattedNumber
      ? format(cell.pattern, cell.value, { throws: false, invalid: cellText(cell) })
      : cell,
  );

/** Letters and digits alone, for comparing a heading or a word however it was typed. */
export const wordKey = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');

/** The key of the unit that `text` spells, or undefined. */
export function unitNamed(field, text) {
  const word = wordKey(text);
  return Object.keys(field.units ?? {}).find(
    (unit) => unit === word || field.units[unit].spellings.includes(word),
  );
}
