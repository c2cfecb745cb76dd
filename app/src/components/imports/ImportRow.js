import { Box, FileSpreadsheet } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { formatDateTime, joinParts } from '../../helpers/format';
import { Pill } from '../Pill';
import { Row } from '../Row';

const TONES = { working: 'info', ready: 'warning', applied: 'success', failed: 'danger' };

export const IMPORT_ICONS = { model: Box, list: FileSpreadsheet };

function ImportStatus({ status }) {
  const { t } = useTranslation();
  return <Pill tone={TONES[status]} label={t(`imports.status.${status}`)} />;
}

export function ImportRow({ item, onPress }) {
  const { t } = useTranslation();
  const counts = ['added', 'changed', 'removed']
    .filter((name) => item.status === 'applied' && item.summary[name] > 0)
    .map((name) => t(`imports.counts.${name}`, { count: item.summary[name] }));
  return (
    <Row
      icon={IMPORT_ICONS[item.kind]}
      title={item.fileName}
      subtitle={joinParts(formatDateTime(item.createdAt), item.createdByName, ...counts)}
      longSubtitle
      status={<ImportStatus status={item.status} />}
      onPress={onPress}
    />
  );
}
