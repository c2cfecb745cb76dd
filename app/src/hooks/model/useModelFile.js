import { useCallback, useEffect, useRef, useState } from 'react';
import { onNetworkChange } from '../../libs/network';
import { discardModel, fetchModel, keptModel, shouldWaitForWifi } from '../../sync/modelFiles';
import { useConnection } from '../useConnection';

const IDLE = { progress: null, needsWifi: false, error: null };

/**
 * A project's model file. `model` is what can be shown now, which may be an earlier revision
 * (`isOutdated`). `progress`, `needsWifi` and `error` describe the fetching of the current one.
 */
export function useModelFile({ id, modelFileKey, modelRevision, modelBytes }) {
  const [state, setState] = useState({ ...IDLE, model: null });
  const { online } = useConnection();
  const latest = useRef(0);
  const repaired = useRef(null);
  const agreed = useRef(false);

  const load = useCallback(
    async ({ update = false, anyway = false } = {}) => {
      const turn = ++latest.current;
      agreed.current ||= anyway;
      const tell = (changes) =>
        turn === latest.current && setState((now) => ({ ...now, ...IDLE, ...changes }));
      const project = { id, modelFileKey, modelRevision, modelBytes };
      try {
        const kept = await keptModel(project);
        if (kept && (kept.key === modelFileKey || !update)) return tell({ model: kept });
        if (!anyway && (await shouldWaitForWifi(project))) return tell({ needsWifi: true });
        tell({ progress: 0 });
        tell({ model: await fetchModel(project, (progress) => tell({ progress })) });
      } catch (error) {
        tell({ error });
      }
    },
    [id, modelFileKey, modelRevision, modelBytes],
  );

  useEffect(() => {
    load();
  }, [load]);

  const { model, needsWifi, error } = state;
  useEffect(() => (needsWifi ? onNetworkChange(() => load({ update: true })) : undefined), [needsWifi, load]);

  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current && error) load({ update: true });
    wasOnline.current = online;
  }, [online, error, load]);

  /** A file that the page cannot read is fetched again, once. */
  async function repair(code) {
    const hopeless = repaired.current === model.key;
    const fault = { code: code === 'unsupported-version' ? 'model-file-too-new' : 'model-file-damaged' };
    repaired.current = model.key;
    setState({ ...IDLE, model: null, error: hopeless ? fault : null });
    await discardModel(id, model);
    if (!hopeless) await load({ update: true, anyway: agreed.current });
  }

  return {
    ...state,
    bytes: modelBytes,
    isOutdated: Boolean(model) && model.key !== modelFileKey,
    fetchCurrent: () => load({ update: true, anyway: needsWifi }),
    repair,
  };
}
