import i18next from 'i18next';
import { joinParts } from '../format';

/** "All partners", "Quality", "Employees · Harbour Logistics Centre". */
export function audienceText({ audience, audienceName, partnerCompanyId }) {
  const named = audience === 'department' || partnerCompanyId;
  return named && audienceName
    ? audienceName
    : joinParts(i18next.t(`alerts.audience.${audience}`), audienceName);
}

export const tallyText = ({ needsConfirmation }, { people, read, confirmed }) =>
  needsConfirmation
    ? i18next.t('notices.confirmedBy', { done: confirmed, people })
    : i18next.t('notices.readBy', { done: read, people });
