import { getDocumentAsync } from 'expo-document-picker';

/** Resolves to `[{uri, name, mimeType, size, file?}]`, as uploads take them; empty when cancelled. */
export async function pickDocuments({ types = '*/*', multiple = false } = {}) {
  const { assets } = await getDocumentAsync({ type: types, multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size, file }) => ({ uri, name, mimeType, size, file }));
}
