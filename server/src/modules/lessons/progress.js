import { z } from 'zod';
import { againstRule, invalidField } from '#platform/refusals.js';
import { dateIn } from '#rules/common/dates.js';
import { streakOf } from '#rules/lessons/lessons.js';
import { lessonOn } from './timetable.js';

const [WESTMOST, EASTMOST] = ['Etc/GMT+12', 'Etc/GMT-14'];

/** The day is the device's, but must be today somewhere, so that a missed day cannot be made up later. */
function checkIsToday(ctx, date) {
  if (date < dateIn(ctx.now, WESTMOST) || date > dateIn(ctx.now, EASTMOST)) {
    throw againstRule('not_today', "This is not today's lesson. Check the device's date.");
  }
}

async function streakOn(ctx, today) {
  const days = await ctx.db.selectFrom('lessonProgress').select('date').orderBy('date', 'desc').execute();
  return streakOf(
    days.map(({ date }) => date),
    today,
  );
}

export async function readLesson(ctx, date) {
  const streak = await streakOn(ctx, date);
  const done = await ctx.db
    .selectFrom('lessonProgress')
    .select(['lesson', 'answers', 'score'])
    .where('date', '=', date)
    .executeTakeFirst();
  if (done) return { date, ...done, completed: true, streak };

  checkIsToday(ctx, date);
  const whole = await ctx.elevated(() => lessonOn(ctx, date));
  const lesson = whole && { ...whole, quiz: whole.quiz.map(({ q, options }) => ({ q, options })) };
  return { date, lesson, completed: false, answers: null, score: null, streak };
}

/** The first submission of a day stands. */
export async function submitQuiz(ctx, date, answers) {
  checkIsToday(ctx, date);
  const lesson = await ctx.elevated(() => lessonOn(ctx, date));
  if (!lesson) throw againstRule('no_lesson', 'No lesson today');
  if (lesson.quiz.some(({ options }, index) => answers[index] >= options.length)) {
    throw invalidField('answers', 'no_such_option', 'An answer is not one of the options.');
  }
  const score = lesson.quiz.filter(({ answer }, index) => answer === answers[index]).length;
  await ctx.db
    .insertInto('lessonProgress')
    .values({ userId: ctx.user.id, date, lesson: JSON.stringify(lesson), answers, score })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  ctx.live.toUsers([ctx.user.id], { topic: 'lessons' });
  return readLesson(ctx, date);
}

export const lessonsForHome = {
  fields: { streak: z.int() },
  read: async (ctx, { today }) => ({ streak: await streakOn(ctx, today) }),
};
