import { recordFile } from '#platform/files/records.js';
import { invalid } from '#platform/refusals.js';
import { badRows } from '#platform/tables/remarks.js';
import { chooseMembers } from '../../model/chooseMembers.js';
import { convertModel } from '../../model/convertModel.js';
import { updateImport } from './records.js';
import { rememberedColumns, rememberedModelChoices } from './remembered.js';

const CONVERSION_SHARE = 0.9;

export const workFileOf = ({ id }) => ({ type: 'import work', id });

async function convert(run, row) {
  const { files } = run.api;
  const onProgress = (share) => run.report(share * CONVERSION_SHARE);
  const converted = await files.withPath(row.fileKey, (path) =>
    convertModel({ path, onProgress, signal: run.signal }),
  );
  const survey = await files.put({ name: 'survey', bytes: converted.survey });
  const geometry = await files.put({ name: 'geometry', bytes: converted.geometry });
  const choices = await run.whileCurrent(async (ctx) => {
    for (const file of [survey, geometry]) await recordFile(ctx, file, workFileOf(row));
    const all = { ...(await rememberedModelChoices(ctx, row.projectId, converted.exporter)), ...row.choices };
    await updateImport(ctx, row, { surveyKey: survey.key, geometryKey: geometry.key, choices: all });
    return all;
  });
  if (Object.keys(choices).length === 0) return converted;
  return chooseMembers({ survey: converted.survey, choices, signal: run.signal });
}

export const chosenMembers = async (run, { surveyKey, choices }) =>
  chooseMembers({ survey: await run.readFile(surveyKey), choices, signal: run.signal });

async function previewModel(run, row) {
  const read = await (row.surveyKey ? chosenMembers(run, row) : convert(run, row));
  const {
    members: pieces,
    warnings,
    exporter = null,
    sizeMetres = null,
    properties,
    kinds,
    materials,
  } = read;
  const model = { exporter, sizeMetres, properties, kinds, materials };
  if (pieces.length === 0) {
    return { preview: { model }, refusal: invalid('all_left_out', 'Every member of the model is left out.') };
  }
  const planned = await run.plan('planPreview', row, { pieces, warnings });
  return { ...planned, preview: { ...planned.preview, model }, layoutKey: exporter ?? '' };
}

async function previewList(run, row) {
  const source = {
    bytes: await run.readFile(row.fileKey),
    remembered: await run.transact(rememberedColumns),
  };
  const planned = await run.plan('planPreview', row, source);
  const refusal = planned.preview.problemCount > 0 && badRows(planned.preview);
  return {
    ...planned,
    choices: { ...row.choices, ...planned.choices },
    layoutKey: planned.signature,
    refusal,
  };
}

/** Reads an import's file and compares it with the project. One that cannot be applied still shows how it was read. */
export async function makePreview(run, row) {
  const made = await (row.kind === 'model' ? previewModel : previewList)(run, row);
  const { preview, lines = null, choices, layoutKey, basis, marksAtStake, refusal } = made;
  await run.whileCurrent((ctx) =>
    updateImport(ctx, row, {
      status: refusal ? 'failed' : 'ready',
      step: null,
      progress: 1,
      failure: refusal ? { code: refusal.code, params: {}, message: refusal.message } : null,
      basis: refusal ? null : { version: basis.version, listVersion: basis.listVersion, marksAtStake },
      preview,
      lines,
      choices,
      layoutKey,
    }),
  );
}
