import { rankOf } from '@portal/rules/production/stages.js';
import i18next from 'i18next';
import { joinParts } from '../../helpers/format';
import { loadName } from './memberTexts';

const t = (...args) => i18next.t(...args);

function stageTitle({ stage, fromStage }) {
  return rankOf(stage) < rankOf(fromStage) ? t('history.movedBack', { stage }) : t(`stages.${stage}`);
}

const TITLES = {
  stage: stageTitle,
  load_status: ({ details }) => t(`history.statuses.${details.status}`),
  added: ({ stage }) => (rankOf(stage) > 0 ? t('history.addedAs', { stage }) : t('history.kinds.added')),
  edited: ({ details }) =>
    t('history.edited', {
      fields: [...new Set(details.fields.map((name) => t(`members.fields.${name}`)))].join(', '),
    }),
};

/** What a line of a member's or a project's history says happened. */
export function lineTitle(line) {
  const { kind, stage, loadNo, shipmentId, details } = line;
  const title =
    TITLES[kind]?.(line) ??
    t([`history.kinds.${kind}`, 'history.kinds.other'], { replace: { ...details, stage } });
  return joinParts(
    title,
    shipmentId && loadName(loadNo),
    details?.cause && details.cause !== 'person' && t(`members.causes.${details.cause}`),
  );
}

export function lineTone({ kind, stage, details }) {
  if (details?.status === 'departed' || details?.status === 'delivered') return 'shipped';
  return stage ?? { held: 'danger', retired: 'danger', lifted: 'success' }[kind] ?? 'neutral';
}

/** Undo writes its reason in English, the same for every reader. */
export const lineReason = ({ reason }) => (reason === 'Undo' ? t('common.undo') : reason);
