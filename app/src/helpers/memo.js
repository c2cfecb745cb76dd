/** Works a value out on first use. */
export function lazily(make) {
  let value;
  return () => (value ??= make());
}

/** Remembers the result for each argument; marks, drawings and profiles repeat a great deal. */
export function remembering(compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };
}
