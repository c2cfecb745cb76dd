import { daysLateOf } from '@portal/rules/production/figures.js';
import { useTranslation } from 'react-i18next';
import { useCompanyToday } from '../../hooks/production/useProjectStore';
import { Pill } from '../Pill';

/** Whether a project or phase keeps its planned dates. With no dates it shows nothing. */
export function SchedulePill({ totals }) {
  const { t } = useTranslation();
  const daysLate = daysLateOf(totals.nextShipDate, useCompanyToday());
  if (totals.archivedAt) return <Pill label={t('projects.archived')} />;
  if (totals.progress === 100) return <Pill tone="success" label={t('projects.complete')} />;
  if (daysLate === null) return null;
  if (daysLate === 0) return <Pill tone="success" label={t('projects.onTrack')} />;
  return <Pill tone="danger" label={t('projects.daysLate', { count: daysLate })} />;
}
