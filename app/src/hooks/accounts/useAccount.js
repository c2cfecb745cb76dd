import { useQuery } from '@tanstack/react-query';
import { accountApi } from '../../api/accountsApi';
import { cachedBytes, removeDownloads } from '../../sync/downloads';
import { useDirectWrite } from '../useDirectWrite';
import { UNKEPT } from './unkept';

export const useChangeProfile = () => useDirectWrite({ write: accountApi.change, topics: ['me'] });

export const useChangePassword = () =>
  useDirectWrite({ write: accountApi.changePassword, topics: ['devices'], gcTime: 0 });

export const useDevices = () => useQuery({ ...UNKEPT, queryKey: ['devices'], queryFn: accountApi.devices });

export const useSignDeviceOut = () =>
  useDirectWrite({ write: accountApi.signDeviceOut, topics: ['devices'] });

export const useStoredBytes = () =>
  useQuery({ ...UNKEPT, queryKey: ['storage'], queryFn: () => cachedBytes() });

export const useRemoveDownloads = () =>
  useDirectWrite({ write: () => removeDownloads(), topics: ['storage'] });
