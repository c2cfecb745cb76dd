import axios from 'axios';
import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

const files = createStore('portal-files', 'files');
const objectUrls = new Map();

const under = (path) => IDBKeyRange.bound(`${path}/`, `${path}/\uffff`);
const query = (method, path) => files('readonly', (store) => promisifyRequest(store[method](under(path))));

function release(path) {
  if (objectUrls.has(path)) URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

function put(path, content) {
  release(path);
  return set(path, content, files);
}

export const fileStore = {
  readText: async (path) => (await get(path, files)) ?? null,

  writeText: put,

  async keep(path, source) {
    const blob = source.file ?? (await (await fetch(source.uri)).blob());
    // A picked File only points at the disk, where it may change before it is sent.
    await put(path, new Blob([await blob.arrayBuffer()], { type: blob.type }));
  },

  async download(path, url, { onProgress, signal } = {}) {
    const onDownloadProgress = ({ loaded }) => onProgress?.(loaded);
    await put(path, (await axios.get(url, { responseType: 'blob', signal, onDownloadProgress })).data);
  },

  async open(path) {
    const file = await get(path, files);
    if (!file) return null;
    if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(file));
    return { uri: objectUrls.get(path), size: file.size, file };
  },

  remove(path) {
    release(path);
    return del(path, files);
  },

  removeFolder(path) {
    [...objectUrls.keys()].filter((key) => key.startsWith(`${path}/`)).forEach(release);
    return del(under(path), files);
  },

  async list(path) {
    const paths = await query('getAllKeys', path);
    return [...new Set(paths.map((key) => key.slice(path.length + 1).split('/')[0]))];
  },

  async sizeOf(path) {
    return (await query('getAll', path)).reduce((sum, content) => sum + (content.size ?? content.length), 0);
  },
};
