import { useQuery } from '@tanstack/react-query';
import { noticePath, noticesApi } from '../../api/noticesApi';
import { shareDocument } from '../../sync/downloads';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';

const topics = ['notices', 'noticeReaders'];

export const useSaveNotice = () => useDirectWrite({ write: noticesApi.save, topics });
export const useWithdrawNotice = () => useDirectWrite({ write: noticesApi.withdraw, topics });
export const useDiscardNotice = () => useDirectWrite({ write: noticesApi.discard, topics });
export const useRemindReaders = () => useDirectWrite({ write: noticesApi.remind, topics });
export const useReadAllNotices = () => useDirectWrite({ write: noticesApi.readAll, topics });

export const useTally = (id, enabled = true) =>
  useQuery({ queryKey: ['noticeReaders', id, 'tally'], queryFn: () => noticesApi.tally(id), enabled });

export const useReaders = (id, state) =>
  usePagedList({
    queryKey: ['noticeReaders', id, state],
    fetchPage: (cursor) => noticesApi.readers(id, { state, cursor }),
    meta: { persist: false },
    gcTime: 60_000,
  });

export const exportReaders = (id, name) => shareDocument(noticePath(id, '/readers.xlsx'), name);
