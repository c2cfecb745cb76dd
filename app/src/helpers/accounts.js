import { presetOf } from '@portal/rules/accounts/roles.js';
import i18next from 'i18next';
import { formatTime, joinParts } from './format';

const keyOf = (role) => `accounts.roles.${role.replace('.', '_')}`;

export const roleName = (role) => i18next.t(`${keyOf(role)}.name`);
export const roleHint = (role) => i18next.t(`${keyOf(role)}.hint`);

export const affiliationOf = ({ partnerCompanyName, departmentName }) =>
  joinParts(partnerCompanyName, departmentName);

/** A person's roles in a word or two. */
export function accessSummary(person) {
  if (person.roles.includes('company.admin')) return roleName('company.admin');
  const preset = presetOf(person);
  return preset
    ? i18next.t(`accounts.presets.${preset}`)
    : i18next.t('accounts.roleCount', { count: person.roles.length });
}

/** Rounded up, so that the time shown is never a minute too early. */
export const lockEndTime = (instant) => formatTime(Math.ceil(Date.parse(instant) / 60_000) * 60_000);

export const namedOptions = (units = []) => units.map(({ id, name }) => ({ value: id, label: name }));
