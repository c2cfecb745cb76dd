import { editsOf, hasMoved, opensStage, steelChanges } from './differences.js';
import { matchPieces } from './matchPieces.js';

/**
 * One piece as a file gives it. Null means that the file does not say.
 * @typedef {object} Piece
 * @property {string} mark
 * @property {boolean} markGiven  False for a name that the importer made up.
 * @property {?string} drawingNo  Likewise `profile`, `phase` and `weightKg`.
 * @property {?string} [stage]  Lists only, like `plannedShipDate`.
 * @property {?string} [globalId]  Models only, like `centre`, `fingerprint` and `weightEstimated`.
 *
 * A member's own fields, and what earlier imports said of it.
 * @typedef {object} KnownMember
 * @property {boolean} moved  Someone has changed its stage in the portal.
 * @property {boolean} retired
 * @property {boolean} [dropped]  An import retired it, so a later one may bring it back.
 * @property {Piece & {source: number}} [model]  As the last model had it. `source` numbers that import.
 * @property {Piece & {source: number}} [list]  As the last list had it.
 */

export const isMade = ({ stage }) => stage !== 'planned';

function compare(member, piece, kind) {
  const edits = editsOf(member, piece, kind);
  const steel = steelChanges(member, piece, kind, edits);
  const opening = opensStage(member, piece) ? piece.stage : undefined;
  const moved = hasMoved(member, piece);
  const isChanged = Object.keys(edits).length > 0 || steel.length > 0 || moved || Boolean(opening);
  return { member, piece, edits, steel, opening, moved, isChanged, hold: steel.length > 0 && isMade(member) };
}

/**
 * What a file does to a project. It never lowers a stage, and never retires a shipped piece.
 * @param {KnownMember[]} members
 * @param {Piece[]} pieces
 * @param {{kind: 'model'|'list', replace?: boolean, repeatedMarks?: 'same'|'new'}} options
 */
export function planRevision(members, pieces, options) {
  const { memberOf, repeats } = matchPieces(members, pieces, options);
  const found = new Set(memberOf.values());
  const missing = members.filter((member) => !member.retired && !found.has(member));
  return {
    added: pieces.filter((piece) => !memberOf.has(piece)),
    // A retired member among these comes back.
    matched: [...memberOf].map(([piece, member]) => compare(member, piece, options.kind)),
    missing,
    retired: options.replace ? missing.filter((member) => member.stage !== 'shipped') : [],
    repeats,
  };
}
