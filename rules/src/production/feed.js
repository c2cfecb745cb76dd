/** A member as "changes since" and the file on a device hold it: one array for each of these fields. */
export const MEMBER_COLUMNS = [
  'id',
  'serial',
  'mark',
  'interchangeable',
  'drawingNo',
  'profile',
  'phase',
  'weightKg',
  'weightEstimated',
  'plannedShipDate',
  'stage',
  'stageAt',
  'stageBefore',
  'fabricatedOn',
  'paintedOn',
  'inspectedOn',
  'shippedOn',
  'held',
  'shipmentId',
  'scannedAt',
];

export const toColumns = (members) =>
  Object.fromEntries(MEMBER_COLUMNS.map((name) => [name, members.map((member) => member[name])]));

export function fromColumns(columns) {
  return columns.id.map((_, row) => {
    const member = {};
    for (const name of MEMBER_COLUMNS) member[name] = columns[name][row];
    return member;
  });
}
