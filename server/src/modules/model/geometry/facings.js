import { isEvenlyWound } from '#viewer/format/winding.js';

/** For each triangle, `[neighbour, 1 if the two are wound alike, else -1]` across edges that only two share. */
function neighboursOf(indices) {
  const sides = new Map();
  indices.forEach((from, at) => {
    const to = indices[at % 3 === 2 ? at - 2 : at + 1];
    const edge = from < to ? `${from} ${to}` : `${to} ${from}`;
    if (!sides.has(edge)) sides.set(edge, []);
    sides.get(edge).push({ triangle: Math.floor(at / 3), rising: from < to });
  });
  const neighbours = Array.from({ length: indices.length / 3 }, () => []);
  for (const [one, other, third] of sides.values()) {
    if (!other || third) continue;
    const alike = one.rising === other.rising ? -1 : 1;
    neighbours[one.triangle].push([other.triangle, alike]);
    neighbours[other.triangle].push([one.triangle, alike]);
  }
  return neighbours;
}

/** For each triangle 1, or -1 if it faces against most of the surface that it is joined to. */
export function facingsOf(indices, areaOf) {
  const facings = new Int8Array(indices.length / 3);
  if (isEvenlyWound(indices)) return facings.fill(1);
  const neighbours = neighboursOf(indices);
  for (let start = 0; start < facings.length; start++) {
    if (facings[start]) continue;
    facings[start] = 1;
    const joined = [start];
    let balance = 0;
    for (const triangle of joined) {
      balance += facings[triangle] * areaOf(triangle);
      for (const [next, alike] of neighbours[triangle]) {
        if (facings[next]) continue;
        facings[next] = facings[triangle] * alike;
        joined.push(next);
      }
    }
    if (balance < 0) for (const triangle of joined) facings[triangle] *= -1;
  }
  return facings;
}
