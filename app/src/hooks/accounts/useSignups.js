import { useQuery } from '@tanstack/react-query';
import { signupsApi } from '../../api/accountsApi';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';
import { UNKEPT } from './unkept';
import { useAbilities } from './useSession';

const topics = ['signups', 'people', 'organisation'];

export const useSignups = (status) =>
  usePagedList({
    ...UNKEPT,
    queryKey: ['signups', 'list', status],
    fetchPage: (cursor) => signupsApi.list({ status, cursor }),
  });

export const useSignup = (id) =>
  useQuery({ ...UNKEPT, queryKey: ['signups', 'one', id], queryFn: () => signupsApi.read(id) });

/** For a badge, so it counts no further than one page. */
export function useWaitingSignups() {
  const { reviewSignups, administer } = useAbilities();
  const enabled = reviewSignups || administer;
  const count = async () => (await signupsApi.list({ status: 'pending' })).items.length;
  const { data } = useQuery({ queryKey: ['signups', 'waiting'], queryFn: count, enabled });
  return enabled ? (data ?? 0) : 0;
}

export const useApproveSignup = () => useDirectWrite({ write: signupsApi.approve, topics });
export const useRejectSignup = () => useDirectWrite({ write: signupsApi.reject, topics });
