import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

const ROOT = 'portal';

// Under documents, because the system empties its cache folder without asking.
const fileAt = (path) => new File(Paths.document, ROOT, path);
const folderAt = (path) => new Directory(Paths.document, ROOT, path);

let excluded = false;

// iOS copies documents to the person's own iCloud, where the company's drawings and models do not belong.
function keepOutOfBackups() {
  if (Platform.OS !== 'ios' || excluded) return;
  excluded = true;
  const { uri } = new Directory(Paths.document, ROOT);
  BlobUtil.ios.excludeFromBackupKey(uri.replace('file://', '')).catch(() => (excluded = false));
}

/** Fills a file beside the target and then renames it, so that a crash never leaves half a file. */
async function replace(path, fill) {
  const partial = fileAt(`${path}.part`);
  partial.parentDirectory.create({ intermediates: true, idempotent: true });
  keepOutOfBackups();
  try {
    await fill(partial);
    await partial.move(fileAt(path), { overwrite: true });
  } catch (error) {
    const leftover = fileAt(`${path}.part`);
    if (leftover.exists) leftover.delete();
    throw error;
  }
}

/** The app's own files, by a relative path such as `a/b/c`. */
export const fileStore = {
  async readText(path) {
    const file = fileAt(path);
    return file.exists ? file.text() : null;
  },

  writeText: (path, text) => replace(path, (file) => file.write(text)),

  /** Copies in a picked or captured `{uri}`. */
  keep: (path, source) => replace(path, (file) => new File(source.uri).copy(file, { overwrite: true })),

  download: (path, url, { onProgress, signal } = {}) =>
    replace(path, (file) =>
      File.downloadFileAsync(url, file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      }),
    ),

  /** `{uri, size}`, or null. In a browser it also has `file`, the Blob. */
  async open(path) {
    const file = fileAt(path);
    return file.exists ? { uri: file.uri, size: file.size } : null;
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async removeFolder(path) {
    const folder = folderAt(path);
    if (folder.exists) folder.delete();
  },

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((child) => child.name) : [];
  },

  async sizeOf(path) {
    const folder = folderAt(path);
    return folder.exists ? (folder.size ?? 0) : 0;
  },
};
