import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Offers `{name, contentType}` with a `uri` or `bytes` to the share sheet, which also saves and prints. */
export async function shareFile({ name, contentType, uri, bytes }) {
  sharedFolder().create({ intermediates: true, idempotent: true });
  const copy = new File(sharedFolder(), name.replace(/[\\/:*?"<>|%#[\]^]|^\.+/g, '_'));
  if (bytes) copy.write(bytes);
  else await new File(uri).copy(copy, { overwrite: true });
  await shareAsync(copy.uri, { mimeType: contentType, dialogTitle: name });
}

export function clearSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}
