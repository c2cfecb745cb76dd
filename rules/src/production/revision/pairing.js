import { rankOf } from '../stages.js';
import { groupsOf } from '../steps.js';

export const SAME_PLACE_METRES = 0.05;
const CELL_METRES = 1;
const MOST_COMPARED = 200;

export const distance = (a, b) => Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);

/** How much would be lost with this member. */
export const advanceOf = ({ stage, scanned, shipmentId }) =>
  rankOf(stage) * 4 + (scanned ? 2 : 0) + (shipmentId ? 1 : 0);

/** Pairs pieces with members, each at most once. */
export class Pairing {
  memberOf = new Map();
  #taken = new Set();

  has = (member) => this.#taken.has(member);
  openPieces = (pieces) => pieces.filter((piece) => !this.memberOf.has(piece));
  openMembers = (members) => members.filter((member) => !this.has(member));

  pair(piece, member) {
    this.#taken.delete(this.memberOf.get(piece));
    this.memberOf.set(piece, member);
    this.#taken.add(member);
  }

  /** Pairs those with equal keys, both in the order given. A null key pairs with nothing. */
  byKey(pieces, members, keyOfPiece, keyOfMember = keyOfPiece) {
    const open = this.openPieces(pieces);
    if (open.length === 0) return;
    const groups = groupsOf(this.openMembers(members).reverse(), keyOfMember);
    const waiting = new Map(groups.map((group) => [keyOfMember(group[0]), group]));
    for (const piece of open) {
      const key = keyOfPiece(piece);
      const member = key != null && waiting.get(key)?.pop();
      if (member) this.pair(piece, member);
    }
  }

  /** Pairs each piece with the nearest member that stands in its place and that `fits` it. */
  byPlace(pieces, members, fits) {
    const open = this.openPieces(pieces).filter((piece) => piece.centre);
    const placed = open.length > 0 ? this.openMembers(members).filter((member) => member.model?.centre) : [];
    if (placed.length === 0) return;
    const cellOf = (member) => member.model.centre.map(cellAt).join();
    const cells = new Map(groupsOf(placed, cellOf).map((group) => [cellOf(group[0]), new Set(group)]));

    for (const piece of open) {
      let nearest = { gap: SAME_PLACE_METRES };
      for (const cell of cellsAround(piece.centre)) {
        let compared = 0;
        for (const member of cells.get(cell) ?? []) {
          const gap = distance(piece.centre, member.model.centre);
          if (gap < nearest.gap && fits(piece, member)) nearest = { gap, member, cell };
          if (++compared > MOST_COMPARED) break;
        }
      }
      if (!nearest.member) continue;
      cells.get(nearest.cell).delete(nearest.member);
      this.pair(piece, nearest.member);
    }
  }
}

const cellAt = (metres) => Math.floor(metres / CELL_METRES);

function cellsAround(centre) {
  const [xs, ys, zs] = centre.map((at) => [
    ...new Set([cellAt(at - SAME_PLACE_METRES), cellAt(at + SAME_PLACE_METRES)]),
  ]);
  return xs.flatMap((x) => ys.flatMap((y) => zs.map((z) => `${x},${y},${z}`)));
}
