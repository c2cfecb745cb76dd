const EXAMPLES = 3;
const MAX_CANDIDATES = 500;

/** The properties that a person can choose from: for each, how many members have it and a few values. */
export function listCandidates({ properties, members }, mustList) {
  const { keys, values, setStarts, pairKeys, pairValues } = properties;
  const candidates = keys.map((key) => ({ key, count: 0, examples: [], numeric: true }));
  const lastCounted = new Int32Array(keys.length).fill(-1);
  members.forEach((member, index) => {
    for (const { sets } of [member.own, ...member.parts]) {
      for (const set of sets) {
        for (let pair = setStarts[set]; pair < setStarts[set + 1]; pair++) {
          if (lastCounted[pairKeys[pair]] === index) continue;
          lastCounted[pairKeys[pair]] = index;
          const candidate = candidates[pairKeys[pair]];
          const value = values[pairValues[pair]];
          candidate.numeric &&= typeof value === 'number';
          if (++candidate.count > 200 || candidate.examples.length === EXAMPLES) continue;
          const example = valueAsText(value);
          if (!candidate.examples.includes(example)) candidate.examples.push(example);
        }
      }
    }
  });
  return candidates
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .filter(({ key }, index) => index < MAX_CANDIDATES || mustList.includes(key))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}

export const valueAsText = (value) => (typeof value === 'number' ? String(Number(value.toFixed(3))) : value);
