import { getDocumentAsync } from 'expo-document-picker';
import { showError } from './toast';

/** Resolves to `[{uri, name, mimeType, size, file?}]`, as uploads take them; empty when cancelled or failed. */
export async function pickDocuments({ types = '*/*', multiple = false } = {}) {
  try {
    const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
    return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({ uri, name, mimeType, size, file }));
  } catch ({ code }) {
    // A glove's second tap is refused while the first tap's picker opens.
    if (code !== 'ERR_PICKING_IN_PROGRESS') showError({ code: 'file_not_opened' });
    return [];
  }
}
