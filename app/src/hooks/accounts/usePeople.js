import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { peopleApi } from '../../api/accountsApi';
import { useDebounced } from '../useDebounced';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';
import { UNKEPT } from './unkept';

const topics = ['people', 'organisation'];

export function usePeople({ search = '', ...filters }) {
  const query = { ...filters, q: useDebounced(search.trim()) || undefined };
  return usePagedList({
    ...UNKEPT,
    queryKey: ['people', 'list', query],
    fetchPage: (cursor) => peopleApi.list({ limit: 50, ...query, cursor }),
    placeholderData: keepPreviousData,
  });
}

export const usePerson = (id) =>
  useQuery({
    ...UNKEPT,
    queryKey: ['people', 'one', id],
    queryFn: () => peopleApi.read(id),
    enabled: Boolean(id),
  });

export const useGrantableProjects = () =>
  useQuery({
    ...UNKEPT,
    queryKey: ['people', 'projects'],
    queryFn: peopleApi.grantableProjects,
    select: ({ items }) => items,
  });

export const useChangePerson = () => useDirectWrite({ write: peopleApi.change, topics });
export const useUnlockPerson = () => useDirectWrite({ write: peopleApi.unlock, topics });
export const useResetCode = () => useDirectWrite({ write: peopleApi.resetCode, topics, gcTime: 0 });
export const useChangeProjectPeople = () => useDirectWrite({ write: peopleApi.changeProject, topics });
