import { REACHED_ON, STAGES, rankOf } from '../production/stages.js';

const earlier = (one, other) => (other != null && other < one ? other : one);
const later = (one, other) => (other != null && other > one ? other : one);

/** The day on which each member is to leave: its truck's, else its own planned date. */
function leavingDayOf(shipments) {
  const dates = new Map(shipments.map(({ id, date }) => [id, date]));
  return (member) => dates.get(member.shipmentId) ?? member.plannedShipDate;
}

/** The day of the first recorded change and of the last planned departure, today included. */
export function replaySpan({ members, shipments, timeline }, today) {
  const leavingDay = leavingDayOf(shipments);
  let first = earlier(today, timeline?.days[0]);
  let last = today;
  for (const member of members) {
    first = earlier(first, member.fabricatedOn);
    if (member.stage !== 'shipped') last = later(last, leavingDay(member));
  }
  return { first, last };
}

/** A stage with no day came with an imported list, and has held for as long as the project knows. */
const stageByOwnDates = (member, day) =>
  STAGES.findLast(
    (stage) => rankOf(stage) <= rankOf(member.stage) && (member[REACHED_ON[stage]] ?? '') <= day,
  );

/**
 * Gives each member's stage at the end of `day`: as it stood, or for a day to come, as planned.
 * Without the server's `timeline`, a member's own dates serve; they forget only what was moved back.
 */
export function stagesOn({ shipments, timeline }, day, today) {
  if (day === today) return (member) => member.stage;
  if (day > today) {
    const leavingDay = leavingDayOf(shipments);
    return (member) => (leavingDay(member) != null && leavingDay(member) <= day ? 'shipped' : member.stage);
  }
  if (!timeline) return (member) => stageByOwnDates(member, day);
  const { serials, days, stages } = timeline;
  const bySerial = [];
  for (let i = 0; i < days.length && days[i] <= day; i++) bySerial[serials[i]] = stages[i];
  return (member) => bySerial[member.serial] ?? 'planned';
}
