import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { deviceDate } from '../../../helpers/schedule/deviceDays';
import { useHasScreen } from '../../../hooks/useScreens';
import { openLink } from '../../../libs/links';
import { Button } from '../../Button';
import { Card } from '../../Card';
import { RowGroup } from '../../RowGroup';
import { CalendarItemRow } from '../../schedule/CalendarItemRow';
import { SectionTitle } from '../../SectionTitle';
import { Text } from '../../Text';

const MOST_SHOWN = 4;

/** On a full day, what is over makes room for what is still to come. */
function itemsToShow(items, now) {
  const over = items.filter(({ allDay, end }) => !allDay && dayjs(end).isBefore(now));
  const dropped = over.slice(0, Math.max(0, items.length - MOST_SHOWN));
  return items.filter((item) => !dropped.includes(item)).slice(0, MOST_SHOWN);
}

/** Today's events and trucks. An `outdated` Home is from another day, so its items are not shown as today's. */
export function TodaySection({ home, now, outdated }) {
  const { t } = useTranslation();
  if (!useHasScreen('Schedule')) return null;
  const items = outdated ? [] : home.todayItems;
  const shown = itemsToShow(items, now);
  const openDay = () => openLink(`/schedule?view=day&date=${deviceDate(now)}`);
  return (
    <>
      <SectionTitle title={t('home.today')} link={{ label: t('home.schedule'), onPress: openDay }} />
      {items.length === 0 && (
        <Card>
          <Text color="muted">{outdated ? t('home.todayUnknown') : t('home.nothingToday')}</Text>
        </Card>
      )}
      <RowGroup>
        {shown.map((item) => (
          <CalendarItemRow key={item.key} item={item} date={home.today} />
        ))}
        {items.length > shown.length && (
          <Button
            variant="link"
            title={t('home.moreToday', { count: items.length - shown.length })}
            onPress={openDay}
          />
        )}
      </RowGroup>
    </>
  );
}
