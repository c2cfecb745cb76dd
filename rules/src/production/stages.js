export const STAGES = ['planned', 'fabricated', 'painted', 'inspected', 'shipped'];

export const rankOf = (stage) => STAGES.indexOf(stage);

/** The field with the day on which a member reached or skipped a stage. Null for an imported opening stage. */
export const REACHED_ON = {
  fabricated: 'fabricatedOn',
  painted: 'paintedOn',
  inspected: 'inspectedOn',
  shipped: 'shippedOn',
};

export const HOLD_CAUSES = ['person', 'inspection', 'revision'];

export const OFF_SHIPMENT = { shipmentId: null, scannedAt: null };

/** Whole percent, rounded down. Multiplying first keeps 29 of 100 from becoming 28. */
export const progressOf = (shipped, total) => (total > 0 ? Math.floor((shipped * 100) / total) : 0);

export const isLate = (member, today) =>
  member.stage !== 'shipped' && member.plannedShipDate != null && member.plannedShipDate < today;

/** The fields that change when a member goes from one stage to another. */
export function stageFields(from, to, { at, day }) {
  const fields = { stage: to, stageAt: at, stageBefore: to === 'shipped' ? from : null };
  for (const [stage, field] of Object.entries(REACHED_ON)) {
    if (rankOf(stage) > rankOf(to)) fields[field] = null;
    else if (rankOf(stage) > rankOf(from)) fields[field] = day;
  }
  return fields;
}
