import { useTranslation } from 'react-i18next';
import { formatDateTime, joinParts } from '../../helpers/format';
import { useShipmentHistory } from '../../hooks/production/useShipments';
import { Button } from '../Button';
import { lineReason, lineTitle, lineTone } from '../production/historyTexts';
import { Timeline } from '../production/Timeline';
import { QueryState } from '../QueryState';
import { Sheet } from '../Sheet';

export function LoadHistory({ load, onClose }) {
  const { t } = useTranslation();
  const query = useShipmentHistory(load);
  const eventOf = (line) => ({
    key: line.id,
    tone: lineTone(line),
    title: lineTitle({ ...line, shipmentId: null, loadNo: null }),
    detail: joinParts(line.count > 0 && t('members.count', { count: line.count }), line.marks.join(', ')),
    reason: lineReason(line),
    byline: joinParts(line.byName, formatDateTime(line.at)),
  });
  return (
    <Sheet title={t('history.title')} onClose={onClose}>
      <QueryState compact query={query}>
        {() => <Timeline events={query.items.map(eventOf)} />}
      </QueryState>
      {query.hasNextPage && <Button variant="link" title={t('shipments.earlier')} onPress={query.loadMore} />}
    </Sheet>
  );
}
