/** Stands for a field of an earlier entry's answer, anywhere in a later request's body or path parts. */
export const answerOf = (entry, field) => ({ $answerOf: entry.id ?? entry, field });

/** A copy of `value` with each reference replaced by `replace(reference)`. */
export function mapReferences(value, replace) {
  if (value === null || typeof value !== 'object') return value;
  if (value.$answerOf) return replace(value);
  if (Array.isArray(value)) return value.map((item) => mapReferences(item, replace));
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, mapReferences(item, replace)]));
}

export function referredIds(request) {
  const ids = new Set();
  mapReferences(request, (reference) => ids.add(reference.$answerOf));
  return [...ids];
}
