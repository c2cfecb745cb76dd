import { searchKey } from '@portal/rules/production/marks.js';
import { groupsOf } from '@portal/rules/production/steps.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { membersApi } from '../../api/membersApi';
import { isOnline } from '../../redux/store';
import { findMembers } from '../../sync/production/findMembers';
import { findMemberOnDevice, forEachProjectOnDevice } from '../../sync/production/projectStore';
import { useDebounced } from '../useDebounced';
import { useDirectWrite } from '../useDirectWrite';
import { useProjectStore } from './useProjectStore';

const MOST_PIECES = 500;
const PASSING = { meta: { persist: false }, gcTime: 60_000 };

/**
 * A member as the device has it, with `record`, the server's query for its history and holds. `projectId`
 * saves looking for it. A retired member is known only from its record.
 */
export function useMember(memberId, projectId) {
  const record = useQuery({
    queryKey: ['projects', 'member', memberId],
    queryFn: () => membersApi.read(memberId),
    staleTime: 0,
  });
  const home = useQuery({
    ...PASSING,
    queryKey: ['memberHome', memberId],
    queryFn: async () => (await findMemberOnDevice(memberId))?.view.project.id ?? null,
    enabled: !projectId,
  });
  const store = useProjectStore(record.data?.projectId ?? projectId ?? home.data);
  const member = store.byId?.(memberId) ?? record.data;
  const refetch = () => Promise.all([record.refetch(), store.refetch()]);
  // With no signal the record fails at once, while the device is still being read.
  const lookedOnDevice = store.data || store.error || home.data === null || home.error;
  const error = lookedOnDevice ? record.error : null;
  return { data: member, error, isFetching: record.isFetching, refetch, record, store };
}

async function searchDevice(search) {
  const items = [];
  await forEachProjectOnDevice((view) => {
    const { id: projectId, code: projectCode, name: projectName, archivedAt } = view.project;
    const found = archivedAt ? [] : findMembers(view, { search }).slice(0, MOST_PIECES);
    items.push(...found.map((member) => ({ ...member, projectId, projectCode, projectName })));
  });
  return { items, deviceOnly: true };
}

async function searchServer(q) {
  const all = await membersApi.search({ q, limit: MOST_PIECES });
  if (!all.nextCursor) return all;
  // Hundreds of drawings and profiles may match before the very mark that was typed.
  const leading = await membersApi.search({ q, leading: true, limit: MOST_PIECES });
  return {
    items: [...new Map([...leading.items, ...all.items].map((member) => [member.id, member])).values()],
  };
}

async function searchEverywhere(search) {
  const orDevice = (error) => (error.code === 'network' ? searchDevice(search) : Promise.reject(error));
  const { items, deviceOnly } = await (isOnline()
    ? searchServer(search).catch(orDevice)
    : searchDevice(search));
  const key = searchKey(search);
  const rankOf = ([{ mark }]) => Number(searchKey(mark) !== key) + Number(!searchKey(mark).startsWith(key));
  const marks = groupsOf(items, (member) => `${member.projectId} ${member.mark}`);
  return { marks: marks.sort((a, b) => rankOf(a) - rankOf(b)), deviceOnly };
}

/** `{marks, deviceOnly}`: the pieces of each matching mark in every project, or with no signal those kept here. */
export function useMarkSearch(typed) {
  const search = useDebounced(typed.trim(), 150);
  return useQuery({
    ...PASSING,
    queryKey: ['projects', 'search', search],
    queryFn: () => searchEverywhere(search),
    enabled: searchKey(search) !== '',
    placeholderData: search ? keepPreviousData : undefined,
  });
}

const useProjectWrite = (projectId, write) =>
  useDirectWrite({ write, topics: [{ topic: 'projects', projectId }] });

/** Adds pieces of a mark, or with `memberId` changes that member. */
export const useSaveMember = (projectId, memberId) =>
  useProjectWrite(projectId, (fields, options) =>
    memberId ? membersApi.change(memberId, fields, options) : membersApi.add(projectId, fields, options),
  );

/** `action` is 'plan', 'retire' or 'restore'; each takes `memberIds`. */
export const useMembersWrite = (projectId, action) =>
  useProjectWrite(projectId, (body, options) => membersApi[action](projectId, body, options));
