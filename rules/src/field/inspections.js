export const holdReason = ({ item, remarks }) => (remarks ? `${item}: ${remarks}` : item);

/** The fail or hold that still stands after one item's inspections, which are given oldest first. */
function standingFault(inspections) {
  let standing = [];
  for (const inspection of inspections) {
    if (inspection.result !== 'pass') standing.push(inspection);
    // A partner's pass answers only what partners found.
    else standing = standing.filter((fault) => fault.byEmployee && !inspection.byEmployee);
  }
  return standing.at(-1);
}

/** What `added` does to its item's hold: 'set', 'lift' or null. `inspections` includes it, oldest first. */
export function holdChange(inspections, added) {
  const fault = standingFault(inspections);
  if (fault) return fault === added ? 'set' : null;
  return standingFault(inspections.filter((each) => each !== added)) ? 'lift' : null;
}
