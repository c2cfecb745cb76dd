export const isStuck = (entry) => entry.status === 'failed' || entry.status === 'refused';

/** Ids of the entries that must wait, by `dependsOn` or a shared `subject`, for an earlier one that `holds`. */
function heldBack(entries, holds = () => true) {
  const unsent = new Set();
  const busySubjects = new Set();
  const held = new Set();
  for (const entry of entries) {
    if (entry.status === 'sent') continue;
    if (entry.dependsOn.some((id) => unsent.has(id)) || busySubjects.has(entry.subject)) held.add(entry.id);
    if (!holds(entry) && !held.has(entry.id)) continue;
    unsent.add(entry.id);
    if (entry.subject && entry.status !== 'refused') busySubjects.add(entry.subject);
  }
  return held;
}

/** Ids of the waiting entries that cannot go until the author has dealt with a stuck one. */
export const blockedByStuck = (entries) => {
  const held = heldBack(entries, isStuck);
  return new Set(entries.filter((entry) => held.has(entry.id) && !isStuck(entry)).map((entry) => entry.id));
};

/** The entry whose turn it is. Stuck entries, and those held back, step aside for the ones behind them. */
export function nextInLane(entries, lane) {
  const held = heldBack(entries);
  return entries.find((entry) => entry.lane === lane && entry.status === 'waiting' && !held.has(entry.id));
}

/** Every entry that needs one of `ids`, directly or through others, oldest first. */
export function dependantsOf(entries, ids) {
  const needed = new Set(ids);
  return entries.filter((entry) => entry.dependsOn.some((id) => needed.has(id)) && needed.add(entry.id));
}
