import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { peopleApi } from '../../api/accountsApi';
import { filesApi } from '../../api/filesApi';
import { shareDocument } from '../../sync/downloads';
import { useDirectWrite } from '../useDirectWrite';
import { UNKEPT } from './unkept';

export const useUploadStaffList = () => useMutation({ mutationFn: (file) => filesApi.upload(file) });

export const useStaffPreview = (fileKey, choices) =>
  useQuery({
    ...UNKEPT,
    queryKey: ['staffPreview', fileKey, choices],
    queryFn: () => peopleApi.previewList({ fileKey, choices }),
    placeholderData: keepPreviousData,
    // The preview changes only when asked, so that what is applied is what was read.
    staleTime: Infinity,
    gcTime: 0,
  });

export const useImportStaff = () =>
  useDirectWrite({ write: peopleApi.importList, topics: ['people', 'organisation'] });

export const useShareFirstCodes = () =>
  useMutation({ mutationFn: () => shareDocument('/staff-imports/codes', 'one-time-codes.xlsx') });
