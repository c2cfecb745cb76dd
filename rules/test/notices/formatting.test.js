import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseBody, plainTextOf } from '../../src/notices/formatting.js';
import { searchTermsOf, searchTextOf } from '../../src/notices/search.js';

const spansOf = (body) => parseBody(body).flatMap((block) => block.spans);

test('headings, lists and quotes become flat blocks', () => {
  const blocks = parseBody('## Steps\n1. Stop\n   - both cranes\n3. Call\n\n> Mind\nthe gap');
  assert.deepEqual(
    blocks.map(({ heading, quoted, depth, markers, spans }) => [
      heading,
      quoted,
      depth,
      markers.join(),
      spans.map(({ text }) => text).join(''),
    ]),
    [
      [true, false, 0, '', 'Steps'],
      [false, false, 1, '1.', 'Stop'],
      [false, false, 2, '•', 'both cranes'],
      [false, false, 1, '3.', 'Call'],
      [false, true, 0, '', 'Mind\nthe gap'],
    ],
  );
});

test('bold closes before a Korean particle', () => {
  assert.deepEqual(spansOf('**30%**입니다'), [{ bold: true, text: '30%' }, { text: '입니다' }]);
});

test('what people type in a steel shop stays as typed', () => {
  for (const text of [
    'PL 300*200*8',
    'H_300_150',
    '2027. 1. 6. 휴무',
    '#2 crane',
    '-5 °C',
    'a <b> &amp; `c`',
    'plan.zip',
    '~10~',
    '\\\\server\\share',
    '5\\.5',
  ]) {
    assert.equal(plainTextOf(text), text);
    assert.ok(
      spansOf(text).every((span) => Object.keys(span).length === 1),
      text,
    );
  }
});

test('only web, mail and phone addresses become links', () => {
  const links = spansOf(
    'https://a.example/x [call](tel:119) [no](javascript:alert(1)) [no](file:///x) [no](//a.example)',
  );
  assert.deepEqual(
    links.filter((span) => span.href).map((span) => span.href),
    ['https://a.example/x', 'tel:119'],
  );
});

test('no mix of marks loses a word or makes an unsafe link', () => {
  const piece = fc.constantFrom(
    '*',
    '**',
    '_',
    '# ',
    '- ',
    '1. ',
    '> ',
    '\n',
    '\n\n',
    '    ',
    '[',
    ']',
    '<',
    '!',
    '(javascript:x)',
    '\\',
    ' ',
    '말',
    '말',
    '말',
  );
  const count = (text) => text.split('말').length;
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
      const body = pieces.join('');
      assert.equal(count(plainTextOf(body)), count(body));
      assert.ok(spansOf(body).every((span) => !span.href));
    }),
    { seed: 11, numRuns: 2000 },
  );
  assert.match(plainTextOf(`${'> '.repeat(200)}deep`), /deep/);
});

test('any run of words from a notice finds it', () => {
  const word = fc.string({ unit: fc.constantFrom('안', '전', 'A', 'b', '2', '-'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(word, { minLength: 1 }), fc.nat(), (words, from) => {
      const text = searchTextOf('', words.join(' '));
      const query = words
        .slice(from % words.length)
        .join(' ')
        .toUpperCase()
        .normalize('NFD');
      assert.ok(searchTermsOf(query).every((term) => text.includes(term)));
    }),
    { seed: 11 },
  );
});
