// A fingerprint is a count of corners and a few lengths, none of which depends on where a piece
// stands or how it was cut into triangles. It is not a hash: two exports of one piece differ in
// their last digits, and a false "changed" would put a finished piece on hold.
const UNITS_PER_METRE = 100_000;
const TOLERANCE_UNITS = 10;

export const formatFingerprint = (corners, lengthsInMetres) =>
  [corners, ...lengthsInMetres.map((length) => Math.round(length * UNITS_PER_METRE))].join(':');

/** Whether two fingerprints describe the same piece, to a tenth of a millimetre. */
export function isSameShape(first, second) {
  const [corners, ...lengths] = first.split(':').map(Number);
  const [otherCorners, ...others] = second.split(':').map(Number);
  return corners === otherCorners && lengths.every((n, i) => Math.abs(n - others[i]) <= TOLERANCE_UNITS);
}
