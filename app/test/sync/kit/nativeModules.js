import { randomUUID } from 'node:crypto';
import http from 'node:http';

// Stand-ins for the phone's own modules, written from their type definitions. `device` outlasts a restart.

const MB = 1024 * 1024;

export const blankDevice = () => ({ values: new Map(), secrets: new Map(), files: new Map(), shared: [] });

/** With Android's limits: 2 MB a value, 6 MB in all. */
function asyncStorage({ values }) {
  const bytesOf = ([key, text]) => Buffer.byteLength(key + text);
  return {
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    getAllKeys: async () => [...values.keys()],
    async setItem(key, text) {
      const others = [...values]
        .filter(([other]) => other !== key)
        .reduce((sum, each) => sum + bytesOf(each), 0);
      const bytes = bytesOf([key, text]);
      if (bytes > 2 * MB || others + bytes > 6 * MB) throw new Error('database or disk is full');
      values.set(key, text);
    },
  };
}

let underWay = 0;

export const isNetworkIdle = () => underWay === 0;

function exchange(url, { method = 'GET', headers, body, signal } = {}) {
  underWay += 1;
  return new Promise((resolve, reject) => {
    const request = http.request(url, { method, headers, agent: false }, (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () =>
        resolve({ status: response.statusCode, headers: response.headers, bytes: Buffer.concat(chunks) }),
      );
    });
    signal?.addEventListener('abort', () => request.destroy());
    request.on('error', reject).end(body);
  }).finally(() => (underWay -= 1));
}

function fileSystem({ files }) {
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
  const under = (folder) => [...files.keys()].filter((uri) => uri.startsWith(`${folder.uri}/`));

  class Directory {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return under(this).length > 0;
    }
    get size() {
      return under(this).reduce((sum, uri) => sum + files.get(uri).length, 0);
    }
    create() {}
    delete() {
      under(this).forEach((uri) => files.delete(uri));
    }
    list() {
      const names = under(this).map((uri) => uri.slice(this.uri.length + 1).split('/')[0]);
      return [...new Set(names)].map((name) => ({ name }));
    }
  }

  class File {
    constructor(...parts) {
      this.uri = join(parts);
      this.parentDirectory = new Directory(this.uri.replace(/\/[^/]*$/, ''));
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri).length;
    }
    async text() {
      return files.get(this.uri).toString();
    }
    write(content) {
      files.set(this.uri, Buffer.from(content));
    }
    delete() {
      if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    }
    async copy(target, { overwrite } = {}) {
      if (target.exists && !overwrite) throw new Error(`${target.uri} exists`);
      target.write(files.get(this.uri));
    }
    async move(target, options) {
      await this.copy(target, options);
      this.delete();
      this.uri = target.uri;
    }
    static async downloadFileAsync(url, target, { onProgress }) {
      const { status, bytes } = await exchange(url);
      if (status !== 200) throw new Error(`Unable to download a file: ${status}`);
      target.write(bytes);
      onProgress({ bytesWritten: bytes.length, totalBytes: bytes.length });
    }
  }

  return {
    Directory,
    File,
    Paths: { document: new Directory('file://documents'), cache: new Directory('file://cache') },
  };
}

/** What React Native's networking does with a call: a form's parts go out with the headers they name. */
export function networkAdapter({ files }, axios) {
  const multipart = (form) => [
    ...form.getParts().flatMap(({ headers, string, uri }) => {
      const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
      return [`--part\r\n${lines.join('')}\r\n`, string ?? files.get(uri), '\r\n'];
    }),
    '--part--\r\n',
  ];
  return async (config) => {
    const headers = config.headers.toJSON();
    let body = config.data;
    if (body?.getParts) {
      headers['Content-Type'] = 'multipart/form-data; boundary=part';
      body = Buffer.concat(multipart(body).map((piece) => Buffer.from(piece)));
    }
    const call = { method: config.method, headers, body, signal: config.signal };
    const { bytes, ...response } = await exchange(axios.getUri(config), call);
    return {
      ...response,
      config,
      data: config.responseType ? new Uint8Array(bytes).buffer : bytes.toString(),
    };
  };
}

export const nativeModules = (device) => ({
  '@react-native-async-storage/async-storage': asyncStorage(device),
  'expo-file-system': fileSystem(device),
  'expo-crypto': { randomUUID },
  'expo-device': { modelName: 'Test phone' },
  'expo-sharing': { shareAsync: async (uri, options) => device.shared.push({ uri, ...options }) },
  'expo-secure-store': {
    getItemAsync: async (key) => device.secrets.get(key) ?? null,
    setItemAsync: async (key, text) => device.secrets.set(key, text),
    deleteItemAsync: async (key) => device.secrets.delete(key),
  },
});
