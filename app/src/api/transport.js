import axios from 'axios';
import { createSignal } from '../helpers/signal';
import { appendFile } from '../libs/formPart';
import { store } from '../redux/store';
import { ApiError, noAnswer } from './ApiError';

const PATIENCE_MS = 30_000;

/** Emits true after each answer from the server, and false after a call that got none. */
export const contact = createSignal();

export const serverAddress = () => store.getState().connection.serverAddress;

async function formOf(fields, file) {
  const form = new FormData();
  Object.entries(fields ?? {})
    .filter(([, value]) => value != null)
    .forEach(([name, value]) => form.append(name, String(value)));
  await appendFile(form, file);
  return form;
}

function errorFrom({ status, data, headers }) {
  const isJson = headers['content-type']?.includes('json');
  const body = isJson && data?.byteLength ? JSON.parse(new TextDecoder().decode(data)) : data;
  const retryAfterMs = Number(headers['retry-after']) * 1000 || undefined;
  if (typeof body?.code === 'string') {
    return new ApiError({ status, code: body.code, message: body.message, details: body, retryAfterMs });
  }
  // A proxy or a Wi-Fi login page answered. Only a size or rate limit there says anything about the call.
  if (status === 413)
    return new ApiError({ status, code: 'too_large', message: 'This is too large to send.' });
  if (status === 429) return new ApiError({ status, code: 'too_fast', message: 'Too fast.', retryAfterMs });
  return noAnswer();
}

async function attempt({ method, path, params, body, file, token, idempotencyKey, ...options }) {
  const data = file ? await formOf(body, file) : body;
  // Patience runs from the last byte moved, so a large file on a slow line is not cut off.
  const stall = new AbortController();
  let timer;
  const stillMoving = () => {
    clearTimeout(timer);
    timer = setTimeout(() => stall.abort(), options.patienceMs ?? PATIENCE_MS);
  };
  const progress = (listener) => (event) => {
    if (timer === null) return;
    stillMoving();
    if (event.total) listener?.(event.loaded / event.total);
  };
  stillMoving();
  const response = await axios
    .request({
      baseURL: options.server ?? serverAddress(),
      url: path,
      allowAbsoluteUrls: false,
      method,
      params,
      data,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Idempotency-Key': idempotencyKey,
        ...(file && { 'Content-Type': 'multipart/form-data' }),
        ...(data === undefined && { 'Content-Type': false }),
      },
      responseType: options.binary ? 'arraybuffer' : undefined,
      signal: stall.signal,
      validateStatus: null,
      onUploadProgress: file && progress(options.onProgress),
      onDownloadProgress: progress(),
    })
    .catch(() => {
      throw noAnswer({ stalled: stall.signal.aborted });
    })
    .finally(() => {
      clearTimeout(timer);
      timer = null;
    });
  if (response.status >= 300) throw errorFrom(response);
  if (response.headers['content-type']?.includes('text/html')) throw noAnswer();
  return response;
}

/** Sends one call. A call that is safe to repeat gets a second try at once when its connection drops. */
export async function transmit(call) {
  const repeatable = call.method === 'GET' || call.idempotencyKey || call.repeatable;
  const report = (answered) => call.quiet || contact.emit(answered);
  try {
    const response = await attempt(call).catch((error) => {
      if (repeatable && error.code === 'network' && !error.details.stalled) return attempt(call);
      throw error;
    });
    report(true);
    return response;
  } catch (error) {
    if (error instanceof ApiError) report(error.status !== 0);
    throw error;
  }
}
