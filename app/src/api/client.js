import { sessionEnded } from './ApiError';
import { heldTokens, renewTokens } from './tokens';
import { transmit } from './transport';

/** A call belongs to whoever was signed in when it began; it is never sent, or answered, as another. */
async function transmitSignedIn({ userId = heldTokens()?.userId, ...call }) {
  const ownTokens = () => {
    if (!userId || heldTokens()?.userId !== userId) throw sessionEnded();
    return heldTokens();
  };
  const tokens = ownTokens();
  const response = await transmit({ ...call, token: tokens.accessToken }).catch(async (error) => {
    if (error.status !== 401) throw error;
    await renewTokens(tokens);
    return transmit({ ...call, token: ownTokens().accessToken });
  });
  ownTokens();
  return response;
}

function createApi(send) {
  const request = async (call) => (await send(call)).data;
  const write = (method) => (path, body, options) => request({ ...options, method, path, body: body ?? {} });
  return {
    request,
    get: (path, params, options) => request({ ...options, method: 'GET', path, params }),
    post: write('POST'),
    put: write('PUT'),
    patch: write('PATCH'),
    delete: (path, options) => request({ ...options, method: 'DELETE', path }),
    upload: (path, file, { fields, ...options } = {}) =>
      request({ ...options, method: 'POST', path, body: fields, file }),
    /** A document that the server makes on demand, such as a PDF: `{bytes, contentType}`. */
    async document(path, { method = 'GET', ...options } = {}) {
      const { data, headers } = await send({ patienceMs: 120_000, ...options, method, path, binary: true });
      return { bytes: new Uint8Array(data), contentType: headers['content-type'] };
    },
  };
}

/** Each method resolves to the answer's body, or rejects with an ApiError. */
export const api = createApi(transmitSignedIn);

/** The same, for the routes that need no sign-in. */
export const publicApi = createApi(transmit);
