import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import chardet from 'chardet';
import { fileTypeFromBuffer } from 'file-type';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import yauzl from 'yauzl';
import { MB } from '#rules/common/files.js';
import { invalid, Refusal, tooLarge } from '../refusals.js';
import { restoreShownCells } from './cellFormats.js';
import { LINES_SEARCHED } from './headings.js';
import { badRows, rowProblem } from './remarks.js';

const MAX_UNPACKED_MB = 200;
const SEPARATORS = [',', ';', '\t', '|'];
// Types whose signatures are long enough that no list starts with one by chance.
const NOT_TEXT = ['pdf', 'png', 'jpg', 'webp', 'heic', 'gz', '7z', 'rar', 'rtf', 'dwg'];

const notATable = (found) =>
  invalid(
    'not_a_table',
    `This is not a list${found ? `: the file is of type ${found}` : ''}. Save it as xlsx or CSV.`,
    { found },
  );

/** The archive's files by path, within the limit: yauzl stops an entry that is larger than it says. */
async function unpack(bytes) {
  const zip = await promisify(yauzl.fromBuffer)(bytes, { lazyEntries: false });
  const entries = [];
  await new Promise((resolve, reject) =>
    zip
      .on('entry', (entry) => entries.push(entry))
      .on('end', resolve)
      .on('error', reject),
  );
  if (entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0) > MAX_UNPACKED_MB * MB) {
    throw tooLarge(
      'unpacks_too_large',
      `The workbook unpacks to more than the limit of ${MAX_UNPACKED_MB} MB.`,
      {
        limitMb: MAX_UNPACKED_MB,
      },
    );
  }
  const open = promisify(zip.openReadStream.bind(zip));
  const parts = new Map();
  for (const entry of entries) parts.set(entry.fileName, await buffer(await open(entry)));
  return parts;
}

async function workbookSheets(bytes) {
  try {
    const parts = await unpack(bytes);
    const { default: readWorkbook } = await import('read-excel-file/node');
    const sheets = await readWorkbook(bytes);
    restoreShownCells(sheets, parts);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      head: data.slice(0, LINES_SEARCHED),
      rows: () => data,
    }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw invalid('damaged_workbook', 'The workbook is damaged or cut off. Save it again as xlsx.');
  }
}

function delimitedRows(text, delimiter) {
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n' });
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken) throw badRows({ problems: [rowProblem(broken.row + 1, 'open_quote')] });
  return data;
}

/** The text as it reads under each separator. The headings then show which is meant. */
function delimitedSheets(bytes) {
  const encoding = chardet.detect(bytes);
  if (!iconv.encodingExists(encoding)) throw notATable();
  const text = iconv.decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  if (text.includes('\0') || /^\s*<(\?xml|!doctype|html|table)/i.test(text)) throw notATable();
  return SEPARATORS.map((separator) => ({
    name: null,
    separator,
    head: Papa.parse(text, { delimiter: separator, newline: '\n', preview: LINES_SEARCHED }).data,
    rows: () => delimitedRows(text, separator),
  }));
}

/** The grids that a file may hold, as `{name, separator?, head: its first rows, rows()}`. */
export async function loadSheets(bytes) {
  const { ext } = (await fileTypeFromBuffer(bytes).catch(() => null)) ?? {};
  if (['xlsx', 'xlsm', 'xltx', 'zip'].includes(ext)) return workbookSheets(bytes);
  if (ext === 'cfb') {
    throw invalid(
      'old_workbook',
      'This is an old xls workbook, or one with a password. Save it as plain xlsx.',
    );
  }
  if ([...NOT_TEXT, 'ods', 'docx', 'pptx'].includes(ext)) throw notATable(ext);
  return delimitedSheets(bytes);
}
