import { warningsOf } from '@portal/rules/production/loading.js';
import i18next from 'i18next';
import { formatNumber, formatWeight, joinParts } from '../../helpers/format';

const t = (...args) => i18next.t(...args);

export const STATUS_TONES = { planned: 'neutral', loaded: 'info', departed: 'warning', delivered: 'success' };

export const tripOf = ({ truckNo, destination }) =>
  t(truckNo ? 'shipments.truckTo' : 'shipments.to', { truckNo, destination });

const excessKg = (weightKg, capacityKg) => (capacityKg ? Math.max(0, weightKg - capacityKg) : 0);

export const excessText = (weightKg, capacityKg) =>
  excessKg(weightKg, capacityKg) > 0 &&
  t('shipments.overBy', { weight: formatWeight(weightKg - capacityKg) });

/** "21.4 of 25 t", or the weight alone when the truck's capacity is not known. */
export function weightOfCapacity(weightKg, capacityKg) {
  if (!capacityKg) return formatWeight(weightKg);
  const [weight, capacity] = [weightKg, capacityKg].map((kg) => formatNumber(kg / 1000, kg < 10_000 ? 2 : 1));
  return t('shipments.weightOf', { weight, capacity });
}

export const warningText = (member) =>
  joinParts(...warningsOf(member).map((code) => t(`shipments.warnings.${code}`)));

/** One line for each thing that the yard should know about these members on this truck. */
export function cargoWarnings(members, weightKg, capacityKg) {
  const counted = ['held', 'not_inspected'].map((code) => {
    const count = members.filter((member) => warningsOf(member).includes(code)).length;
    return count > 0 && t(`shipments.counts.${code}`, { count });
  });
  return [...counted, excessText(weightKg, capacityKg)].filter(Boolean);
}
