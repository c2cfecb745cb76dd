const SEPARATORS = /[\s\u00ad\u2010-\u2015\u2212-]/g;

const folded = (text) => text.normalize('NFKC').toLowerCase();

/** Text as a search compares it: no case, spaces or hyphens, and one sign for "by" in a profile. */
export const searchKey = (text) => folded(text).replace(SEPARATORS, '').replace(/[×*]/g, 'x');

// The text is kept in an index beside the mark's order key, and an entry there holds about 2,700 bytes.
const MOST_SEARCHED = 300;

/** What a search looks in. A key has no spaces, so a match never spans two fields. */
export function searchTextOf({ mark, drawingNo, profile }) {
  const text = [mark, drawingNo ?? '', profile ?? ''].map(searchKey).join(' ');
  return text.length > MOST_SEARCHED ? [...text].slice(0, MOST_SEARCHED).join('') : text;
}

/** Plain comparison of these keys puts B-2 before B-10, and keeps the pieces of one mark together. */
export function markOrderKey(mark) {
  const withLengths = folded(mark).replace(
    /0*(\d+)/g,
    (_, digits) => String(digits.length).padStart(2, '0') + digits,
  );
  return `${withLengths.replace(SEPARATORS, '')} ${mark}`;
}

export function compareMarks(one, other) {
  const [a, b] = [markOrderKey(one), markOrderKey(other)];
  return a < b ? -1 : Number(a > b);
}

/** Detailing programs write "(?)" in a mark that is not numbered yet, so such pieces can differ. */
export const isNumberedMark = (mark) => !mark.includes('?');
