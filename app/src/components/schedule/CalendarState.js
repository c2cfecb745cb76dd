import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { QueryState } from '../QueryState';

/** What keeps a calendar from being whole: it is loading, it failed, or it is too full. */
export function CalendarState({ calendar }) {
  const { t } = useTranslation();
  return (
    <QueryState compact query={calendar}>
      {calendar.truncated && <Banner tone="warning" message={t('schedule.tooMany')} />}
    </QueryState>
  );
}
