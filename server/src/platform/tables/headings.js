import { createHash } from 'node:crypto';
import { cellText, COUNT_WORDS, unitNamed, wordKey } from './cells.js';

export const LINES_SEARCHED = 100;
const MOST_COLUMNS = 200;
const LONGEST_HEADING = 200;

// A whole heading beats a part of one, and any known heading beats a vague one.
const PART_RANK = 1000;
const VAGUE_RANK = 10_000;

const BRACKETED = /[([{]([^()[\]{}]*)[)\]}]/g;

/** The heading without its unit, or null if it is a rate such as kg/m and so not this field. */
function withoutUnit(field, heading) {
  if (!field.units) return { name: heading };
  if (/(\/|\bper )\s*(m[23]?|ft|foot|met(re|er))\b/i.test(heading)) return null;
  const words = heading.split(/[^\p{L}\p{N}]+|(?<=\p{Script=Hangul})(?=[a-z])|(?<=[a-z])(?=[A-Z])/u);
  const at = words.findLastIndex((word) => unitNamed(field, word));
  if (at < 0) return { name: heading };
  const name = words.filter((word, index) => index !== at && !/^(in|metric)$/i.test(word)).join(' ');
  return { name, unit: unitNamed(field, words[at]) };
}

function matcherFor(field) {
  const ranks = new Map([
    ...(field.vagueHeadings ?? []).map((heading, index) => [wordKey(heading), VAGUE_RANK + index]),
    ...field.headings.map((heading, index) => [wordKey(heading), index]).reverse(),
  ]);
  const rankOf = (text) => ranks.get(wordKey(text)) ?? Infinity;

  return (heading) => {
    const { name } = withoutUnit(field, heading) ?? {};
    if (!name) return Infinity;
    const parts = [heading.replace(BRACKETED, ' '), ...heading.split(/[/\n()[\]]/)];
    const partRanks = parts.map((part) => rankOf(withoutUnit(field, part)?.name ?? '') + PART_RANK);
    return Math.min(rankOf(name), ...partRanks);
  };
}

export const unitOfHeading = (field, heading) => withoutUnit(field, heading)?.unit;

/** Gives each field its best column: `{[key]: {index, isVague}}`. */
function matchColumns(matchers, headings) {
  const offers = matchers.flatMap(([key, rankOf]) =>
    headings.map((heading, index) => ({ key, index, rank: rankOf(heading) })),
  );
  const found = {};
  const taken = new Set();
  for (const { key, index, rank } of offers
    .filter((o) => o.rank < Infinity)
    .sort((a, b) => a.rank - b.rank)) {
    if (found[key] || taken.has(index)) continue;
    found[key] = { index, isVague: rank >= VAGUE_RANK };
    taken.add(index);
  }
  return found;
}

const headingsOf = (row = []) =>
  row.slice(0, MOST_COLUMNS).map((cell) => cellText(cell).normalize('NFKC').slice(0, LONGEST_HEADING));

/** Two heading rows as one, where "Weight" spans "Unit" and "Total", or the second row holds units. */
function stacked(upper, lower) {
  let span = '';
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    span = upper[index] || (lower[index] ? span : '');
    return [span, lower[index]].filter(Boolean).join('\n');
  });
}

/** Tells one layout of list from another, so that choices made for it can be used again. */
export const signatureOf = (headings) =>
  createHash('sha256').update(headings.map(wordKey).join('|').replace(/\|+$/, '')).digest('base64url');

/**
 * The likeliest heading row among a sheet's first rows, as `{line, firstDataRow, headings, found, score}`.
 * With no known heading anywhere, it is the first of the widest rows.
 */
export function findHeadings(head, fields, { headingLine, isRemembered }) {
  const matchers = fields.map((field) => [field.key, matcherFor(field)]);

  function candidate(headings, row, height) {
    const found = matchColumns(matchers, headings);
    const known = fields.filter(({ key }) => found[key]);
    const detail = known.filter((field) => unitOfHeading(field, headings[found[field.key].index])).length;
    const clear = known.filter(({ key }) => !found[key].isVague).length;
    const width = headings.filter(Boolean).length;
    // One known word is as likely a title or a value as a heading, so width decides.
    const weight =
      known.length > 1 ? known.length + (detail + clear) / 100 : (known.length * 0.5 + width) / 1000;
    const score = isRemembered(signatureOf(headings)) ? 1000 : weight;
    return { line: row + 1, firstDataRow: row + height, headings, found, score, width, known: known.length };
  }

  const isUnit = (text) => COUNT_WORDS.test(wordKey(text)) || fields.some((field) => unitNamed(field, text));
  const holdsUnits = (row) =>
    row.some(isUnit) && row.every((text) => isUnit(text) || /^(mm?)?$/.test(wordKey(text)));

  const rows = head.map(headingsOf);
  let best;
  rows.forEach((upper, row) => {
    if (!upper.some(Boolean) || (headingLine && headingLine !== row + 1)) return;
    const single = candidate(upper, row, 1);
    if (!best || single.score > best.score) best = single;

    const lower = rows[row + 1] ?? [];
    if (single.known === 0 || single.width < 2 || lower.some((text) => /\d/.test(text))) return;
    const double = candidate(stacked(upper, lower), row, 2);
    const isBetter = double.score > Math.max(best.score, candidate(lower, row + 1, 1).score);
    if (double.known > 1 && (isBetter || (best === single && holdsUnits(lower)))) best = double;
  });
  return best;
}
