import { cellText, wordKey } from './cells.js';
import { readNumber } from './numbers.js';
import { isNumeric } from './values.js';

const TOTAL_LABEL =
  /^(grand |sub[- ]?)?(totals?|sum|summe|gesamt)($|[\s:(])|\s(sub[- ]?)?totals?\s*:?$|(합|소|총|누|총\s?합)\s*계|^계$|^총\s?중량/i;
const SUBTOTAL_LABEL = /sub|소\s*계/i;
const NOTE = /^(#\s|\/\/|[*※(]|[-=_]{3,}$)|\S\s+\S+\s+\S|:(\s|$)|^(page|phase|zone|lot|end)\s|^이하\s*여백/i;

/**
 * Sorts a table's lines into 'blank', 'heading' (printed again on each page), 'total', 'subtotal', 'note'
 * and 'data'. A line that might be data is data, so that it is read or refused, and never dropped.
 */
export function rowSorter(columns, headingRow) {
  const numeric = columns.filter(({ field }) => isNumeric(field));
  const textual = columns.filter(({ field }) => !isNumeric(field));
  const headingKeys = columns.map(({ index }) => wordKey(cellText(headingRow[index])));

  return (cells) => {
    const texts = cells.map(cellText);
    const filled = texts.filter(Boolean);
    if (filled.length === 0) return 'blank';
    const isHeading = ({ index }, at) => wordKey(texts[index] ?? '') === headingKeys[at];
    if (columns.length > 1 && columns.every(isHeading)) return 'heading';

    const label = numeric.length > 0 && filled.find((text) => TOTAL_LABEL.test(text));
    if (label) {
      const others = textual.filter(({ index }) => texts[index] && texts[index] !== label);
      if (others.length <= 1 && !others.some(({ field }) => field.required)) {
        return SUBTOTAL_LABEL.test(label) ? 'subtotal' : 'total';
      }
    }
    if (columns.every(({ index }) => !texts[index])) return 'note';
    return columns.length > 2 && filled.length === 1 && NOTE.test(filled[0]) ? 'note' : 'data';
  };
}

/** Whether the last row has no text, and only numbers that are the sums of their columns: a total with no label. */
export function endsInBareTotal(columns, rows) {
  const numbersIn = ({ cells }, index) => readNumber(cellText(cells[index])).readings;
  const last = rows.at(-1);
  if (
    rows.length < 3 ||
    columns.some(({ field, index }) => !isNumeric(field) && cellText(last.cells[index]))
  ) {
    return false;
  }
  const filled = columns.filter(({ index }) => cellText(last.cells[index]));
  return filled.every(({ index }) =>
    Object.entries(numbersIn(last, index)).some(([mark, total]) => {
      const sum = rows.slice(0, -1).reduce((soFar, row) => soFar + (numbersIn(row, index)[mark] ?? 0), 0);
      return Math.abs(sum - total) <= total / 1000;
    }),
  );
}
