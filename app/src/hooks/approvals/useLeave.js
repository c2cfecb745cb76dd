import { useQuery } from '@tanstack/react-query';
import { approvalsApi } from '../../api/approvalsApi';
import { useDirectWrite } from '../useDirectWrite';

export const useLeaveBalance = (userId, year) =>
  useQuery({
    queryKey: ['leave', userId, year],
    queryFn: () => approvalsApi.balance({ userId, year }),
    staleTime: 0,
  });

export const useLeaveQuote = (dates, enabled) =>
  useQuery({
    queryKey: ['leave', 'quote', dates],
    queryFn: () => approvalsApi.quote(dates),
    enabled,
    meta: { persist: false },
    gcTime: 0,
  });

export const useGrantLeave = () => useDirectWrite({ write: approvalsApi.grant, topics: ['leave'] });
