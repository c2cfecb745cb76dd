import { addDays, daysBetween, weekdayOf } from '../schedule/days.js';
import { isLate, progressOf, REACHED_ON, STAGES } from './stages.js';
import { compareMarks } from './marks.js';
import { groupsOf } from './steps.js';

const RATE_DAYS = 28;
const FEWEST_RATE_DAYS = 7;
const FEWEST_DEPARTURE_DAYS = 3;
const LONGEST_FORECAST_DAYS = 5 * 365;
const MOST_CHART_POINTS = 60;

/** Sums of doubles drift, and weights are stored to five decimals. */
const rounded = (kg) => Math.round(kg * 1e5) / 1e5;

/** In grams, because the share is worked out in whole numbers. */
export const progressByWeight = ({ stageWeightsKg, totalWeightKg }) =>
  progressOf(Math.round(stageWeightsKg.shipped * 1000), Math.round(totalWeightKg * 1000));

export const weightOf = (members) => rounded(members.reduce((sum, member) => sum + member.weightKg, 0));

const amountOf = (members) => ({ count: members.length, weightKg: weightOf(members) });

/** The Monday on or before a date. */
export const weekStartOf = (date) => addDays(date, -((weekdayOf(date) + 6) % 7));

/** How far the oldest planned date of an unshipped member is overdue. Null when there is no such date. */
export const daysLateOf = (nextShipDate, today) =>
  nextShipDate ? Math.max(0, daysBetween(nextShipDate, today)) : null;

/** The test behind a week's output, so that the figure can open exactly its members. */
export const reachedSince = (stage, date) => (member) => (member[REACHED_ON[stage]] ?? '') >= date;

/** The counters of a project, under the same names. */
export function totalsOf(members) {
  const zeros = () => Object.fromEntries(STAGES.map((stage) => [stage, 0]));
  const [stageCounts, stageWeightsKg] = [zeros(), zeros()];
  let [heldCount, nextShipDate] = [0, null];
  for (const { stage, weightKg, held, plannedShipDate } of members) {
    stageCounts[stage] += 1;
    stageWeightsKg[stage] += weightKg;
    if (held) heldCount += 1;
    if (stage !== 'shipped' && plannedShipDate && (!nextShipDate || plannedShipDate < nextShipDate)) {
      nextShipDate = plannedShipDate;
    }
  }
  for (const stage of STAGES) stageWeightsKg[stage] = rounded(stageWeightsKg[stage]);
  return {
    memberTotal: members.length,
    memberShipped: stageCounts.shipped,
    progress: progressOf(stageCounts.shipped, members.length),
    stageCounts,
    stageWeightsKg,
    totalWeightKg: weightOf(members),
    heldCount,
    nextShipDate,
  };
}

/** Totals for each phase in natural order; members with no phase come last, as `phase: null`. */
export function phasesOf(members) {
  return groupsOf(members, (member) => member.phase)
    .map((group) => ({ phase: group[0].phase, ...totalsOf(group) }))
    .sort((a, b) => (a.phase === null) - (b.phase === null) || compareMarks(a.phase, b.phase));
}

/** Members due and members shipped by each date. `actual` ends today; `planned` is null with no dates at all. */
export function curveOf(members, today) {
  const due = members.map((member) => member.plannedShipDate).filter(Boolean);
  // Opening stock has no date, and counts from the start.
  const shipped = members
    .filter((member) => member.stage === 'shipped')
    .map((member) => member.shippedOn ?? '');
  const known = [...new Set([...due, ...shipped])].filter(Boolean);
  if (known.length === 0) return [];

  const ends = [...known, today].sort();
  const [before, after] = [daysBetween(ends[0], today) + 1, daysBetween(today, ends[ends.length - 1])];
  const stride = 7 * Math.ceil((before + after) / (7 * MOST_CHART_POINTS));
  const [planned, actual] = [runningCount(due), runningCount(shipped)];
  const points = [];
  for (let step = -Math.ceil(before / stride); step <= Math.ceil(after / stride); step += 1) {
    const date = addDays(today, step * stride);
    points.push({
      date,
      planned: due.length > 0 ? planned(date) : null,
      actual: step > 0 ? null : actual(date),
    });
  }
  return points;
}

function runningCount(dates) {
  const sorted = [...dates].sort();
  let count = 0;
  return (until) => {
    while (count < sorted.length && sorted[count] <= until) count += 1;
    return count;
  };
}

/** When the last member ships at the rate of the last four weeks. Null when done, or with too little to go on. */
export function forecastOf(members, today) {
  const left = members.filter((member) => member.stage !== 'shipped').length;
  const dates = members.map((member) => member.shippedOn).filter(Boolean);
  const since = addDays(today, 1 - RATE_DAYS);
  const recent = dates.filter((date) => date >= since);
  const departureDays = [...new Set(recent)].sort();
  if (left === 0 || departureDays.length < FEWEST_DEPARTURE_DAYS) return null;

  const days = recent.length < dates.length ? RATE_DAYS : daysBetween(departureDays[0], today) + 1;
  const daysLeft = Math.ceil((left * days) / recent.length);
  if (days < FEWEST_RATE_DAYS || daysLeft > LONGEST_FORECAST_DAYS) return null;
  return { date: addDays(today, daysLeft), perWeek: Math.round((recent.length * 70) / days) / 10 };
}

export function figuresOf(members, today) {
  const weekStart = weekStartOf(today);
  const output = Object.keys(REACHED_ON).map((stage) => [
    stage,
    amountOf(members.filter(reachedSince(stage, weekStart))),
  ]);
  return {
    totals: totalsOf(members),
    phases: phasesOf(members),
    curve: curveOf(members, today),
    weekStart,
    week: Object.fromEntries(output),
    late: amountOf(members.filter((member) => isLate(member, today))),
    held: amountOf(members.filter((member) => member.held)),
    forecast: forecastOf(members, today),
  };
}
