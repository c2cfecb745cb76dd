import { readerState } from '#rules/notices/readers.js';

const SHEET_WORDS = {
  en: {
    name: 'Readers',
    columns: ['Name', 'Department or company', 'Status', 'Read', 'Confirmed'],
    states: { confirmed: 'Confirmed', read: 'Read', unread: 'Unread' },
  },
  ko: {
    name: '읽은 사람',
    columns: ['이름', '부서 또는 회사', '상태', '읽은 시각', '확인한 시각'],
    states: { confirmed: '확인', read: '읽음', unread: '안 읽음' },
  },
};

/** A notice's readers as a sheet, with times by the company's clock. */
export function readerSheet({ notice, readers }, { language, timeZone }) {
  const { name, columns, states } = SHEET_WORDS[language];
  // Swedish writes 2027-01-06 08:30, which sorts as text.
  const clock = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const timeOf = (at) => at && clock.format(new Date(at));
  return {
    name,
    columns: columns.slice(0, notice.needsConfirmation ? 5 : 4).map((heading) => ({ heading, width: 24 })),
    rows: readers.map(({ name, group, readAt, confirmedAt }) => [
      name,
      group,
      states[readerState({ readAt, confirmedAt })],
      timeOf(readAt),
      timeOf(confirmedAt),
    ]),
  };
}
