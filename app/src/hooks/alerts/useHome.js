import { useQuery, useQueryClient } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { alertsApi } from '../../api/alertsApi';
import { coalesce } from '../../helpers/concurrency';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { systemAlerts } from '../../libs/systemAlerts';
import { onTopic, refreshTopic } from '../../sync/topics';

// The first feed badges that show on other screens too. The rest matter only while Home is in view.
const BADGE_TOPICS = ['approvals', 'notices', 'notifications'];
const CARD_TOPICS = ['lessons', 'events', 'todos', 'projects', 'leave'];

const HOME = {
  queryKey: ['home'],
  queryFn: () => alertsApi.home({ today: deviceToday(), timeZone: getCalendars()[0]?.timeZone }),
};

/** A figure of Home, for a badge. */
export const useHomeFigure = (name) => useQuery({ ...HOME, select: (home) => home[name] }).data ?? 0;

function useRefreshOn(topics, active) {
  const client = useQueryClient();
  useEffect(() => {
    const refresh = coalesce(() =>
      active
        ? refreshTopic('home')
        : client.invalidateQueries({ queryKey: HOME.queryKey, refetchType: 'none' }),
    );
    // After a gap in the connection everything is refreshed anyway.
    const stops = topics.map((topic) => onTopic(topic, ({ missed }) => missed || refresh()));
    return () => stops.forEach((stop) => stop());
  }, [client, topics, active]);
}

/** The Home tab's badge. The tab bar outlives every screen, so this also keeps the app icon's badge true. */
export function useAlertBadge() {
  const unread = useQuery({ ...HOME, select: (home) => home.unreadAlerts }).data;
  useRefreshOn(BADGE_TOPICS, true);
  useEffect(() => {
    if (unread !== undefined) systemAlerts.setBadge(unread).catch(() => {});
  }, [unread]);
  return unread ?? 0;
}

/** Everything on Home, from one request, with `now` moving on by the minute. */
export function useHome(inView) {
  const client = useQueryClient();
  const query = useQuery(HOME);
  const [now, setNow] = useState(() => dayjs());
  const outdated = Boolean(query.data) && query.data.today !== deviceToday();
  useRefreshOn(CARD_TOPICS, inView);

  useEffect(() => {
    if (!inView) return undefined;
    setNow((before) => (before.isSame(dayjs(), 'minute') ? before : dayjs()));
    client.refetchQueries(
      { queryKey: HOME.queryKey, stale: outdated ? undefined : true },
      { cancelRefetch: false },
    );
    const timer = setInterval(() => setNow(dayjs()), 60_000);
    return () => clearInterval(timer);
  }, [client, inView, outdated]);

  return { query, now, outdated };
}
