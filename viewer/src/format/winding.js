function scramble(from, to) {
  const mixed = Math.imul(from + 1, 0x9e3779b1) ^ Math.imul(to + 1, 0x85ebca6b);
  return Math.imul(mixed ^ (mixed >>> 15), 0xc2b2ae35) >>> 8;
}

/** Whether triangles close a surface and all face one way. Exporters leave some open or mixed. */
export function isEvenlyWound(indices) {
  // Such a surface walks every edge once in each direction, so these cancel.
  let unmatched = 0;
  for (let i = 0; i < indices.length; i += 3) {
    const a = indices[i];
    const b = indices[i + 1];
    const c = indices[i + 2];
    unmatched += scramble(a, b) + scramble(b, c) + scramble(c, a);
    unmatched -= scramble(b, a) + scramble(c, b) + scramble(a, c);
  }
  return unmatched === 0;
}
