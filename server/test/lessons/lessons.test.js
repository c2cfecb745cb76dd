import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import readSheets from 'read-excel-file/node';
import { LESSON_FIELDS } from '#modules/lessons/importLessons.js';
import { STARTER_LESSONS } from '#modules/lessons/starterLessons.js';
import { addDays } from '#rules/schedule/days.js';
import { PASSWORD, setUp, startServer } from '#testkit/company.js';
import { signInAs } from '../../src/demo/people.js';

const server = await startServer();
after(server.close);
const FIRST_DAY = '2027-01-04';
server.clock.set(`${FIRST_DAY}T12:00:00+09:00`);
await setUp(server);

function adminAt(instant) {
  server.clock.set(instant);
  return signInAs(server.url, 'admin', PASSWORD);
}
const adminOn = (date) => adminAt(`${date}T12:00:00+09:00`);
const sentenceOn = async (date) => (await (await adminOn(date)).get(`/lessons/${date}`)).lesson?.sentence;

test('there are 60 starter lessons, each with three questions that can be answered', () => {
  assert.equal(new Set(STARTER_LESSONS.map(({ sentence }) => sentence)).size, 60);
  for (const { quiz } of STARTER_LESSONS) {
    assert.deepEqual(
      quiz.map(({ options }) => new Set(options.filter(Boolean)).size),
      [3, 3, 3],
    );
    assert.match(quiz[1].q, /____/);
  }
});

test('answers stay on the server until the quiz is submitted, and the first submission stands', async () => {
  const admin = await adminOn(FIRST_DAY);
  const path = `/lessons/${FIRST_DAY}`;
  assert.doesNotMatch(JSON.stringify((await admin.get(path)).lesson), /"answer"/);
  await assert.rejects(admin.get('/lessons/2027-01-07'), { code: 'not_today' });

  const right = STARTER_LESSONS[0].quiz.map(({ answer }) => answer);
  const done = await admin.post(`${path}/answers`, { answers: right.with(0, (right[0] + 1) % 3) });
  assert.deepEqual([done.completed, done.score, done.streak, done.lesson], [true, 2, 1, STARTER_LESSONS[0]]);
  assert.equal((await admin.post(`${path}/answers`, { answers: right })).score, 2);
});

test('a streak survives a move from Seoul to Los Angeles and back, and not a missed day', async () => {
  const finish = async (date) =>
    (await (await adminOn(date)).post(`/lessons/${date}/answers`, { answers: [0, 0, 0] })).streak;
  const streak = async (instant, timeZone) =>
    (await (await adminAt(instant)).get('/home', { timeZone })).streak;
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-06']) await finish(date);

  assert.equal(await streak('2027-01-06T13:00:00+09:00', 'America/Los_Angeles'), 3);
  assert.equal(await streak('2027-01-07T09:00:00+09:00', 'America/Los_Angeles'), 3);
  assert.equal(await streak('2027-01-07T10:00:00+09:00', 'Asia/Seoul'), 3);
  assert.equal(await finish('2027-01-07'), 4);
  assert.equal(await streak('2027-01-09T00:01:00+09:00', 'Asia/Seoul'), 0);
  assert.equal(await finish('2027-01-09'), 1);
});

test('imported lessons follow the starters, and then all start again unless that is turned off', async () => {
  const admin = await adminOn(FIRST_DAY);
  const row = (sentence, answer, date = '') => [
    date,
    sentence,
    '뜻',
    'Example',
    ...Array(3).fill(['Q', 'Yes', 'No', '', '', answer]),
  ];
  const headings = LESSON_FIELDS.map((field) => field.headings[0]);
  const upload = (...rows) =>
    admin.upload('/lesson-plan/import', { name: 'a.csv', bytes: [headings, ...rows].join('\n') });

  const articles = ['', 'Articles', '뜻', 'Example', ...Array(3).fill(['Q', 'the', 'a', '', '', 'a'])];
  const { body } = await upload(
    row('Good', 'A'),
    row('Bad', 'C'),
    row('Old', 'A', '2026-01-01'),
    articles,
  ).catch((refusal) => refusal);
  assert.deepEqual(
    body.problems.map(({ line, code }) => [line, code]),
    [
      [3, 'lesson_answer'],
      [4, 'lesson_past'],
      [5, 'lesson_unclear'],
    ],
  );
  const list = [row('Extra', 'b'), row('Dated', 'No', '2027-01-20')];
  await upload(...list);
  assert.deepEqual(await upload(...list), { count: 61, lastDate: addDays(FIRST_DAY, 60), repeat: true });

  assert.equal(await sentenceOn('2027-01-20'), 'Dated');
  assert.equal(await sentenceOn(addDays(FIRST_DAY, 60)), 'Extra');
  assert.equal(await sentenceOn(addDays(FIRST_DAY, 61)), STARTER_LESSONS[0].sentence);
  await (await adminOn(FIRST_DAY)).patch('/lesson-plan', { repeat: false });
  assert.equal(await sentenceOn(addDays(FIRST_DAY, 61)), undefined);
});

test('the empty list, filled in, imports in either language', async () => {
  const admin = await adminOn(FIRST_DAY);
  for (const [language, first] of Object.entries({ en: 'Date', ko: '날짜' })) {
    const [
      {
        data: [headings],
      },
    ] = await readSheets(await admin.get('/lesson-plan/template', { language }));
    assert.equal(headings[0], first);
    const row = ['', language, '뜻', 'Example', ...Array(3).fill(['Q', 'Yes', 'No', '', '', 'A'])];
    const { count } = await admin.get('/lesson-plan');
    const plan = await admin.upload('/lesson-plan/import', { name: 'a.csv', bytes: `${headings}\n${row}` });
    assert.equal(plan.count, count + 1);
  }
});
