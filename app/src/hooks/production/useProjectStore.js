import { dateIn } from '@portal/rules/common/dates.js';
import { useMemo, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { projectStore } from '../../sync/production/projectStore';

const NOTHING = { data: undefined, error: null, isFetching: false };
const NO_PROJECT = { subscribe: () => () => {}, getState: () => NOTHING, catchUp: async () => {} };

/**
 * A project from the device, kept current, with unsent changes applied. It has a query's `data`, `error`,
 * `isFetching` and `refetch`, and once there is data also its fields: `project`, `members`, `shipments`,
 * `totals`, `version`, and the functions `byId`, `bySerial` and `byMark`.
 */
export function useProjectStore(projectId) {
  const signedIn = useSelector((state) => state.session.status === 'signedIn');
  const store = projectId && signedIn ? projectStore(projectId) : NO_PROJECT;
  const state = useSyncExternalStore(store.subscribe, store.getState);
  return useMemo(() => ({ ...state.data, ...state, refetch: store.catchUp }), [state, store]);
}

/** Today's date at the company, by which members are late. */
export function useCompanyToday() {
  const timeZone = useSelector((state) => state.session.user?.company.timeZone);
  return dateIn(Date.now(), timeZone);
}
