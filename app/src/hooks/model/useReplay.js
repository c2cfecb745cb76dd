import { replaySpan, stagesOn } from '@portal/rules/model/replay.js';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useMemo, useState } from 'react';
import { modelApi } from '../../api/modelApi';

const PLAY_STEP_MS = 160;
const PLAY_STEPS = 60;

/** The date slider, in days from today. `stageOf` is null while it is closed. */
export function useReplay({ project, members, shipments }, today, open) {
  const [offset, setOffset] = useState(0);
  const [playing, setPlaying] = useState(false);
  const { data: timeline } = useQuery({
    queryKey: ['stage-timeline', project.id],
    queryFn: () => modelApi.stageTimeline(project.id),
    enabled: open,
    staleTime: 0,
    meta: { persist: false },
  });

  const [first, last] = useMemo(() => {
    if (!open) return [0, 0];
    const span = replaySpan({ members, shipments, timeline }, today);
    // It starts a day early, when nothing had been done.
    return [dayjs(span.first).diff(today, 'day') - 1, dayjs(span.last).diff(today, 'day')];
  }, [open, members, shipments, timeline, today]);

  if (!open && (offset !== 0 || playing)) {
    setOffset(0);
    setPlaying(false);
  }

  useEffect(() => {
    if (!playing) return undefined;
    const timer = setTimeout(() => {
      const next = Math.min(last, offset + Math.ceil((last - first) / PLAY_STEPS));
      setOffset(next);
      setPlaying(next < last);
    }, PLAY_STEP_MS);
    return () => clearTimeout(timer);
  }, [playing, offset, first, last]);

  const day = dayjs(today).add(offset, 'day').format('YYYY-MM-DD');
  return {
    day,
    offset,
    first,
    last,
    playing,
    stageOf: useMemo(
      () => (open ? stagesOn({ shipments, timeline }, day, today) : null),
      [open, shipments, timeline, day, today],
    ),
    goTo(days) {
      setPlaying(false);
      setOffset(days);
    },
    togglePlay() {
      if (!playing && offset >= Math.min(0, last)) setOffset(first);
      setPlaying(!playing);
    },
  };
}
