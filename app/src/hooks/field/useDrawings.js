import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { fieldApi } from '../../api/fieldApi';
import { newId } from '../../libs/ids';
import { downloadFile } from '../../sync/downloads';
import { openedDrawings, readDrawing } from '../../sync/field/openedDrawings';
import { refreshTopic } from '../../sync/topics';
import { useDirectWrite } from '../useDirectWrite';
import { usePagedList } from '../usePagedList';

/** `filter` is `{q}` or `{drawingNo}`. With no signal and no stored list, it gives the drawings opened before. */
export function useDrawings(projectId, filter) {
  const client = useQueryClient();
  const queryKey = ['drawings', projectId, filter];

  async function fetchPage(cursor) {
    try {
      return await fieldApi.drawings(projectId, { ...filter, cursor });
    } catch (error) {
      const stored = client.getQueryData(queryKey)?.pages[0];
      if (error.code !== 'network' || (stored && !stored.deviceOnly)) throw error;
      const items = await openedDrawings(projectId, filter);
      if (items.length === 0) throw error;
      return { items, nextCursor: null, deviceOnly: true };
    }
  }
  const searching = filter.q && { meta: { persist: false }, gcTime: 0, placeholderData: keepPreviousData };
  const list = usePagedList({ queryKey, fetchPage, staleTime: 0, ...searching });
  return { ...list, deviceOnly: list.data?.pages[0].deviceOnly };
}

export const useDrawing = (id) =>
  useQuery({ queryKey: ['drawings', 'one', id], queryFn: () => readDrawing(id), staleTime: 0 });

export const useRemoveDrawing = () => useDirectWrite({ write: fieldApi.removeDrawing, topics: ['drawings'] });

/** The drawing's PDF on the device, with the `progress` of its first download. */
export function useDrawingFile({ fileKey, projectId }) {
  const [progress, onProgress] = useState(0);
  const query = useQuery({
    queryKey: ['storedFile', fileKey],
    queryFn: () => downloadFile(fileKey, { projectId, onProgress }),
    meta: { persist: false },
    gcTime: 0,
  });
  return { ...query, progress };
}

/** `upload(file, fields)`, and the `sending` file with its progress. Sending the same again happens once. */
export function useDrawingUpload(projectId) {
  const [sending, setSending] = useState(null);
  const [keys] = useState(() => new Map());

  async function upload(file, fields) {
    const content = JSON.stringify([file.uri, fields]);
    if (!keys.has(content)) keys.set(content, newId());
    const onProgress = (progress) => setSending({ uri: file.uri, progress });
    try {
      onProgress(0);
      await fieldApi.uploadDrawing(projectId, file, {
        fields,
        onProgress,
        idempotencyKey: keys.get(content),
      });
      refreshTopic('drawings');
    } finally {
      setSending(null);
    }
  }
  return { upload, sending };
}
