import { posix } from 'node:path';
import { Parser } from 'saxen';
import { FormattedNumber } from './cells.js';

const BUILT_IN_FORMATS = { 1: '0', 2: '0.00', 3: '#,##0', 4: '#,##0.00', 9: '0%', 10: '0.00%' };

const localName = (name) => name.slice(name.indexOf(':') + 1);

function walk(bytes, onTag, onText = () => {}) {
  const parser = new Parser();
  parser.on('openTag', (name, attributes, decode) => onTag(localName(name), attributes, decode));
  parser.on('text', onText);
  parser.parse(String(bytes ?? '<none/>'));
}

function tagsOf(bytes) {
  const tags = [];
  walk(bytes, (tag, attributes, decode) => {
    const pairs = Object.entries(attributes()).map(([name, value]) => [localName(name), decode(value)]);
    tags.push({ ...Object.fromEntries(pairs), tag });
  });
  return tags;
}

/** The number format of each cell style. */
function formatsOf(styles) {
  const codes = { ...BUILT_IN_FORMATS };
  const tags = tagsOf(styles);
  const start = tags.findIndex(({ tag }) => tag === 'cellXfs');
  for (const { tag, numFmtId, formatCode } of tags.slice(0, start)) {
    if (tag === 'numFmt' && formatCode !== 'General') codes[numFmtId] = formatCode;
  }
  return tags
    .slice(start)
    .filter(({ tag }) => tag === 'xf')
    .map(({ numFmtId }) => codes[numFmtId]);
}

function placeOf(address) {
  const [, letters, line] = /^([A-Z]+)(\d+)$/.exec(address);
  return [line - 1, [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0) - 1];
}

function restoreSheet(grid, xml, formats) {
  let errorAt;
  let isValue = false;
  function onTag(tag, attributes) {
    isValue = tag === 'v';
    if (tag !== 'c') return;
    const { r: address, s: style = 0, t: type = 'n' } = attributes();
    errorAt = type === 'e' && placeOf(address);
    if (type !== 'n' || !formats[style]) return;
    const [row, column] = placeOf(address);
    const value = grid[row]?.[column];
    if (typeof value === 'number') grid[row][column] = new FormattedNumber(value, formats[style]);
  }
  walk(xml, onTag, (text) => {
    if (!errorAt || !isValue || !text.trim()) return;
    const [row, column] = errorAt;
    while (grid.length <= row) grid.push([]);
    while (grid[row].length < column) grid[row].push(null);
    grid[row][column] = text;
  });
}

/**
 * read-excel-file drops number formats and reads a formula's error as an empty cell, with no option for
 * either. This puts both back into its `sheets`, from the workbook's `parts` by path.
 */
export function restoreShownCells(sheets, parts) {
  const links = tagsOf(parts.get('xl/_rels/workbook.xml.rels'));
  const partOf = (link) => link && parts.get(posix.resolve('/xl', link.Target).slice(1));
  const formats = formatsOf(partOf(links.find(({ Type }) => Type?.endsWith('/styles'))));
  const listed = tagsOf(parts.get('xl/workbook.xml')).filter(({ tag }) => tag === 'sheet');
  sheets.forEach(({ data }, at) => {
    if (data) restoreSheet(data, partOf(links.find(({ Id }) => Id === listed[at].id)), formats);
  });
}
