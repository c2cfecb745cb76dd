import i18next from 'i18next';
import { catalogues } from '../../src/assets/translations/catalogues';
import { readSources } from '../kit/sourceFiles';

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'object' ? flatten(text, `${prefix}${key}.`) : [[prefix + key, text]],
  );

// `checks` holds translations of English sentences, so only Korean has it.
const entriesOf = (language) =>
  catalogues
    .filter(([name]) => name.endsWith(`.${language}.json`))
    .flatMap(([, { checks: _, ...texts }]) => flatten(texts));

const withoutPlural = (key) => key.replace(/_(zero|one|other)$/, '');
const keysOf = (language) => new Set(entriesOf(language).map(([key]) => withoutPlural(key)));
const missingFrom = (keys, wanted) => [...wanted].filter((key) => !keys.has(key));

test('English and Korean have the same keys', () => {
  expect(missingFrom(keysOf('ko'), keysOf('en'))).toEqual([]);
  expect(missingFrom(keysOf('en'), keysOf('ko'))).toEqual([]);
});

test('no two areas give one key different texts', () => {
  const texts = new Map(entriesOf('en'));
  expect(entriesOf('en').filter(([key, text]) => texts.get(key) !== text)).toEqual([]);
});

test('every key that the code names exists', () => {
  const keys = keysOf('en');
  const groups = new Set(
    [...keys].flatMap((key) => [...key.matchAll(/\./g)].map(({ index }) => key.slice(0, index))),
  );
  const used = readSources().flatMap(([, source]) => [
    ...source.matchAll(/\bt\(\s*'([\w.-]+)'/g),
    ...source.matchAll(/\b(?:label|title|hint): '([a-z]\w*(?:\.\w+)+)'/g),
  ]);
  expect(used.length).toBeGreaterThan(50);
  const names = used.map(([, key]) => key).filter((key) => !groups.has(key));
  expect(missingFrom(keys, names)).toEqual([]);
});

test('Korean has a text for a count of one, as an engine without plural rules asks', () => {
  expect(i18next.t('common.hoursAgo_one', { lng: 'ko', count: 1 })).toBe('1시간 전');
});
