import { dateIn } from '#rules/common/dates.js';
import { addDays, daysBetween } from '#rules/schedule/days.js';
import { STARTER_LESSONS } from './starterLessons.js';

// These read the answers, so they need `ctx.elevated`.

/** The starter lessons run from the company's first day, and imported ones stand on their own dates. */
export async function readTimetable(ctx) {
  const company = await ctx.db
    .selectFrom('company')
    .select(['createdAt', 'timeZone', 'lessonsRepeat'])
    .executeTakeFirst();
  const imported = (await ctx.db.selectFrom('lessons').select('date').orderBy('date').execute()).map(
    ({ date }) => date,
  );
  const firstDay = dateIn(company.createdAt, company.timeZone);
  const starterDays = STARTER_LESSONS.map((_, day) => addDays(firstDay, day));
  return {
    firstDay,
    imported,
    dates: [...new Set([...starterDays, ...imported])].sort(),
    repeat: company.lessonsRepeat,
  };
}

export async function lessonOn(ctx, date) {
  const { firstDay, imported, dates, repeat } = await readTimetable(ctx);
  // Only earlier lessons are repeated, so that importing more never changes today's.
  const past = dates.filter((each) => each <= date);
  // A device west of the company can still be on the day before the first.
  const idleDays = past.length > 0 ? daysBetween(past.at(-1), date) : 0;
  if (idleDays > 0 && !repeat) return null;
  const source = idleDays > 0 ? past[(idleDays - 1) % past.length] : (past.at(-1) ?? firstDay);
  if (!imported.includes(source)) return STARTER_LESSONS[daysBetween(firstDay, source)];
  return ctx.db
    .selectFrom('lessons')
    .select(['sentence', 'meaning', 'example', 'quiz'])
    .where('date', '=', source)
    .executeTakeFirst();
}
