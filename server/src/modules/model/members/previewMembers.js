import { deserialize } from 'node:v8';
import { listCandidates, valueAsText } from './candidates.js';
import { FieldReader } from './FieldReader.js';
import { FIELDS, rankKeys } from './knownProperties.js';
import { warnAbout, warning } from './warnings.js';
import { Weigher } from './weights.js';

// What exporters write where they have nothing to say, and Tekla's own ids.
const PLACEHOLDER = /^(undefined|n\/a|none|-+|ID[0-9a-f]{8}-[0-9a-f-]{27})$/i;
const UNNAMED = { assembly: 'Assembly', beam: 'Beam', column: 'Column', member: 'Member', plate: 'Plate' };

export const previewStoredSurvey = ({ survey, choices }) => previewMembers(deserialize(survey), choices);

/** The members that a surveyed file gives under these choices. docs/ifc.md has the rules. */
export function previewMembers(survey, choices) {
  const { keys } = survey.properties;
  const ranksOf = (field) => rankKeys(field, keys, survey.exporter, choices?.properties?.[field]);
  const weigher = new Weigher(survey, ranksOf('weight'));
  const isGiven = (value) => !PLACEHOLDER.test(value);
  const readerOf = (field) =>
    field === 'weight' ? weigher.reader : new FieldReader(survey.properties, ranksOf(field), isGiven);
  const readers = Object.fromEntries(FIELDS.map((field) => [field, readerOf(field)]));
  const idCounts = countBy(survey.members, 'globalId');

  const all = survey.members.map((member, element) => {
    const mark = readText(readers.mark, member);
    const name = mark ?? member.name ?? UNNAMED[member.kind];
    const weight = weigher.weigh(member);
    return {
      element,
      globalId: idCounts.get(member.globalId) === 1 ? member.globalId : null,
      mark: name,
      markGiven: mark !== null,
      // Tekla writes a drawing's name in brackets.
      drawingNo: readText(readers.drawingNo, member)?.replace(/^\[(.+)\]$/, '$1') ?? name,
      profile: readText(readers.profile, member),
      phase: readText(readers.phase, member),
      weightKg: Math.round(weight.kg * 1e5) / 1e5,
      weightEstimated: weight.estimated,
      kind: member.kind,
      material: member.parts[0]?.material ?? member.own.material,
      centre: member.centre,
      fingerprint: member.fingerprint,
      drawn: member.centre !== null,
    };
  });

  const kindsOut = new Set(choices?.leaveOutKinds);
  const materialsOut = new Set(choices?.leaveOutMaterials);
  const members = all.filter(({ kind, material }) => !kindsOut.has(kind) && !materialsOut.has(material));
  const chosen = Object.fromEntries(FIELDS.map((field) => [field, keys[readers[field].usedKey] ?? null]));
  return {
    schema: survey.schema,
    exporter: survey.exporter,
    sizeMetres: survey.sizeMetres,
    members,
    properties: { chosen, candidates: listCandidates(survey, Object.values(chosen)) },
    kinds: tally(all, 'kind', kindsOut),
    materials: tally(all, 'material', materialsOut),
    warnings: listWarnings(survey, members, weigher),
  };
}

/** The better of the member's own value and that of its main part, or of the largest part that has one. */
function readText(reader, { own, parts }) {
  let best = reader.find(own);
  for (const part of parts) {
    const found = reader.find(part);
    if (!found) continue;
    if (!best || Math.floor(found.rank) < Math.floor(best.rank)) best = found;
    break;
  }
  return best && valueAsText(reader.use(best));
}

function countBy(items, field) {
  const counts = new Map();
  for (const { [field]: name } of items) if (name !== null) counts.set(name, (counts.get(name) ?? 0) + 1);
  return counts;
}

const tally = (members, field, leftOut) =>
  [...countBy(members, field)]
    .map(([name, count]) => ({ name, count, leftOut: leftOut.has(name) }))
    .sort((a, b) => b.count - a.count);

function listWarnings(survey, members, { corrections, reader }) {
  const surveyed = ({ element }) => survey.members[element];
  const about = (code, test) => warnAbout(code, members.filter(test));
  const factor = corrections.get(reader.usedKey);
  return [
    ...about('not-drawn', (member) => !member.drawn),
    ...about('partly-drawn', (member) => member.drawn && surveyed(member).missingParts > 0),
    ...about('marks-missing', (member) => !member.markGiven),
    ...about('weights-estimated', (member) => member.weightEstimated),
    ...about('unreadable-text', (member) => member.mark.includes('\ufffd')),
    ...about('repeated-ids', (member) => member.globalId !== surveyed(member).globalId),
    ...(factor ? [warning('weight-unit', { property: survey.properties.keys[reader.usedKey], factor })] : []),
    ...(survey.strays > 0 ? [warning('far-away', { count: survey.strays })] : []),
  ];
}
