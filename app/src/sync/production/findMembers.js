import { reachedSince } from '@portal/rules/production/figures.js';
import { searchKey } from '@portal/rules/production/marks.js';
import { isLate } from '@portal/rules/production/stages.js';

/** Stands for "has none" in the `phase` and `shipmentId` filters. */
export const NONE = '\u2205';

function testsOf(
  { stage, phase, held, late, unshipped, shipmentId, mark, dueBy, reached, since, serials },
  today,
) {
  const chosen = serials && new Set(serials);
  return [
    stage && ((member) => member.stage === stage),
    phase && ((member) => (member.phase ?? NONE) === phase),
    held && ((member) => member.held),
    late && ((member) => isLate(member, today)),
    unshipped && ((member) => member.stage !== 'shipped'),
    dueBy && ((member) => member.plannedShipDate !== null && member.plannedShipDate <= dueBy),
    shipmentId && ((member) => (member.shipmentId ?? NONE) === shipmentId),
    mark && ((member) => member.mark === mark),
    chosen && ((member) => chosen.has(member.serial)),
    reached && since && reachedSince(reached, since),
  ].filter(Boolean);
}

/** The members of a view that pass `filter`, in mark order; those whose mark starts with `search` come first. */
export function findMembers({ members, index }, { search = '', ...filter }, today) {
  const key = searchKey(search);
  const tests = testsOf(filter, today);
  const passes = (member) => tests.every((test) => test(member));
  if (!key) return tests.length > 0 ? members.filter(passes) : members;

  const texts = index.searchTexts();
  const [leading, others] = [[], []];
  for (let at = 0; at < members.length; at += 1) {
    const foundAt = texts[at].indexOf(key);
    if (foundAt >= 0 && passes(members[at])) (foundAt === 0 ? leading : others).push(members[at]);
  }
  return leading.concat(others);
}
