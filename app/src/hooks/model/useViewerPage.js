import { useCallback, useEffect, useRef, useState } from 'react';
import { placeViewerPage } from '../../libs/viewerPage';

const FILE_FAULTS = ['unreadable', 'not-a-model', 'unsupported-version', 'damaged'];
/** A page that dies this often without showing the model will not get better by itself. */
const MOST_RESTARTS = 3;

/**
 * Keeps the 3D page showing `scene`: `{uri, theme, paint, selected, cut, insets, flight}`. The app holds all
 * of that and the last camera, so a page that the system has ended comes back as it was.
 */
export function useViewerPage(scene, { onTap, onShown, onBadFile }) {
  const { uri, theme, paint, selected, cut, insets, flight } = scene;
  const frame = useRef(null);
  const [page, setPage] = useState(null);
  const [life, setLife] = useState(0);
  const [readiness, setReadiness] = useState(0);
  const [status, setStatus] = useState('starting');
  const memory = useRef({ pose: null, flown: null, restarts: 0 }).current;

  useEffect(() => {
    if (!page) placeViewerPage().then(setPage, () => setStatus('failed'));
  }, [page, life]);

  // Its identity changes each time a page becomes ready, which sends everything again.
  const send = useCallback((command) => void (readiness > 0 && frame.current?.send(command)), [readiness]);
  useEffect(() => send({ type: 'theme', ...theme }), [send, theme]);
  useEffect(() => send({ type: 'insets', insets }), [send, insets]);
  useEffect(() => send({ type: 'paint', ...paint }), [send, paint]);
  useEffect(() => send({ type: 'select', serials: selected }), [send, selected]);
  useEffect(() => send({ type: 'section', cut }), [send, cut]);
  useEffect(() => send({ type: 'open', url: uri, pose: memory.pose }), [send, uri, memory]);
  useEffect(() => {
    if (status !== 'shown' || !flight || flight === memory.flown) return;
    memory.flown = flight;
    send({ type: 'frame', ...flight });
  }, [send, status, flight, memory]);

  function restart() {
    setStatus('starting');
    setReadiness(0);
    setLife((count) => count + 1);
  }
  const onGone = () => (++memory.restarts > MOST_RESTARTS ? setStatus('failed') : restart());

  const reports = {
    ready: () => setReadiness((count) => count + 1),
    camera: ({ pose }) => (memory.pose = pose),
    tap: onTap,
    shown(report) {
      memory.restarts = 0;
      setStatus('shown');
      onShown(report);
    },
    error({ code }) {
      if (FILE_FAULTS.includes(code)) onBadFile(code);
      else if (code === 'context-lost') onGone();
      else setStatus(code === 'no-webgl' ? code : 'failed');
    },
  };

  return {
    /** 'starting', 'shown', 'no-webgl' or 'failed' */
    status,
    restart,
    life,
    frameProps: page && { ref: frame, page, onGone, onReport: (report) => reports[report.type]?.(report) },
  };
}
