import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDateTime, joinParts } from '../../../helpers/format';
import { useProjectActivity } from '../../../hooks/production/useProjects';
import { shipmentIn } from '../../../sync/production/shipmentPlans';
import { Button } from '../../Button';
import { QueryState } from '../../QueryState';
import { Text } from '../../Text';
import { lineReason, lineTitle, lineTone } from '../historyTexts';
import { Timeline } from '../Timeline';

/** The screen and params that a line leads to, if its load or members are still there. */
function placeOf(view, { shipmentId, serials = [] }) {
  if (shipmentIn(view, shipmentId) && serials.length === 0) return ['Shipment', { shipmentId }];
  const members = serials.map(view.bySerial).filter(Boolean);
  if (members.length > 1) return ['Members', { serials }];
  return members.length === 1 && ['Member', { memberId: members[0].id }];
}

export function RecentActivity({ view }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const projectId = view.project.id;
  const opener = (place) => place && (() => navigate(place[0], { projectId, ...place[1] }));
  const query = useProjectActivity(projectId);
  const marksOf = ({ marks, count }) =>
    marks.join(', ') + (count > marks.length && marks.length === 3 ? '…' : '');
  const events = query.items.map((line) => ({
    key: line.id,
    tone: lineTone(line),
    title: lineTitle(line),
    detail: joinParts(line.count > 1 && t('members.count', { count: line.count }), marksOf(line)),
    reason: lineReason(line),
    byline: joinParts(line.byName, formatDateTime(line.at)),
    onPress: opener(placeOf(view, line)),
  }));

  return (
    <QueryState compact query={query}>
      {events.length > 0 ? (
        <Timeline events={events} />
      ) : (
        <Text color="muted">{t('overview.noActivity')}</Text>
      )}
      {query.hasNextPage && (
        <Button
          variant="link"
          title={t('overview.showMore')}
          loading={query.isFetchingNextPage}
          onPress={query.loadMore}
        />
      )}
    </QueryState>
  );
}
