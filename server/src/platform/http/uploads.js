import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { finished, pipeline } from 'node:stream/promises';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { MB } from '#rules/common/files.js';
import { contentTypeOf, VIEWABLE_TYPES } from '../files/openFiles.js';
import { invalid, parseInput, tooLarge } from '../refusals.js';

const FORM_OVERHEAD = 64 * 1024;
const VIEWABLE_NAME = /\.(jpe?g|png|webp|gif|pdf)$/i;

async function checkClaim({ path, name }, claimedType) {
  if (!VIEWABLE_NAME.test(name) && !VIEWABLE_TYPES.includes(claimedType)) return;
  const wantsPdf = /\.pdf$/i.test(name) || claimedType === 'application/pdf';
  const actual = await contentTypeOf(path);
  if (wantsPdf && actual !== 'application/pdf') throw invalid('not_a_pdf', `${name} is not a PDF.`, { name });
  if (!wantsPdf && !actual.startsWith('image/'))
    throw invalid('not_an_image', `${name} is not a picture.`, { name });
}

function unreadable(error) {
  // A disk error is the server's. Anything else here is a body that is not whole multipart.
  throw error.syscall ? error : invalid('bad_upload', 'The upload did not arrive whole. Send it again.');
}

/** Streams the route's upload to a scratch file, which is removed after the answer unless it was stored. */
async function readUpload(request, reply) {
  const { maxBytes, fields = z.object({}) } = request.routeOptions.config.upload;
  const overLimit = () =>
    tooLarge('file_too_large', `The file is over the limit of ${maxBytes / MB} MB.`, {
      limitMb: maxBytes / MB,
    });
  if (Number(request.headers['content-length']) > maxBytes + FORM_OVERHEAD) throw overLimit();

  const part =
    request.isMultipart() && (await request.file({ limits: { fileSize: maxBytes } }).catch(unreadable));
  if (!part) throw invalid('no_file', 'Send the file as multipart/form-data, in a last field named "file".');
  const values = Object.entries(part.fields).map(([name, field]) => [name, field.value]);

  const path = request.server.files.scratchPath();
  const target = createWriteStream(path, { mode: 0o600 });
  Promise.allSettled([finished(reply.raw), finished(target)])
    .then(() => rm(path, { force: true }))
    .catch((error) => request.log.error({ err: error }, 'scratch file left'));
  part.file.once('limit', () => target.destroy(overLimit()));
  await pipeline(part.file, target).catch((error) => part.file.truncated || unreadable(error));
  if (part.file.truncated) throw overLimit();

  const name = (part.filename || 'file').normalize('NFC').slice(-200).toWellFormed();
  const upload = {
    path,
    name,
    size: target.bytesWritten,
    fields: parseInput(fields, Object.fromEntries(values)),
  };
  await checkClaim(upload, part.mimetype);
  return upload;
}

export const receiveUpload = (request, reply) =>
  // Whatever is left of the body is discarded, or the next request on this connection would wait behind it.
  readUpload(request, reply).finally(() => request.raw.unpipe().resume());

export const acceptUploads = (api) =>
  api.register(multipart, { limits: { files: 1, fields: 30, fieldSize: FORM_OVERHEAD } });
