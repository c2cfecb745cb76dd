import { gunzipSync, gzipSync } from 'node:zlib';

// The ledger is what a project's imports said of each member, by serial, and which files draw the model.
// It is a file and not columns, so that it is written before an import's transaction and only named in it.

const KEPT = [
  'mark',
  'drawingNo',
  'profile',
  'phase',
  'weightKg',
  'weightEstimated',
  'globalId',
  'centre',
  'fingerprint',
];

export const readLedger = (bytes) =>
  bytes ? JSON.parse(gunzipSync(bytes)) : { imports: 0, members: {}, sources: [] };

export const writeLedger = (ledger) => gzipSync(JSON.stringify(ledger), { level: 3 });

/** Earlier models that still draw some member. After a replacement, only the new one does. */
function sourcesAfter(sources, placed, { geometryKey, replace }) {
  const redrawn = new Set(placed.map(({ serial }) => serial));
  const earlier = replace
    ? []
    : sources.filter(({ serials }) => serials.some(([, serial]) => !redrawn.has(serial)));
  return [...earlier, { geometryKey, serials: placed.map(({ piece, serial }) => [piece.element, serial]) }];
}

/** The ledger after an import. `placed` is `{piece, serial}` for each piece of its file. */
export function ledgerAfter(ledger, { placed, retired }, row) {
  const source = ledger.imports + 1;
  const members = { ...ledger.members };
  for (const { serial } of retired) members[serial] = { ...members[serial], dropped: true };
  for (const { piece, serial } of placed) {
    const said = Object.fromEntries(KEPT.map((name) => [name, piece[name]]));
    members[serial] = { ...members[serial], dropped: undefined, [row.kind]: { ...said, source } };
  }
  const sources = row.kind === 'model' ? sourcesAfter(ledger.sources, placed, row) : ledger.sources;
  return { imports: source, members, sources };
}
