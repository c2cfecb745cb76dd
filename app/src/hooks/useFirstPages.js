import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAbilities } from './accounts/useSession';
import { inboxPages } from './alerts/useInbox';
import { approvalPages } from './approvals/useApprovals';
import { noticePages } from './notices/useNotices';
import { projectsQuery } from './production/useProjects';
import { useConnection } from './useConnection';
import { pagedQuery } from './usePagedList';

/** Fetches the lists that Home leads to, so that they open at once, and after the signal has gone. */
export function useFirstPages() {
  const client = useQueryClient();
  const { online } = useConnection();
  const { viewProduction, useApprovals: hasApprovals, approve } = useAbilities();

  useEffect(() => {
    if (!online) return undefined;
    let stopped = false;
    const lists = [
      noticePages('all', ''),
      hasApprovals && (approve ? approvalPages('inbox', 'pending') : approvalPages('mine')),
      inboxPages(),
    ];
    // One at a time, which leaves a slow link free for the screen in view.
    async function fetchAll() {
      if (viewProduction) await client.prefetchQuery(projectsQuery(false));
      for (const list of lists) if (list && !stopped) await client.prefetchInfiniteQuery(pagedQuery(list));
    }
    fetchAll();
    return () => {
      stopped = true;
    };
  }, [client, online, viewProduction, hasApprovals, approve]);
}
