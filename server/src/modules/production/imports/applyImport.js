import { sql } from 'kysely';
import { recordFile } from '#platform/files/records.js';
import { groupsOf } from '#rules/production/steps.js';
import { audit } from '../../accounts/audit.js';
import { composeModel } from '../../model/composeModel.js';
import { setHolds } from '../holds.js';
import { addMembers, editMembers, restoreMembers, retireMembers } from '../memberWrites.js';
import { carryOut, whoOf } from '../plans.js';
import { lockProject } from '../projectLock.js';
import { checkFresh } from './basis.js';
import { chosenMembers, workFileOf } from './makePreview.js';
import { forgetFiles, updateImport } from './records.js';

async function storeModel(run, { sources, retired }) {
  const withGeometry = await Promise.all(
    sources.map(async ({ geometryKey, serials }) => ({ geometry: await run.readFile(geometryKey), serials })),
  );
  const bytes = await composeModel({ sources: withGeometry, retired, signal: run.signal });
  return run.api.files.put({ name: 'model.bin', bytes });
}

async function writeMembers(ctx, project, row, writes) {
  const reason = row.fileName;
  await retireMembers(ctx, project, writes.retiredIds, { reason });
  await restoreMembers(ctx, project, writes.restoredIds, { reason });
  await editMembers(ctx, project, writes.edits, { reason });
  await addMembers(ctx, project, writes.added, { reason });

  // An opening stage has no day, so that it counts in no week's output.
  const steps = groupsOf(writes.openings, ({ stage, opening }) => `${stage} ${opening}`).map((members) => {
    const { stage: fromStage, opening: stage } = members[0];
    return { members, fields: { stage }, line: { kind: 'stage', stage, fromStage, reason } };
  });
  await carryOut(ctx, project, { steps }, whoOf(ctx));
  if (writes.heldIds.length > 0) {
    await setHolds(ctx, project, { memberIds: writes.heldIds, cause: 'revision', key: row.id, reason });
  }
}

async function switchFiles(ctx, project, row, { ledger, oldLedgerKey, model }) {
  await recordFile(ctx, ledger, workFileOf(row));
  await ctx.db
    .updateTable('imports')
    .set({ ledgerKey: null })
    .where('ledgerKey', '=', oldLedgerKey)
    .execute();
  await forgetFiles(ctx, [oldLedgerKey]);
  if (model) await recordFile(ctx, model, { type: 'model', id: project.id });
  const drawn = model && {
    modelFileKey: model.key,
    modelBytes: model.size,
    modelRevision: sql`model_revision + 1`,
  };
  await ctx.db
    .updateTable('projects')
    .set({ listVersion: project.version, ...drawn })
    .where('id', '=', project.id)
    .execute();
}

/** Everything slow is done first and shows nowhere. One transaction then makes the whole import visible. */
export async function applyImport(run, row) {
  const source =
    row.kind === 'model'
      ? { pieces: (await chosenMembers(run, row)).members }
      : { bytes: await run.readFile(row.fileKey) };
  const writes = await run.plan('planWrites', row, source);
  run.report(0.3);
  const ledger = await run.api.files.put({ name: 'ledger', bytes: writes.ledger });
  const model = writes.drawing && (await storeModel(run, writes.drawing));
  run.report(0.6);

  await run.whileCurrent(async (ctx) => {
    const project = await lockProject(ctx, row.projectId);
    await checkFresh(ctx, row);
    await writeMembers(ctx, project, row, writes);
    await switchFiles(ctx, project, row, { ledger, oldLedgerKey: writes.basis.ledgerKey, model });
    const applied = {
      status: 'applied',
      step: null,
      progress: 1,
      appliedAt: ctx.now,
      appliedBy: ctx.user.id,
    };
    await updateImport(ctx, row, { ...applied, ledgerKey: ledger.key, surveyKey: null, basis: null });
    await forgetFiles(ctx, [row.surveyKey]);
    const counts = Object.entries(writes.outcome).map(([name, { count }]) => [name, count]);
    await audit(ctx, 'import_applied', row.fileName, {
      projectId: row.projectId,
      replace: row.replace,
      ...Object.fromEntries(counts),
    });
  });
}
