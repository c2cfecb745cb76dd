import { z } from 'zod';
import { sendWorkbook } from '#platform/tables/sendWorkbook.js';
import { languageQuery, plainDate } from '#rules/common/fields.js';
import { MAX_TABLE_BYTES } from '#rules/common/tables.js';
import { answersInput, dailyLessonSchema } from '#rules/lessons/lessons.js';
import { importLessons, LESSON_FIELDS, readLessonList } from './importLessons.js';
import { readLesson, submitQuiz } from './progress.js';
import { readTimetable } from './timetable.js';

const tags = ['lessons'];
const roles = ['company.admin'];
const daily = { tags, params: z.object({ date: plainDate }), response: { 200: dailyLessonSchema } };
const plan = {
  tags,
  response: { 200: z.object({ count: z.int(), lastDate: plainDate, repeat: z.boolean() }) },
};

async function readPlan(ctx) {
  const { dates, repeat } = await ctx.elevated(() => readTimetable(ctx));
  return { count: dates.length, lastDate: dates.at(-1), repeat };
}

export default async function lessonRoutes(api) {
  api.get(
    '/lessons/:date',
    { schema: { ...daily, summary: "The lesson for the device's date, and the streak" } },
    ({ ctx, params }) => readLesson(ctx, params.date),
  );

  api.post(
    '/lessons/:date/answers',
    { schema: { ...daily, summary: 'Submit the quiz, which completes the day', body: answersInput } },
    ({ ctx, params, body }) => submitQuiz(ctx, params.date, body.answers),
  );

  api.get(
    '/lesson-plan',
    { config: { roles }, schema: { ...plan, summary: 'How far the lessons reach' } },
    ({ ctx }) => readPlan(ctx),
  );

  api.patch(
    '/lesson-plan',
    {
      config: { roles },
      schema: {
        ...plan,
        summary: 'Say whether lessons start again',
        body: z.object({ repeat: z.boolean() }),
      },
    },
    async ({ ctx, body }) => {
      await ctx.db.updateTable('company').set({ lessonsRepeat: body.repeat }).execute();
      ctx.live.toEveryone({ topic: 'lessons' });
      return readPlan(ctx);
    },
  );

  api.post(
    '/lesson-plan/import',
    {
      config: { roles, upload: { maxBytes: MAX_TABLE_BYTES } },
      schema: { ...plan, summary: 'Add lessons from a list, whole or not at all' },
    },
    async (request) => {
      const lessons = await readLessonList(request.upload.path);
      return request.transact(async (ctx) => {
        await importLessons(ctx, lessons);
        return readPlan(ctx);
      });
    },
  );

  api.get(
    '/lesson-plan/template',
    {
      config: { roles, slow: true },
      schema: { tags, summary: 'An empty lesson list, as xlsx', querystring: languageQuery },
    },
    ({ query }, reply) => {
      const at = query.language === 'ko' ? -1 : 0;
      const columns = LESSON_FIELDS.map(({ headings }) => ({ heading: headings.at(at), width: 20 }));
      return sendWorkbook(reply, 'lessons.xlsx', [{ name: 'Lessons', columns, rows: [] }]);
    },
  );
}
