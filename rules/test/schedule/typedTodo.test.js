import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { newTodoSchema } from '../../src/schedule/todos.js';
import { readTypedTodo } from '../../src/schedule/typedTodo.js';

// Typed on Wednesday 6 January 2027.
const READ = {
  'call site fri 3pm': 'call site|2027-01-08|15:00|',
  'tomorrow order bolts': 'order bolts|2027-01-07||',
  'send drawings by friday': 'send drawings|2027-01-08||',
  'paint B-204 on 2 March at 14:30': 'paint B-204|2027-03-02|14:30|',
  'renew permit in 3 days': 'renew permit|2027-01-09||',
  'invoice 1/25': 'invoice|2027-01-25||',
  'toolbox talk 7:30am': 'toolbox talk|2027-01-06|07:30|',
  'call site fri 3:30': 'call site|2027-01-08|15:30|',
  'wide load fri 03:30': 'wide load|2027-01-08|03:30|',
  'wide load fri 3:30 am': 'wide load|2027-01-08|03:30|',
  'chase last friday delivery tomorrow': 'chase last friday delivery|2027-01-07||',
  'report every friday 4pm': 'report|2027-01-08|16:00|1 week',
  'grease crane every 2 weeks': 'grease crane|2027-01-06||2 week',
  '내일 오후 3시 현장 전화': '현장 전화|2027-01-07|15:00|',
  '금요일까지 도면 제출': '도면 제출|2027-01-08||',
  '다음주 월요일 9시 반 회의': '회의|2027-01-11|09:30|',
  '3월 2일에 재고 조사': '재고 조사|2027-03-02||',
  '1월 5일 시무식': '시무식|2028-01-05||',
  '2주 후 검사': '검사|2027-01-20||',
  '매월 25일 기성 청구': '기성 청구|2027-01-25||1 month',
  '매주 수요일 두시 안전 교육': '안전 교육|2027-01-06|14:00|1 week',
  '모레 15:30 출하': '출하|2027-01-08|15:30|',
};

const PLAIN = [
  ...[
    'check B-204',
    'weld 1-2',
    'count 007',
    'order 3/4 bolts',
    'buy 5/16 washers',
    'cut 12 m',
    'second coat',
  ],
  ...[
    'weekly report',
    'crane at 5',
    'rent lift for 2 days',
    'may need shims',
    'plate 10x20 t12.5',
    'tomorrow',
  ],
  ...['check slope 1:20', 'print 1:50 plan', 'SAT report for crane', 'review yesterday report'],
  ...['3시간 양생', '오늘의 작업 정리', '2월 30일 확인', '3일간 건조'],
];

for (const zone of ['Asia/Seoul', 'UTC', 'America/Los_Angeles']) {
  test(`reads typed dates at 00:30 in ${zone}, and leaves marks and sizes alone`, () => {
    process.env.TZ = zone;
    const summary = (line) => {
      const { title, due, time, repeat } = readTypedTodo(line, new Date(2027, 0, 6, 0, 30));
      return [title, due, time, repeat && `${repeat.every} ${repeat.unit}`].join('|');
    };
    assert.deepEqual(Object.keys(READ).map(summary), Object.values(READ));
    assert.deepEqual(
      PLAIN.map(summary),
      PLAIN.map((line) => `${line}|||`),
    );
  });
}

test('a time that has passed is tomorrow', () => {
  assert.equal(readTypedTodo('call 9am', new Date(2027, 0, 6, 10)).due, '2027-01-07');
});

test('any line gives a to-do that can be saved', () => {
  const words = [...Object.keys(READ), ...PLAIN, '99시 0일 9999년 13월 999 25:61'].flatMap((line) =>
    line.split(' '),
  );
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...words), { minLength: 1 }), (typed) => {
      newTodoSchema.parse(readTypedTodo(typed.join(' '), new Date(2027, 0, 6)));
    }),
    { seed: 5, numRuns: 1000 },
  );
});
