import { addMonths } from '@portal/rules/schedule/days.js';
import { useNavigation } from '@react-navigation/native';
import { useQueries, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { scheduleApi } from '../../api/scheduleApi';
import { deviceToday } from '../../helpers/schedule/deviceDays';
import { personalWork } from '../../sync/personal';
import { monthQuery } from '../../sync/schedule/monthQuery';
import { onTopic } from '../../sync/topics';

const MONTHS = { queryKey: ['events', 'month'] };
const HIDDEN = 'schedule/hiddenLayers';
// Layers other than events change under their own topics. A truck being loaded changes with every scan.
const LAYER_TOPICS = ['projects'];
const SETTLE_MS = 1000;

function combine(months) {
  const byKey = new Map(months.flatMap(({ data }) => data?.items ?? []).map((item) => [item.key, item]));
  const loadedCount = months.filter(({ data }) => data).length;
  return {
    items: [...byKey.values()],
    truncated: months.some(({ data }) => data?.truncated),
    data: loadedCount === months.length ? true : undefined,
    error: months.find(({ error }) => error)?.error,
    isFetching: months.some(({ isFetching }) => isFetching),
    refetch: () => Promise.all(months.map((month) => month.refetch())),
  };
}

/** The `items` of `count` months from a date's, as one query. */
export function useCalendar(date, count = 1) {
  const client = useQueryClient();
  const navigation = useNavigation();
  const queries = Array.from({ length: count }, (_, ahead) => monthQuery(addMonths(date, ahead)));

  useEffect(() => {
    let timer;
    const refresh = () =>
      client.refetchQueries({ ...MONTHS, type: 'active', stale: true }, { cancelRefetch: false });
    function outdate() {
      client.invalidateQueries({ ...MONTHS, refetchType: 'none' });
      clearTimeout(timer);
      if (navigation.isFocused()) timer = setTimeout(refresh, SETTLE_MS);
    }
    if (navigation.isFocused()) refresh();
    const stops = [
      // A listener, because `useIsFocused` would draw the whole month again at each coming and going.
      navigation.addListener('focus', refresh),
      ...LAYER_TOPICS.map((topic) => onTopic(topic, ({ missed }) => missed || outdate())),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [client, navigation]);

  return useQueries({ queries, combine });
}

export function useHiddenLayers() {
  const [hidden, setHidden] = useState([]);
  useEffect(() => {
    personalWork.read(HIDDEN).then(
      (stored) => stored && setHidden(stored),
      () => {},
    );
  }, []);

  function show(layer, shown) {
    const next = shown ? hidden.filter((name) => name !== layer) : [...hidden, layer];
    setHidden(next);
    personalWork.write(HIDDEN, next).catch(() => {});
  }
  return { hidden, show };
}

/** The device's date, which moves on at midnight. */
export function useToday() {
  const [today, setToday] = useState(deviceToday);
  useEffect(() => {
    const timer = setInterval(() => setToday(deviceToday()), 15_000);
    return () => clearInterval(timer);
  }, []);
  return today;
}

export const useEventSearch = (q) =>
  useQuery({
    queryKey: ['events', 'search', q],
    queryFn: () => scheduleApi.search(q),
    enabled: q.length > 0,
    meta: { persist: false },
    gcTime: 60_000,
  });

/** Every item that the device holds, for a search or an event's page without a signal. */
export function useHeldItems() {
  const months = useQueryClient().getQueriesData(MONTHS);
  return combine(months.map(([, data]) => ({ data }))).items;
}
