import { tooLarge } from '#platform/refusals.js';
import { MAX_MEMBERS } from '#rules/production/inputs.js';
import { searchKey } from '#rules/production/marks.js';
import { planRevision } from '#rules/production/revision/planRevision.js';
import { marksAtStake, summarise, tallyOf } from '#rules/production/revision/summarise.js';
import { ledgerAfter, readLedger, writeLedger } from './ledger.js';
import { importWarning } from './remarks.js';

// Both exports run on a thread of their own. They take the import's `row`, the project's `basis` and `ledger`,
// and a `source`: a model's `pieces`, or a list's `bytes`.

const MARKS_NAMED = 5;

// Every thread loads its modules afresh, and a model needs none of the table reader's.
const readMemberList = async (input) => (await import('./readMemberList.js')).readMemberList(input);

async function open({ row, basis, ledger: ledgerBytes, source }) {
  const ledger = readLedger(ledgerBytes);
  const members = basis.memberPages.flatMap((page) => JSON.parse(page));
  for (const member of members) Object.assign(member, ledger.members[member.serial]);
  const file = row.kind === 'list' ? await readMemberList({ ...source, choices: row.choices }) : source;
  const planFor = (replace) =>
    planRevision(members, file.pieces, { kind: row.kind, replace, repeatedMarks: row.choices.repeatedMarks });
  return { ledger, members, file, planFor };
}

function planWarnings({ added, matched, missing, repeats }) {
  const lookalikes = new Map(missing.map(({ mark }) => [searchKey(mark), mark]));
  const pairs = [...new Set(added.map(({ mark }) => mark))]
    .filter((mark) => (lookalikes.get(searchKey(mark)) ?? mark) !== mark)
    .map((mark) => `${mark} / ${lookalikes.get(searchKey(mark))}`);
  const ignored = matched.filter(
    ({ member, piece, opening }) => piece.stage && piece.stage !== member.stage && !opening,
  );
  return [
    repeats.new > 0 && importWarning('repeats-new', { count: repeats.new }),
    repeats.same > 0 && importWarning('repeats-same', { count: repeats.same }),
    pairs.length > 0 && importWarning('similar-marks', { pairs: pairs.slice(0, MARKS_NAMED) }),
    ignored.length > 0 && importWarning('stages-ignored', { count: ignored.length }),
  ].filter(Boolean);
}

function checkRoom({ added, changed, unchanged, kept }) {
  const count = added.count + changed.count + unchanged.count + kept.count;
  if (count <= MAX_MEMBERS) return;
  const [total, limit] = [count, MAX_MEMBERS].map((number) => number.toLocaleString('en'));
  const message = `The project would have ${total} members, and the limit is ${limit}.`;
  throw tooLarge('project_full', message, { count, limit: MAX_MEMBERS });
}

export async function planPreview(input) {
  const { file, planFor } = await open(input);
  const { pieces, warnings, problems = [], problemCount = 0, layout: table, signature, choices } = file;
  const read = { signature, choices, preview: { warnings, problems, problemCount, table } };
  if (problemCount > 0) return read;

  const add = planFor(false);
  // With nothing missing from the file, replacing does just what adding does.
  const replace = add.missing.length > 0 ? planFor(true) : add;
  const ofAdd = summarise(add);
  const ofReplace = replace === add ? ofAdd : summarise(replace);
  checkRoom(ofReplace.outcome);
  const { count, weightKg } = tallyOf(pieces);
  return {
    ...read,
    preview: {
      ...read.preview,
      warnings: [...warnings, ...planWarnings(add)],
      memberCount: count,
      totalWeightKg: weightKg,
      outcomes: { add: ofAdd.outcome, replace: ofReplace.outcome },
      repeatedMarks: ['new', 'same'].find((way) => add.repeats[way] > 0) ?? null,
    },
    lines: { add: ofAdd.lines, replace: ofReplace.lines },
    marksAtStake: {
      add: marksAtStake(add, { replace: false }),
      replace: marksAtStake(replace, { replace: true }),
    },
  };
}

const newMemberOf = (piece) => ({
  mark: piece.mark,
  interchangeable: piece.markGiven,
  drawingNo: piece.drawingNo ?? piece.mark,
  profile: piece.profile,
  phase: piece.phase,
  weightKg: piece.weightKg ?? 0,
  weightEstimated: piece.weightEstimated,
  plannedShipDate: piece.plannedShipDate,
  stage: piece.stage,
});

/** The writes that apply an import, its new ledger, and what to compose the model from if that changes. */
export async function planWrites(input) {
  const { row, basis } = input;
  const { ledger, members, planFor } = await open(input);
  const plan = planFor(row.replace);
  const { added, matched, retired } = plan;
  const { outcome } = summarise(plan);
  checkRoom(outcome);

  const placed = [
    ...matched.map(({ piece, member }) => ({ piece, serial: member.serial })),
    ...added.map((piece, at) => ({ piece, serial: basis.lastSerial + at + 1 })),
  ];
  const next = ledgerAfter(ledger, { placed, retired }, row);
  const restored = matched.map(({ member }) => member).filter((member) => member.retired);
  const present = new Set(placed.map(({ serial }) => serial));
  const gone = [...members.filter((member) => member.retired && !present.has(member.serial)), ...retired];
  const redraws = next.sources.length > 0 && (row.kind === 'model' || retired.length + restored.length > 0);

  return {
    outcome,
    added: added.map(newMemberOf),
    restoredIds: restored.map(({ id }) => id),
    retiredIds: retired.map(({ id }) => id),
    edits: matched
      .filter(({ edits }) => Object.keys(edits).length > 0)
      .map((m) => ({ id: m.member.id, ...m.edits })),
    openings: matched
      .filter((m) => m.opening)
      .map(({ member: { id, serial, stage }, opening }) => ({ id, serial, stage, opening })),
    heldIds: matched.filter(({ hold }) => hold).map(({ member }) => member.id),
    ledger: writeLedger(next),
    drawing: redraws && { sources: next.sources, retired: gone.map(({ serial }) => serial) },
  };
}
