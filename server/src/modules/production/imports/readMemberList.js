import { tooLarge } from '#platform/refusals.js';
import { parseTable } from '#platform/tables/parseTable.js';
import { MAX_MEMBER_KG, MAX_MEMBERS } from '#rules/production/inputs.js';
import { LIST_FIELDS, WEIGHT_UNITS } from './listFields.js';
import { importWarning, listProblem } from './remarks.js';

const WEIGHTS = ['unitWeight', 'totalWeight'];

const quantityOf = (values) => values.quantity ?? 1;
const sumOf = (rows, amount) => rows.reduce((sum, { values }) => sum + amount(values), 0);
const isNear = (a, b) => Math.abs(a - b) <= Math.max(a, b) / 500;
const columnOf = ({ layout }, key) => layout.columns.find(({ field }) => field === key);

/** A column headed just "Weight" may be for one piece or for the row. The list's own total can tell. */
function settleVagueWeight(table) {
  const [key, second] = WEIGHTS.filter((each) => columnOf(table, each));
  const { rows, totals } = table;
  if (!table.vague.includes(key) || second || rows.every(({ values }) => quantityOf(values) === 1)) return [];

  const sums = {
    unitWeight: sumOf(rows, (values) => values[key] * quantityOf(values)),
    totalWeight: sumOf(rows, (values) => values[key]),
  };
  const meant = WEIGHTS.find((each) => totals[key] && isNear(totals[key], sums[each])) ?? key;
  const column = Object.assign(columnOf(table, key), { field: meant });
  for (const values of meant === key ? [] : [totals, ...rows.map((row) => row.values)]) {
    Object.assign(values, { [meant]: values[key], [key]: null });
  }
  return [
    importWarning(meant === 'unitWeight' ? 'weight-per-piece' : 'weight-per-row', { column: column.heading }),
  ];
}

function pieceWeight({ unitWeight = null, totalWeight = null, ...values }) {
  const weight = unitWeight ?? (totalWeight === null ? null : totalWeight / quantityOf(values));
  return weight && Number(weight.toFixed(5));
}

function weightProblems(table) {
  // Either figure may be rounded: to a whole kilogram or pound, or to a hundredth of a tonne.
  const [unitSlack, totalSlack] = WEIGHTS.map((key) =>
    WEIGHT_UNITS[columnOf(table, key)?.unit]?.factor > 1 ? 5 : 0.5,
  );
  return table.rows.flatMap(({ line, values }) => {
    const { unitWeight: unit, totalWeight: total } = values;
    const quantity = quantityOf(values);
    if (quantity === 0) return [];
    if (pieceWeight(values) > MAX_MEMBER_KG)
      return listProblem(line, 'piece_too_heavy', { limit: MAX_MEMBER_KG });
    const slack = unitSlack * quantity + totalSlack + total / 100;
    const disagree = unit != null && total != null && Math.abs(unit * quantity - total) > slack;
    return disagree ? listProblem(line, 'weights_disagree', { quantity, unit, total }) : [];
  });
}

function totalWarnings({ rows, totals }, count) {
  const weightKg = sumOf(rows, (values) =>
    quantityOf(values) ? pieceWeight(values) * quantityOf(values) : 0,
  );
  return [
    { stated: totals.quantity, found: count },
    { stated: totals.totalWeight, found: weightKg },
  ]
    .filter(({ stated, found }) => stated && !isNear(stated, found))
    .map((params) => importWarning('total-differs', params));
}

function piecesOf({ values }) {
  const {
    mark,
    drawingNo = null,
    profile = null,
    phase = null,
    stage = null,
    plannedShipDate = null,
  } = values;
  const piece = { mark, markGiven: true, drawingNo, profile, phase, stage, plannedShipDate };
  return Array.from({ length: quantityOf(values) }, () => ({ ...piece, weightKg: pieceWeight(values) }));
}

/** A member list as one piece for each member. It takes parseTable's input, and has no pieces if a row is bad. */
export async function readMemberList(input) {
  const table = await parseTable({ ...input, fields: LIST_FIELDS });
  const { layout, signature, choices } = table;
  const warnings = [...table.warnings, ...settleVagueWeight(table)];
  const ofWeights = weightProblems(table);
  const problems = [...table.problems, ...ofWeights].sort((a, b) => a.line - b.line);
  const read = { layout, signature, choices, problems, problemCount: table.problemCount + ofWeights.length };
  if (read.problemCount > 0) return { ...read, pieces: [], warnings };

  const count = sumOf(table.rows, quantityOf);
  if (count > MAX_MEMBERS) {
    const message = `The list has ${count.toLocaleString('en')} pieces, and the limit is ${MAX_MEMBERS.toLocaleString('en')}.`;
    throw tooLarge('too-many-members', message, { count, limit: MAX_MEMBERS });
  }
  const pieces = table.rows.flatMap(piecesOf);
  const weightless = pieces.filter(({ weightKg }) => weightKg === null).length;
  if (weightless > 0) warnings.push(importWarning('weights-missing', { count: weightless }));
  // With an unread column of small whole numbers, a missed quantity would go unnoticed.
  const mayBeQuantity = ({ field, examples }) =>
    !field && examples.length > 0 && examples.every((text) => /^\d{1,3}$/.test(text));
  if (!columnOf(table, 'quantity') && layout.columns.some(mayBeQuantity))
    warnings.push(importWarning('quantity-assumed'));
  return { ...read, pieces, warnings: [...warnings, ...totalWarnings(table, count)] };
}
