import { weightOf } from '@portal/rules/production/figures.js';
import { groupsOf } from '@portal/rules/production/steps.js';
import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { shipmentsApi } from '../../api/shipmentsApi';
import { forEachProjectOnDevice } from '../../sync/production/projectStore';
import { membersOn, shipmentIn } from '../../sync/production/shipmentPlans';
import { useConnection } from '../useConnection';
import { usePagedList } from '../usePagedList';
import { useProjectStore } from './useProjectStore';

export const SHELVES = { upcoming: ['planned', 'loaded'], gone: ['departed', 'delivered'] };

/** A shipment of the device in the shape of the server's list, with its `members` too. */
const withCargo = ({ project }, shipment, members = []) => ({
  ...shipment,
  projectName: project.name,
  members,
  memberIds: members.map(({ id }) => id),
  scannedCount: members.filter((member) => member.scannedAt).length,
  totalWeightKg: weightOf(members),
});

const loadIn = (view, shipmentId) => {
  const shipment = shipmentIn(view, shipmentId);
  return shipment && withCargo(view, shipment, membersOn(view, shipmentId));
};

function loadsIn(view) {
  const aboard = groupsOf(
    view.members.filter((member) => member.shipmentId),
    (member) => member.shipmentId,
  );
  const byShipment = new Map(aboard.map((members) => [members[0].shipmentId, members]));
  return view.shipments.map((shipment) => withCargo(view, shipment, byShipment.get(shipment.id)));
}

/** Trucks still to go, soonest first; or those that have gone, latest first. */
export function onShelf(loads, shelf) {
  const numberOf = ({ loadNo }) => loadNo ?? Number.MAX_SAFE_INTEGER;
  const sorted = loads
    .filter(({ status }) => SHELVES[shelf].includes(status))
    .sort((a, b) => a.date.localeCompare(b.date) || numberOf(a) - numberOf(b));
  return shelf === 'gone' ? sorted.reverse() : sorted;
}

/** A project's store, with its shipments as `loads`. */
export function useShipments(projectId) {
  const store = useProjectStore(projectId);
  const loads = useMemo(() => store.data && loadsIn(store.data), [store.data]);
  return { store, loads };
}

/** Every project's shipments. A project on this device speaks for its own, since it knows the unsent changes. */
export function useAllShipments(shelf) {
  const { online } = useConnection();
  const entries = useSelector((state) => state.queue.entries);
  const params = { status: SHELVES[shelf].join(), order: shelf === 'gone' ? 'desc' : 'asc' };
  const query = usePagedList({
    queryKey: ['projects', 'shipments', shelf],
    fetchPage: (cursor) => shipmentsApi.list({ ...params, cursor }),
  });

  const [kept, setKept] = useState([]);
  useEffect(() => {
    let current = true;
    const waiting = new Set(entries.map((entry) => entry.meta?.projectId));
    const found = [];
    const visit = (view) => {
      const { id, archivedAt } = view.project;
      if (!archivedAt && (!online || waiting.has(id))) found.push({ id, loads: loadsIn(view) });
    };
    const reading = online && entries.length === 0 ? Promise.resolve() : forEachProjectOnDevice(visit);
    reading.then(() => current && setKept(found));
    return () => {
      current = false;
    };
  }, [entries, online]);

  const listed = (query.items ?? []).filter((load) => !kept.some(({ id }) => id === load.projectId));
  const loads = onShelf([...listed, ...kept.flatMap((project) => project.loads)], shelf);
  return { query: kept.length > 0 ? { ...query, data: loads } : query, loads };
}

const GONE = { status: 404 };

/** `{store, query}`: the query's data is the load. */
export function useShipment(shipmentId, projectId) {
  const store = useProjectStore(projectId);
  const data = useMemo(() => store.data && loadIn(store.data, shipmentId), [store.data, shipmentId]);
  const error = data ? null : (store.error ?? (store.data ? GONE : null));
  return { store, query: { data, error, refetch: store.refetch, isFetching: store.isFetching } };
}

export function useShipmentHistory({ id, projectId }) {
  return usePagedList({
    queryKey: ['projects', projectId, 'shipment', id],
    fetchPage: (cursor) => shipmentsApi.history(projectId, id, cursor),
  });
}

/** A job's loads mostly go to one site on like trucks, so a new one starts from the last. */
export function lastTripIn({ shipments }) {
  const last = shipments.reduce((a, b) => (b.date >= a.date ? b : a), shipments[0]);
  return { destination: last?.destination ?? '', capacityKg: last?.capacityKg ?? null };
}
