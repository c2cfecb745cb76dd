import { sql } from 'kysely';
import { tooLarge } from '#platform/refusals.js';
import { readTable } from '#platform/tables/readTable.js';
import { badRows, rowProblem } from '#platform/tables/remarks.js';
import { dateIn } from '#rules/common/dates.js';
import { addDays, laterOf } from '#rules/schedule/days.js';
import { audit } from '../accounts/audit.js';
import { readTimetable } from './timetable.js';

const MOST_LESSONS = 2000;
const NUMBERS = [1, 2, 3];
const LETTERS = ['A', 'B', 'C', 'D'];
const text = (key, headings, required = true) => ({ key, type: 'text', headings, required, longest: 500 });

/** The empty list has each field's first heading in English, and its last in Korean. */
export const LESSON_FIELDS = [
  { key: 'date', type: 'date', headings: ['Date', '날짜'] },
  text('sentence', ['Sentence', '문장']),
  text('meaning', ['Meaning', '의미', '뜻']),
  text('example', ['Example', '예문']),
  ...NUMBERS.flatMap((n) => [
    text(`q${n}`, [`Question ${n}`, `Q${n}`, `문제 ${n}`]),
    ...LETTERS.map((letter, index) =>
      text(n + letter, [`Option ${n}${letter}`, `${n}${letter}`, `보기 ${n}${letter}`], index < 2),
    ),
    text(`answer${n}`, [`Answer ${n}`, `정답 ${n}`]),
  ]),
];

/** An answer is the option's letter, or its text. It is null if it could be either, as the word "a" can. */
function questionOf(values, n) {
  const letters = LETTERS.filter((letter) => values[n + letter]);
  const options = letters.map((letter) => values[n + letter]);
  const given = values[`answer${n}`];
  const byLetter = letters.indexOf(given.toUpperCase());
  const byText = options.indexOf(given);
  const answer = byLetter >= 0 ? byLetter : byText;
  const isUnclear = !LETTERS.includes(given) && byText >= 0 && byText !== answer;
  return { q: values[`q${n}`], options, answer: isUnclear ? null : answer };
}

export async function readLessonList(path) {
  const { rows, problems, problemCount } = await readTable({ path, fields: LESSON_FIELDS });
  if (problemCount > 0) throw badRows({ problems, problemCount });
  if (rows.length > MOST_LESSONS) {
    throw tooLarge('too_many_lessons', `A list can have at most ${MOST_LESSONS} lessons.`, {
      limit: MOST_LESSONS,
    });
  }
  return rows.map(({ line, values }) => {
    const { date, sentence, meaning, example } = values;
    return { line, date, sentence, meaning, example, quiz: NUMBERS.map((n) => questionOf(values, n)) };
  });
}

function problemsOf(lessons, today) {
  return lessons.flatMap(({ line, date, sentence, quiz }, index) => {
    const number = quiz.findIndex(({ answer }) => answer < 0) + 1;
    const unclear = quiz.findIndex(({ answer }) => answer === null) + 1;
    const twin = lessons
      .slice(0, index)
      .find((other) => (date ? other.date === date : other.sentence === sentence));
    return [
      number > 0 &&
        rowProblem(line, 'lesson_answer', { number }, `answer ${number} is not one of its options`),
      unclear > 0 &&
        rowProblem(
          line,
          'lesson_unclear',
          { number: unclear },
          `answer ${unclear} is one option's letter and another's text. Give the right option's letter, as a capital`,
        ),
      date && date < today && rowProblem(line, 'lesson_past', { date }, `${date} has passed`),
      twin && rowProblem(line, 'lesson_twice', { other: twin.line }, `it repeats line ${twin.line}`),
    ].filter(Boolean);
  });
}

/** A lesson with no date replaces the imported one with its sentence, or else follows the last. */
export async function importLessons(ctx, lessons) {
  const today = dateIn(ctx.now, ctx.user.timeZone);
  const problems = problemsOf(lessons, today);
  if (problems.length > 0) throw badRows({ problems });

  await ctx.elevated(async () => {
    await sql`lock table lessons in exclusive mode`.execute(ctx.db);
    const { dates } = await readTimetable(ctx);
    const taken = new Set(lessons.map(({ date }) => date));
    let last = laterOf(dates.at(-1), today);
    function nextFreeDay() {
      do last = addDays(last, 1);
      while (taken.has(last));
      return last;
    }

    for (const { date, sentence, meaning, example, quiz } of lessons) {
      const same = await ctx.db
        .selectFrom('lessons')
        .select('date')
        .where('sentence', '=', sentence)
        .executeTakeFirst();
      const day = date ?? (same && !taken.has(same.date) ? same.date : nextFreeDay());
      const lesson = { date: day, sentence, meaning, example, quiz: JSON.stringify(quiz) };
      await ctx.db
        .insertInto('lessons')
        .values(lesson)
        .onConflict((conflict) => conflict.column('date').doUpdateSet(lesson))
        .execute();
    }
  });
  await audit(ctx, 'lessons_imported', String(lessons.length));
  ctx.live.toEveryone({ topic: 'lessons' });
}
