import { sql } from 'kysely';

const MOST_LAYOUTS = 100;

// Choices hold only names of columns, properties and materials, so the whole company shares them.
const appliedImports = (ctx, kind) =>
  ctx.db.selectFrom('imports').where('status', '=', 'applied').where('kind', '=', kind);

/** The columns and units last chosen for each layout of list. A date order or decimal mark is asked each time. */
export async function rememberedColumns(ctx) {
  const rows = await ctx.elevated(() =>
    appliedImports(ctx, 'list')
      .select(['layoutKey', 'choices'])
      .where(sql`(choices -> 'columns' is not null or choices -> 'units' is not null)`)
      .orderBy('appliedAt', 'desc')
      .limit(MOST_LAYOUTS)
      .execute(),
  );
  return Object.fromEntries(
    rows.reverse().map(({ layoutKey, choices: { columns, units } }) => [layoutKey, { columns, units }]),
  );
}

/** Properties are remembered for an exporter, and what is left out for a project. */
export async function rememberedModelChoices(ctx, projectId, exporter) {
  const last = async (query) =>
    (await query.select('choices').orderBy('appliedAt', 'desc').limit(1).executeTakeFirst())?.choices ?? {};
  const here = await last(appliedImports(ctx, 'model').where('projectId', '=', projectId));
  const ofExporter = await ctx.elevated(() =>
    last(appliedImports(ctx, 'model').where('layoutKey', '=', exporter ?? '')),
  );
  const { leaveOutKinds, leaveOutMaterials, properties = ofExporter.properties } = here;
  return Object.fromEntries(
    Object.entries({ leaveOutKinds, leaveOutMaterials, properties }).filter(([, value]) => value),
  );
}
