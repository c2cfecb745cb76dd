import writeSheets from 'write-excel-file/node';

const DEFAULT_WIDTH = 16;

// In a workbook _x0041_ stands for "A", so text that looks like that has its underscore escaped.
const escaped = (text) => text.replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_');

const CELLS = {
  // Typed and formatted as text, so that =1+1 and 007 stay as they are, also when the cell is edited.
  text: (value) => ({ type: String, format: '@', value: escaped(String(value)) }),
  integer: (value) => ({ type: Number, value }),
  number: (value) => ({ type: Number, format: '#,##0.0##', value }),
  date: (value) => ({ type: Date, format: 'yyyy-mm-dd', value: new Date(`${value}T00:00:00Z`) }),
};

/** sendWorkbook's work, on the calling thread. */
export function writeWorkbook(sheets) {
  return writeSheets(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width = DEFAULT_WIDTH }) => ({ width })),
      data: [
        columns.map(({ heading }) => ({ ...CELLS.text(heading), fontWeight: 'bold' })),
        ...rows.map((row) =>
          columns.map(({ type = 'text' }, at) => (row[at] == null ? null : CELLS[type](row[at]))),
        ),
      ],
    })),
  ).toBuffer();
}
