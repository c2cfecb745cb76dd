import { createReadStream, createWriteStream } from 'node:fs';
import { rm, stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { S3 } from '@aws-sdk/client-s3';
import { StartError } from '../settings.js';

/** The disk store's twin, on any S3-compatible service. */
export async function openS3Store({ bucket: Bucket, ...connection }, scratchPath) {
  const s3 = new S3({
    ...connection,
    forcePathStyle: true,
    // Many compatible stores lack the newer checksum trailers.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A slow phone holds a connection for its whole download, and must not make others wait.
    requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } },
  });
  await s3.headBucket({ Bucket }).catch((error) => {
    const cause = error.code ?? `status ${error.$metadata?.httpStatusCode}`;
    throw new StartError(`Cannot open the bucket ${Bucket} at ${connection.endpoint} (${cause}).`);
  });

  const object = (key) => ({ Bucket, Key: `files/${key}` });
  const read = async (key) => (await s3.getObject(object(key))).Body;
  const copyTo = async (key, path) => pipeline(await read(key), createWriteStream(path));

  return {
    async put(key, path) {
      await s3.putObject({
        ...object(key),
        Body: createReadStream(path),
        ContentLength: (await stat(path)).size,
      });
      await rm(path);
    },
    read,
    copyTo,
    async withPath(key, use) {
      const path = scratchPath();
      try {
        await copyTo(key, path);
        return await use(path);
      } finally {
        await rm(path, { force: true });
      }
    },
    remove: (key) => s3.deleteObject(object(key)),
  };
}
