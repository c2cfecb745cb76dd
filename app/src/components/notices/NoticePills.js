import { Check, Clock } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDate, formatDateTime } from '../../helpers/format';
import { Inline } from '../Inline';
import { Pill } from '../Pill';

export function NoticePills({ notice, detailed }) {
  const { t } = useTranslation();
  const { status, pinned, pinnedUntil, needsConfirmation, confirmedAt } = notice;
  const pin =
    detailed && pinnedUntil
      ? t('notices.pinnedUntil', { date: formatDate(pinnedUntil) })
      : t('notices.pinned');
  const pills = [
    status === 'draft' && { label: t('notices.draft') },
    status === 'withdrawn' && { label: t('notices.withdrawn') },
    status === 'scheduled' && {
      tone: 'info',
      icon: Clock,
      label: t('notices.scheduledFor', { when: formatDateTime(notice.publishAt) }),
    },
    pinned && { tone: 'accent', label: pin },
    needsConfirmation &&
      !confirmedAt &&
      status !== 'withdrawn' && { tone: 'danger', label: t('notices.pleaseConfirm') },
    needsConfirmation && confirmedAt && { tone: 'success', icon: Check, label: t('notices.confirmed') },
  ].filter(Boolean);
  if (pills.length === 0) return null;
  return (
    <Inline wrap>
      {pills.map((pill) => (
        <Pill key={pill.label} {...pill} />
      ))}
    </Inline>
  );
}
