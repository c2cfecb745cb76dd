import { searchTermsOf, searchTextOf } from '@portal/rules/notices/search.js';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { isUnavailable } from '../../api/ApiError';
import { noticesApi } from '../../api/noticesApi';
import { useSession } from '../accounts/useSession';
import { usePagedList } from '../usePagedList';
import { useWithReceipts } from './useReceipts';

const PAGE = 20;
const LIST = ['notices', 'list'];

const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

export const awaitsConfirmation = (notice, user) =>
  notice.needsConfirmation && !notice.confirmedAt && notice.authorId !== user?.id;

const FILTERS = {
  all: () => true,
  unread: (notice) => !notice.read,
  unconfirmed: awaitsConfirmation,
  mine: (notice, user) => notice.authorId === user?.id,
};

function matches({ title, body }, terms) {
  const text = searchTextOf(title, body);
  return terms.every((term) => text.includes(term));
}

export const noticePages = (filter, q) => ({
  queryKey: [...LIST, filter, q],
  fetchPage: (cursor) => noticesApi.list({ filter, q, cursor, limit: PAGE }),
  ...(q && { meta: { persist: false }, gcTime: 60_000 }),
});

/** A filtered or searched list. With no signal it is drawn from the notices on the device, and is `partial`. */
export function useNoticeList(filter, q) {
  const client = useQueryClient();
  const { user } = useSession();
  const list = usePagedList(noticePages(filter, q));
  const held = !list.data && list.error?.code === 'network' && client.getQueryData([...LIST, 'all', '']);
  const loaded = useMemo(
    () => (held ? itemsOf(held).filter((notice) => matches(notice, searchTermsOf(q))) : list.items),
    [held, q, list.items],
  );
  const current = useWithReceipts(loaded);
  const items = useMemo(
    () => current.filter((notice) => FILTERS[filter](notice, user)),
    [current, filter, user],
  );
  return { ...list, items, data: held || list.data, partial: Boolean(held) };
}

/** Lists and Home hold whole notices, so one opens at once, and without a signal. */
function heldNotice(client, id) {
  const { noticesToConfirm = [], latestNotices = [] } = client.getQueryData(['home']) ?? {};
  const lists = client.getQueryCache().findAll({ queryKey: LIST });
  lists.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  return [...noticesToConfirm, ...latestNotices, ...lists.flatMap((list) => itemsOf(list.state.data))].find(
    (notice) => notice.id === id,
  );
}

export function useNotice(id) {
  const client = useQueryClient();
  const query = useQuery({
    queryKey: ['notices', 'one', id],
    queryFn: () => noticesApi.get(id),
    enabled: Boolean(id),
    staleTime: 0,
  });
  const notice = isUnavailable(query.error ?? {}) ? undefined : (query.data ?? heldNotice(client, id));
  const [data] = useWithReceipts(useMemo(() => (notice ? [notice] : []), [notice]));
  return { ...query, data };
}
