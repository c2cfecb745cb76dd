import i18next from 'i18next';
import { roleName } from './accounts';
import { joinParts } from './format';

/** An action as its area words it under `auditActions`, or else its own name. */
export function auditActionText(action) {
  const words = action.replace(/[._]/g, ' ');
  return i18next.t(`auditActions.${action.replaceAll('.', '_')}`, words[0].toUpperCase() + words.slice(1));
}

const listChange = (change, nameOf = String) =>
  [
    ...change.added.map((item) => `+ ${nameOf(item)}`),
    ...change.removed.map((item) => `− ${nameOf(item)}`),
  ].join(', ');

const isPlain = (value) =>
  typeof value === 'string' || typeof value === 'number' || (Array.isArray(value) && value.every(isPlain));

function detailText([name, value]) {
  if (name === 'cause' || name === 'status') return i18next.t(`accounts.audit.values.${value}`, value);
  if (name === 'deviceName' || name === 'reason') return value;
  const label = i18next.t(`accounts.audit.details.${name}`, name);
  if (Array.isArray(value?.added))
    return `${label}: ${listChange(value, name === 'roles' ? roleName : String)}`;
  return isPlain(value) && !/(Ids?|Key)$/.test(name) && `${label}: ${[value].flat().join(', ')}`;
}

export const auditDetailsText = (details) => joinParts(...Object.entries(details).map(detailText));
