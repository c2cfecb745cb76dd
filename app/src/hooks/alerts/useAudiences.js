import { useQuery } from '@tanstack/react-query';
import { alertsApi } from '../../api/alertsApi';

export const useAudienceChoices = () =>
  useQuery({ queryKey: ['audiences', 'choices'], queryFn: alertsApi.audiences, staleTime: 0 });

/** How many other people an audience reaches, or undefined while that is not known. */
export function useReach({ audience, departmentId, projectId, partnerCompanyId }) {
  const params = { audience, departmentId, projectId, partnerCompanyId };
  return useQuery({
    queryKey: ['audiences', 'reach', params],
    queryFn: () => alertsApi.reach(params),
    enabled: Boolean(audience) && (audience !== 'department' || Boolean(departmentId)),
    meta: { persist: false },
    staleTime: 0,
    gcTime: 60_000,
  }).data?.people;
}
