import { errorText } from '../../src/helpers/errors';
import { formatAgo, formatDay, formatLongDate, formatWeight } from '../../src/helpers/format';
import { showLanguage } from '../../src/helpers/i18n';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 6, 10, 0) }));
afterEach(() => showLanguage('en'));

test('weights are in kilograms up to ten tonnes', () => {
  expect([412, 7411.64, 21_400, 612_345].map(formatWeight)).toEqual([
    '412 kg',
    '7,411.6 kg',
    '21.4 t',
    '612 t',
  ]);
});

test('dates and times read as people say them, in either language', () => {
  const texts = () => [
    formatDay('2027-01-05'),
    formatDay('2027-03-02'),
    formatDay('2026-12-29'),
    formatLongDate('2027-01-06'),
    formatAgo(new Date(2027, 0, 6, 7, 55)),
  ];
  expect(texts()).toEqual(['Yesterday', '2 Mar', '29 Dec 2026', 'Wednesday, 6 January', '2 hours ago']);
  showLanguage('ko');
  expect(texts()).toEqual(['어제', '3월 2일', '2026년 12월 29일', '1월 6일 수요일', '2시간 전']);
});

test("an error is translated by its code, and otherwise keeps the server's words", () => {
  showLanguage('ko');
  expect(errorText({ code: 'session_ended', message: 'Sign in again.' })).toBe('다시 로그인하세요.');
  expect(errorText({ status: 409, code: 'unheard_of', message: 'Not today.' })).toBe('Not today.');
});
