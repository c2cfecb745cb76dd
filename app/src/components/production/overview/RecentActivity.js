import { useTranslation } from 'react-i18next';
import { formatDateTime, joinParts } from '../../../helpers/format';
import { useProjectActivity } from '../../../hooks/production/useProjects';
import { Button } from '../../Button';
import { QueryState } from '../../QueryState';
import { Text } from '../../Text';
import { lineReason, lineTitle, lineTone } from '../historyTexts';
import { Timeline } from '../Timeline';

export function RecentActivity({ projectId }) {
  const { t } = useTranslation();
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
