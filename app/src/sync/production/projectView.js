import { totalsOf } from '@portal/rules/production/figures.js';
import { planFor, withoutSuperseded } from './pendingChanges';

function draftOf({ members, index, shipments }) {
  const draft = {
    members,
    index,
    shipments,
    byId: (id) => draft.members[index.id().get(id)],
    bySerial: (serial) => draft.members[index.serial().get(serial)],
    byMark(mark) {
      const first = index.mark().get(mark);
      return first === undefined ? [] : draft.members.slice(first, first + draft.members[first].pieceCount);
    },
  };
  return draft;
}

function carryOut(draft, { steps, shipments = draft.shipments }, entry) {
  const positions = draft.index.id();
  for (const { members, fields, line } of steps) {
    const lines = line ? [{ ...line, at: entry.request.body.at }] : [];
    for (const { id } of members) {
      const member = draft.byId(id);
      draft.members[positions.get(id)] = {
        ...member,
        ...fields,
        unsent: [...(member.unsent ?? []), ...lines],
      };
    }
  }
  draft.shipments = shipments;
}

/**
 * A project as its screens see it: the server's copy, with the outbox's `entries` laid over it by the
 * server's own rules. A member that they change has `unsent`, its history lines still to come. When
 * entries were only added since `previous`, only those are applied.
 */
export function viewOf({ head, table }, queued, previous) {
  const entries = withoutSuperseded(queued);
  const ids = entries.map((entry) => entry.id);
  const sameCopy = previous?.source.head === head && previous.source.table === table;
  const continues = sameCopy && previous.source.ids.every((id, at) => id === ids[at]);
  const added = continues ? entries.slice(previous.source.ids.length) : entries;
  if (continues && added.length === 0) return previous;

  const draft = draftOf(continues ? previous : { ...table, shipments: head.shipments });
  if (added.length > 0) draft.members = [...draft.members];
  for (const entry of added) carryOut(draft, planFor(draft, entry), entry);

  const totals = totalsOf(draft.members);
  const project = { ...head.project, ...totals };
  return { ...draft, totals, project, version: head.version, source: { head, table, ids } };
}
