import { useEffect, useRef } from 'react';
import { alertArrived, onTopic } from '../sync/topics';

/** Calls `handler(details)` when a topic changes, or `handler(alert)` for the topic 'alert'. */
export function useLiveEvent(topic, handler) {
  const latest = useRef(handler);
  useEffect(() => {
    latest.current = handler;
  });
  useEffect(() => {
    const listener = (details) => latest.current(details);
    return topic === 'alert' ? alertArrived.on(listener) : onTopic(topic, listener);
  }, [topic]);
}
