import { isSameShape } from '../../model/fingerprint.js';
import { rankOf } from '../stages.js';
import { groupsOf } from '../steps.js';
import { advanceOf, Pairing } from './pairing.js';

const keyOf = (names) => (item) =>
  names.map((name) => (name === 'weightKg' ? item.weightKg?.toFixed(1) : item[name])).join('\0');

// Pieces of one mark pair with the members most like them first, so that the same list changes nothing.
const DESCRIBED = ['mark', 'phase', 'weightKg', 'profile', 'drawingNo', 'plannedShipDate'];
const IN_SAME_PHASE = [[...DESCRIBED, 'stage'], DESCRIBED, ['mark', 'phase', 'weightKg'], ['mark', 'phase']];
const IN_OTHER_PHASE = [['mark', 'weightKg'], ['mark']];
const IN_ANY_PHASE = [...IN_SAME_PHASE, ...IN_OTHER_PHASE];

// Sorting both sides by place keeps the pairs right when a whole model has moved.
function byPlace(a = null, b = null) {
  if (!a || !b) return Number(!a) - Number(!b);
  const axis = [0, 1, 2].find((at) => Math.abs(a[at] - b[at]) > 0.01);
  return axis === undefined ? 0 : a[axis] - b[axis];
}

function pairByIdentity(pairing, pieces, members) {
  pairing.byKey(
    pieces,
    members,
    (piece) => piece.globalId,
    (member) => member.model?.globalId,
  );
  pairing.byPlace(pieces, members, ({ mark }, member) => mark === member.model.mark || mark === member.mark);
  // Numbered afresh, with nothing else changed.
  pairing.byPlace(
    pieces,
    members,
    ({ fingerprint }, { model }) =>
      fingerprint && model.fingerprint && isSameShape(fingerprint, model.fingerprint),
  );
}

/**
 * Marks repeat across phases. So when an earlier file of the same kind gave a member, and this one has its
 * mark in another place or phase, it is the same piece only if this file is a new issue of that part of the job.
 */
function reissuedMembers(pairing, pieces, earlier, kind) {
  const isMostlyPaired = (members) => members.filter(pairing.has).length * 2 >= members.length;
  const marksOf = (items) =>
    items
      .map(({ mark }) => mark)
      .sort()
      .join('\n');
  if (kind === 'list' && (isMostlyPaired(earlier) || marksOf(pieces) === marksOf(earlier))) return earlier;
  return groupsOf(earlier, (member) => `${member[kind].source}/${member[kind].phase}`)
    .filter(isMostlyPaired)
    .flat();
}

/** When a quantity drops the least advanced pieces go, whichever of them the file left out. */
function keepMostAdvanced(pairing, members) {
  const pieceOf = new Map([...pairing.memberOf].map(([piece, member]) => [member, piece]));
  const alike = members.filter(
    (member) => member.interchangeable && (pieceOf.get(member) ?? member).mark === member.mark,
  );
  for (const group of groupsOf(alike, (member) => member.mark)) {
    const missing = pairing.openMembers(group).sort((a, b) => advanceOf(b) - advanceOf(a));
    const kept = group.filter(pairing.has).sort((a, b) => advanceOf(a) - advanceOf(b));
    missing.forEach((member, at) => {
      if (kept[at] && advanceOf(member) > advanceOf(kept[at])) pairing.pair(pieceOf.get(kept[at]), member);
    });
  }
}

/**
 * Finds the member that each piece of a file is: by GlobalId, then by mark and place, then by mark.
 * `repeatedMarks`, 'same' or 'new', settles the pieces whose mark is known from another place or phase.
 * Returns `memberOf`, a Map from piece to member, and how many such pieces were taken as `same` and as `new`.
 */
export function matchPieces(allMembers, filePieces, { kind, replace, repeatedMarks }) {
  const pairing = new Pairing();
  const members = allMembers.filter((member) => !member.retired);
  const dropped = allMembers.filter((member) => member.retired && member.dropped);
  if (kind === 'model') [members, dropped].forEach((some) => pairByIdentity(pairing, filePieces, some));

  const pieces = pairing
    .openPieces(filePieces)
    .sort((a, b) => rankOf(b.stage) - rankOf(a.stage) || byPlace(a.centre, b.centre));
  const demand = new Map(
    groupsOf(pieces, (piece) => piece.mark).map((group) => [group[0].mark, group.length]),
  );

  function pairByMark(candidates, keys, some = pieces) {
    const ordered = groupsOf(pairing.openMembers(candidates), (member) => member.mark).flatMap((group) => {
      if (!demand.has(group[0].mark)) return [];
      const keepsPlaces = kind === 'model' && group.length <= demand.get(group[0].mark);
      return group.sort((a, b) =>
        keepsPlaces ? byPlace(a.model?.centre, b.model?.centre) : advanceOf(b) - advanceOf(a),
      );
    });
    const before = pairing.memberOf.size;
    // In a model, a made-up name says nothing of which piece it is, unless the weight agrees as well.
    const isAlike = (member) => kind === 'list' || member.interchangeable || !member.model;
    for (const names of keys) {
      pairing.byKey(some, names.includes('weightKg') ? ordered : ordered.filter(isAlike), keyOf(names));
    }
    return pairing.memberOf.size - before;
  }

  const earlier = members.filter((member) => member[kind]);
  if (kind === 'list') {
    pairByMark(members, IN_SAME_PHASE);
    pairByMark(
      members,
      IN_OTHER_PHASE,
      pieces.filter((piece) => !piece.phase),
    );
  }
  pairByMark(
    members.filter((member) => !member[kind] || (kind === 'list' && !member.phase)),
    IN_ANY_PHASE,
  );

  const rule = replace ? 'same' : repeatedMarks;
  const same = pairByMark(
    { same: earlier, new: [] }[rule] ?? reissuedMembers(pairing, filePieces, earlier, kind),
    IN_ANY_PHASE,
  );
  const spare = new Set(
    pairing
      .openMembers(earlier)
      .filter((member) => member.interchangeable)
      .map(({ mark }) => mark),
  );
  const repeats = { same, new: pairing.openPieces(pieces).filter((piece) => spare.has(piece.mark)).length };

  pairByMark(
    dropped.filter((member) => member.interchangeable),
    replace ? IN_ANY_PHASE : IN_SAME_PHASE,
  );
  if (replace) keepMostAdvanced(pairing, members);
  return { memberOf: pairing.memberOf, repeats };
}
