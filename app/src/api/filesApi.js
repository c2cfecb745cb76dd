import { api } from './client';
import { serverAddress } from './transport';

export const filesApi = {
  upload: (file, options) => api.upload('/files', file, options),

  /** `{url, expiresAt, name, contentType, size}`, with a url that works as it is for 15 minutes. */
  async link(key) {
    const link = await api.get(`/files/${encodeURIComponent(key)}/url`);
    return { ...link, url: serverAddress() + link.url };
  },
};
