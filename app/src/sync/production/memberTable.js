import { markOrderKey, searchKey } from '@portal/rules/production/marks.js';
import { lazily, remembering } from '../../helpers/memo';

// A table is `{members, index}`: the members in mark order, and where to find each. The index depends only
// on these fields, so a change of stage, hold or load keeps it, and each part is built on first use.
const INDEXED = ['mark', 'drawingNo', 'profile'];

function positionsBy(members, field) {
  const positions = new Map();
  // From the end, so that a mark leads to its first piece.
  for (let at = members.length - 1; at >= 0; at -= 1) positions.set(members[at][field], at);
  return positions;
}

function indexOf(members) {
  return {
    id: lazily(() => positionsBy(members, 'id')),
    serial: lazily(() => positionsBy(members, 'serial')),
    mark: lazily(() => positionsBy(members, 'mark')),
    searchTexts: lazily(() => {
      const keyOf = remembering((text) => searchKey(text ?? ''));
      return members.map(
        ({ mark, drawingNo, profile }) => `${keyOf(mark)} ${keyOf(drawingNo)} ${keyOf(profile)}`,
      );
    }),
  };
}

/** For members that are already in order, and that nothing else holds yet: it numbers their pieces. */
export function tableOfSorted(members) {
  for (let first = 0, end = 0; first < members.length; first = end) {
    while (end < members.length && members[end].mark === members[first].mark) end += 1;
    for (let at = first; at < end; at += 1) {
      members[at].pieceNo = at - first + 1;
      members[at].pieceCount = end - first;
    }
  }
  return { members, index: indexOf(members) };
}

export function tableOf(members) {
  const keyOf = remembering(markOrderKey);
  const keyed = members.map((member) => [keyOf(member.mark), member]);
  keyed.sort(([a, one], [b, other]) => (a === b ? one.serial - other.serial : a < b ? -1 : 1));
  return tableOfSorted(keyed.map(([, member]) => ({ ...member })));
}

/** The table after `changed` members were added or replaced, and `removedIds` left. */
export function withChanges(table, changed, removedIds) {
  if (changed.length + removedIds.length === 0) return table;
  const positions = table.index.id();
  const members = [...table.members];
  let reorder = removedIds.some((id) => positions.has(id));
  for (const member of changed) {
    const at = positions.get(member.id) ?? members.length;
    reorder ||= INDEXED.some((field) => members[at]?.[field] !== member[field]);
    members[at] = { ...members[at], ...member };
  }
  if (!reorder) return { members, index: table.index };
  const removed = new Set(removedIds);
  return tableOf(members.filter((member) => !removed.has(member.id)));
}
