import { z } from 'zod';
import { plainDate } from '../common/fields.js';
import { addDays } from '../schedule/days.js';

export const QUESTIONS = 3;
export const TARGET_SECONDS = 5 * 60;

/** `dates` are the completed days, newest first. After a flight west the newest may be later than `today`. */
export function streakOf(dates, today) {
  if (dates.length === 0 || dates[0] < addDays(today, -1)) return 0;
  const gap = dates.findIndex((date, index) => date !== addDays(dates[0], -index));
  return gap < 0 ? dates.length : gap;
}

export const answersInput = z.object({ answers: z.array(z.int().min(0).max(9)).length(QUESTIONS) });

const question = z.object({
  q: z.string(),
  options: z.array(z.string()),
  answer: z.int().optional().describe('Only once the quiz is submitted'),
});

export const dailyLessonSchema = z.object({
  date: plainDate,
  lesson: z
    .object({ sentence: z.string(), meaning: z.string(), example: z.string(), quiz: z.array(question) })
    .nullable(),
  completed: z.boolean(),
  answers: z.array(z.int()).nullable(),
  score: z.int().nullable(),
  streak: z.int(),
});
