// The importer must read a member sheet's first eight headings and its stages, and none of its other headings.
const KOREAN = {
  Members: '부재',
  Shipments: '출하',
  Mark: '부재번호',
  Qty: '수량',
  'Drawing No': '도면번호',
  Profile: '규격',
  'Unit Weight (kg)': '단중 (kg)',
  Phase: '공구',
  Stage: '단계',
  'Planned Ship Date': '출하예정일',
  'On Hold': '보류',
  Load: '상차 차수',
  'Fabricated On': '제작 완료일',
  'Painted On': '도장 완료일',
  'Inspected On': '검사 완료일',
  'Shipped On': '출하 완료일',
  Date: '날짜',
  'Truck No': '차량 번호',
  Destination: '도착지',
  Status: '상태',
  'Weight (kg)': '중량 (kg)',
  'Capacity (kg)': '적재 한도 (kg)',
  'Departed On': '출발일',
  'Delivered On': '도착일',
  yes: '예',
  planned: '계획',
  fabricated: '제작',
  painted: '도장',
  inspected: '검사',
  shipped: '출하',
  loaded: '상차',
  departed: '출발',
  delivered: '도착',
};

const EXPORT_WORDS = { en: {}, ko: KOREAN };

// The other cells hold what people typed.
const WORDED = ['stage', 'status', 'hold'];

export function inLanguage(language, { name, columns, rows }) {
  const word = (english) => EXPORT_WORDS[language][english] ?? english;
  const isWorded = columns.map(({ key }) => WORDED.includes(key));
  return {
    name: word(name),
    columns: columns.map((column) => ({ ...column, heading: word(column.heading) })),
    rows: rows.map((row) => row.map((cell, at) => (isWorded[at] ? word(cell) : cell))),
  };
}
