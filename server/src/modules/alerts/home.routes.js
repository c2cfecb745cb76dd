import { z } from 'zod';
import { dateIn } from '#rules/common/dates.js';
import { plainDate } from '#rules/common/fields.js';
import { approvalsForHome } from '../approvals/home.js';
import { lessonsForHome } from '../lessons/progress.js';
import { noticesForHome } from '../notices/home.js';
import { projectsForHome } from '../production/home.js';
import { scheduleForHome } from '../schedule/home.js';
import { isZone } from '../schedule/zones.js';
import { countUnreadAlerts } from './inbox.js';

const frame = {
  fields: { today: plainDate, department: z.string(), unreadAlerts: z.int() },
  async read(ctx, { today }) {
    const { name } = await ctx.db
      .selectFrom('departments')
      .select('name')
      .where('id', '=', ctx.user.departmentId)
      .executeTakeFirstOrThrow();
    return { today, department: name, unreadAlerts: await countUnreadAlerts(ctx) };
  },
};

// Each area gives `{fields, read(ctx, {today, timeZone})}`.
const PARTS = [frame, approvalsForHome, noticesForHome, scheduleForHome, projectsForHome, lessonsForHome];

const homeSchema = z.object(Object.assign({}, ...PARTS.map((part) => part.fields)));

export default async function homeRoutes(api) {
  api.get(
    '/home',
    {
      schema: {
        tags: ['alerts'],
        summary: "Everything on Home, by the device's date and zone or else the company's",
        querystring: z.object({ today: plainDate.optional(), timeZone: z.string().max(100).optional() }),
        response: { 200: homeSchema },
      },
    },
    async ({ ctx, query }) => {
      // A phone that names its zone oddly must still get its Home.
      const timeZone = query.timeZone && isZone(query.timeZone) ? query.timeZone : ctx.user.timeZone;
      const today = query.today ?? dateIn(ctx.now, timeZone);
      const home = {};
      for (const part of PARTS) Object.assign(home, await part.read(ctx, { today, timeZone }));
      return home;
    },
  );
}
