import { useQuery } from '@tanstack/react-query';
import { approvalsApi } from '../../api/approvalsApi';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';

const topics = ['approvals', 'leave'];

export const approvalPages = (box, status) => ({
  queryKey: ['approvals', 'list', box, status],
  fetchPage: (cursor) => approvalsApi.list({ box, status, cursor, limit: 30 }),
});

export const useApprovalList = (box, status) => usePagedList(approvalPages(box, status));

export const useApproval = (id) =>
  useQuery({ queryKey: ['approvals', 'one', id], queryFn: () => approvalsApi.get(id), staleTime: 0 });

export const useStalledSteps = () =>
  usePagedList({
    queryKey: ['approvals', 'stalled'],
    fetchPage: (cursor) => approvalsApi.stalled({ cursor }),
    staleTime: 0,
  });

export function useApprovers() {
  const query = useQuery({ queryKey: ['approvers'], queryFn: approvalsApi.approvers, staleTime: 0 });
  const options = query.data?.items.map(({ id, name, department }) => ({
    value: id,
    label: name,
    hint: department,
  }));
  return { query, options: options ?? [] };
}

export const useSubmitApproval = () => useDirectWrite({ write: approvalsApi.submit, topics });

/** Takes `{id, action, ...}`, where the action is approve, reject, withdraw or reassign. */
export const useApprovalAction = () => useDirectWrite({ write: approvalsApi.act, topics });
