import { isSameShape } from '../../model/fingerprint.js';
import { isNumberedMark, searchKey } from '../marks.js';
import { rankOf } from '../stages.js';
import { distance, SAME_PLACE_METRES } from './pairing.js';

const ROUNDING_KG = 0.005;
// Two issues of one list or model agree closely. A list and a model differ by cuts, welds and bolts.
const SAME_SOURCE = { share: 0.005, kg: 0.1 };
const OTHER_SOURCE = { share: 0.05, kg: 1 };

const DESCRIPTION = ['mark', 'drawingNo', 'profile', 'phase', 'weightKg', 'plannedShipDate'];

const isSame = (name, a, b) => (name === 'weightKg' ? Math.abs(a - b) <= ROUNDING_KG : a === b);

/** The fields of a member that this piece changes. What a file leaves out is kept. */
export function editsOf(member, piece, kind) {
  const edits = {};
  for (const name of DESCRIPTION) {
    const value = piece[name];
    // A value that the last model gave too is no news, and must not undo a correction made since.
    const isOldNews = kind === 'model' && member.model && isSame(name, member.model[name], value);
    if (value != null && !isOldNews && !isSame(name, member[name], value)) edits[name] = value;
  }
  if (!piece.markGiven) delete edits.mark;
  if (piece.weightEstimated && !member.weightEstimated && member.weightKg > 0) delete edits.weightKg;
  // A model with no drawing numbers gives the mark in their place.
  const hasOwnDrawing = ![member.mark, ''].includes(member.drawingNo);
  if (kind === 'model' && piece.drawingNo === piece.mark && hasOwnDrawing) delete edits.drawingNo;
  if ('mark' in edits) edits.interchangeable = isNumberedMark(edits.mark);
  if ('weightKg' in edits) edits.weightEstimated = Boolean(piece.weightEstimated);
  return edits;
}

/** A list opens a job that is under way. Once people move a member in the portal, lists no longer do. */
export const opensStage = (member, piece) =>
  rankOf(piece.stage) > rankOf(member.stage) && !member.moved && !member.shipmentId && !member.held;

function weighsOtherwise(before, piece, { share, kg }) {
  if (!before.weightKg || piece.weightKg == null) return false;
  if (Boolean(before.weightEstimated) !== Boolean(piece.weightEstimated)) return false;
  return Math.abs(before.weightKg - piece.weightKg) > Math.max(kg, before.weightKg * share);
}

// H-400x200x8x13 in a list is H400*200 in a model, so between the two only the sizes are compared.
function haveOtherSizes(one, other) {
  const [a, b] = [one, other].map((profile) => (profile.match(/\d+(\.\d+)?/g) ?? []).map(Number));
  return !a.every((size) => b.includes(size)) && !b.every((size) => a.includes(size));
}

const isOtherShape = ({ model }, { fingerprint }) =>
  Boolean(fingerprint && model?.fingerprint) && !isSameShape(fingerprint, model.fingerprint);

/** Which of 'shape', 'profile' and 'weightKg' make this a different piece of steel from the member. */
export function steelChanges(member, piece, kind, edits) {
  const isOtherSource = !member[kind] && Boolean(member.model ?? member.list);
  const before = member[kind] ?? member;
  const profilesDiffer = isOtherSource ? haveOtherSizes : (a, b) => searchKey(a) !== searchKey(b);
  return [
    isOtherShape(member, piece) && 'shape',
    edits.profile && before.profile && profilesDiffer(before.profile, piece.profile) && 'profile',
    'weightKg' in edits &&
      weighsOtherwise(before, piece, isOtherSource ? OTHER_SOURCE : SAME_SOURCE) &&
      'weightKg',
  ].filter(Boolean);
}

export const hasMoved = ({ model }, { centre }) =>
  Boolean(centre && model?.centre) && distance(centre, model.centre) >= SAME_PLACE_METRES;
