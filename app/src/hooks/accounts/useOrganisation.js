import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { organisationApi } from '../../api/accountsApi';
import { useDebounced } from '../useDebounced';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';
import { UNKEPT } from './unkept';

const topics = ['organisation', 'people'];

/** `resource` is `departments` or `partner-companies`. */
export const useUnits = (resource) =>
  useQuery({
    queryKey: ['organisation', resource],
    queryFn: () => organisationApi.list(resource),
    select: ({ items }) => items,
  });

export const useSaveUnit = (resource) =>
  useDirectWrite({ write: (unit, options) => organisationApi.save(resource, unit, options), topics });

export const useRemoveUnit = (resource) =>
  useDirectWrite({ write: (id, options) => organisationApi.remove(resource, id, options), topics });

export const useCompany = () =>
  useQuery({ ...UNKEPT, queryKey: ['organisation', 'company'], queryFn: organisationApi.company });

export const useChangeCompany = () =>
  useDirectWrite({ write: organisationApi.changeCompany, topics: ['organisation', 'me'] });

export function useAuditLog({ search, group }) {
  const query = { group, q: useDebounced(search.trim()) || undefined };
  return usePagedList({
    ...UNKEPT,
    queryKey: ['audit', query],
    fetchPage: (cursor) => organisationApi.auditLog({ ...query, cursor }),
    placeholderData: keepPreviousData,
  });
}
