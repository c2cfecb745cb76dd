const WRITTEN = {
  '.': /^(?<whole>\d*|[1-9]\d{0,2}(?:[, ']\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(?<fraction>\d*))?$/,
  ',': /^(?<whole>\d*|[1-9]\d{0,2}(?:[. ']\d{3})+)(?:,(?<fraction>\d*))?$/,
};
const PARTS =
  /^(?<sign>[+-]?) ?(?<digits>[\d.,' ]*\d[.,]?)(?:e(?<power>[+-]?\d{1,3}))? ?(?<suffix>\p{L}*)\.?$/iu;
const LONGEST = 40;

/**
 * What `text` means under each decimal mark that fits it, and the word after it, such as a unit.
 * "1.5" has one reading, and "1.500" two.
 * @returns {{readings: Record<string, number>, suffix?: string}}
 */
export function readNumber(text) {
  const plain = text
    .normalize('NFKC')
    .replace(/^'/, '')
    .replace(/[−–]/, '-')
    .replaceAll('’', "'")
    .replace(/^\((.*)\)$/, '-$1');
  const { sign, digits, power = 0, suffix } = (plain.length <= LONGEST && PARTS.exec(plain)?.groups) || {};
  const readings = {};
  for (const [mark, pattern] of Object.entries(WRITTEN)) {
    const { whole, fraction = '' } = (digits && pattern.exec(digits)?.groups) || {};
    if (whole === undefined) continue;
    readings[mark] = Number(`${sign}0${whole.replace(/\D/g, '')}.${fraction}e${power}`) + 0;
  }
  return { readings, suffix };
}
