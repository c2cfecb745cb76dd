import { markOrderKey } from '../marks.js';
import { groupsOf } from '../steps.js';
import { isMade } from './planRevision.js';

const MOST_LINES = 500;
const UNSHOWN = ['interchangeable', 'weightEstimated'];

const weightOf = (items) => Number(items.reduce((sum, { weightKg }) => sum + (weightKg ?? 0), 0).toFixed(3));
export const tallyOf = (items) => ({ count: items.length, weightKg: weightOf(items) });

function differencesOf({ member, edits, steel, opening, moved }) {
  const fields = Object.entries({ ...edits, ...(opening && { stage: opening }) })
    .filter(([field]) => !UNSHOWN.includes(field))
    .map(([field, to]) => ({ field, from: member[field], to }));
  const unmeasured = [steel.includes('shape') && 'shape', moved && 'place'].filter(Boolean);
  return [...fields, ...unmeasured.map((field) => ({ field, from: null, to: null }))];
}

/** One line for the pieces of a mark that fare alike. Those with steel already made come first. */
function linesOf(entries) {
  const lines = groupsOf(entries, ({ item, differences }) => JSON.stringify([item.mark, differences]))
    .map((group) => ({
      group,
      order: `${group.some(({ atStake }) => atStake) ? 0 : 1}${markOrderKey(group[0].item.mark)}`,
    }))
    .sort((a, b) => (a.order < b.order ? -1 : Number(a.order > b.order)));
  return {
    total: lines.length,
    items: lines.slice(0, MOST_LINES).map(({ group }) => ({
      mark: group[0].item.mark,
      profile: group[0].item.profile ?? null,
      ...tallyOf(group.map(({ item }) => item)),
      made: group.filter(({ atStake }) => atStake).length,
      differences: group[0].differences ?? [],
    })),
  };
}

/** A plan as people review it: its `outcome` in figures, and its `lines`. */
export function summarise({ added, matched, missing, retired }) {
  const [returning, present] = [true, false].map((is) =>
    matched.filter(({ member }) => member.retired === is),
  );
  const changed = present.filter(({ isChanged }) => isChanged);
  const newPieces = [...added, ...returning.map(({ piece }) => piece)];
  const held = matched.filter(({ hold }) => hold).map(({ member }) => member);
  const scrapped = retired.filter(isMade);
  return {
    outcome: {
      added: tallyOf(newPieces),
      changed: tallyOf(changed.map(({ member }) => member)),
      removed: tallyOf(retired),
      unchanged: tallyOf(present.filter(({ isChanged }) => !isChanged).map(({ member }) => member)),
      kept: { count: missing.length - retired.length, weightKg: weightOf(missing) - weightOf(retired) },
      held: tallyOf(held),
      removedMade: tallyOf(scrapped),
    },
    lines: {
      added: linesOf(newPieces.map((item) => ({ item }))),
      changed: linesOf(
        changed.map((m) => ({ item: m.member, atStake: m.hold, differences: differencesOf(m) })),
      ),
      removed: linesOf(retired.map((item) => ({ item, atStake: isMade(item) }))),
    },
  };
}

/** The marks whose progress decides what the plan does. If one of them moves, the preview no longer holds. */
export function marksAtStake({ matched, missing }, { replace }) {
  const decisive = matched
    .filter(({ steel, opening }) => steel.length > 0 || opening)
    .map(({ member }) => member);
  return [...new Set([...decisive, ...(replace ? missing : [])].map(({ mark }) => mark))];
}
