import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findProgram, root } from '../../../scripts/run.js';
import { onServer } from './databases.js';
import { eventually } from './live.js';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const NOBODY = 65534;

const debianFolders = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES).reverse() : [];
const initdb = findProgram(
  'initdb',
  debianFolders.map((version) => join(DEBIAN_POSTGRES, version, 'bin')),
);
const weed = findProgram('weed', [`${root}.cache/seaweedfs/bin`]);

/** Test options that skip without `program`. CI installs them all, so there a missing one fails. */
export const needs = (name, program = findProgram(name)) => ({
  skip: !program && !process.env.CI && `${name} is not installed`,
});
export const needsPostgres = needs('PostgreSQL', initdb);
export const needsS3 = needs('SeaweedFS', weed);

async function freePorts(count) {
  const servers = Array.from({ length: count }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

export async function endProcess(child, signal) {
  if (child.exitCode !== null || child.signalCode) return child.exitCode;
  child.kill(signal);
  return (await once(child, 'exit'))[0];
}

const succeeds = (attempt) =>
  attempt.then(
    () => true,
    () => false,
  );

/** A PostgreSQL server of its own on loopback. `url` is a role with no more rights than a company's needs. */
export async function startPostgres({ fsync = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), 'work-portal-pg-'));
  // PostgreSQL refuses to run as root.
  const user = process.getuid() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
  if (user.uid) await chown(folder, NOBODY, NOBODY);
  const options = { ...user, cwd: folder, stdio: 'ignore' };
  execFileSync(
    initdb,
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '-N'],
    options,
  );

  const [port] = await freePorts(1);
  const urlOf = (role) => `postgres://${role}@127.0.0.1:${port}/postgres`;
  const settings = {
    port,
    fsync,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
  };
  const args = [
    '-D',
    folder,
    ...Object.entries(settings).flatMap(([name, value]) => ['-c', `${name}=${value}`]),
  ];
  let child;

  const postgres = {
    url: urlOf('portal'),
    async start() {
      child = spawn(join(dirname(initdb), 'postgres'), args, options);
      await eventually(() => succeeds(onServer(urlOf('postgres'), 'select')));
    },
    stop: () => endProcess(child, 'SIGINT'),
    async close() {
      await postgres.stop();
      await rm(folder, { recursive: true });
    },
  };
  await postgres.start();
  // Dropping a database by force may have to end an autovacuum worker.
  await onServer(urlOf('postgres'), 'create role portal login createdb createrole in role pg_signal_backend');
  return postgres;
}

/** SeaweedFS on loopback, with one bucket. `env` holds the settings that point a server at it. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), 'work-portal-s3-'));
  const credentials = [{ accessKey: 'test', secretKey: 'test-secret' }];
  await writeFile(
    join(folder, 's3.json'),
    JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin'] }] }),
  );

  const names = ['s3', 'master', 'volume', 'filer'].flatMap((part) => [`${part}.port`, `${part}.port.grpc`]);
  const ports = await freePorts(names.length);
  const flags = [
    ...[
      'ip=127.0.0.1',
      'ip.bind=127.0.0.1',
      'master.telemetry=false',
      'master.volumeSizeLimitMB=64',
      'dir=.',
    ],
    ...['s3', 's3.config=s3.json', 's3.port.iceberg=0', 'volume.max=50', 'volume.minFreeSpace=0'],
    ...['s3.localSocket=s3.sock', 'filer.localSocket=filer.sock'],
    ...names.map((name, index) => `${name}=${ports[index]}`),
  ];
  const child = spawn(weed, ['server', ...flags.map((flag) => `-${flag}`)], { cwd: folder, stdio: 'ignore' });

  const endpoint = `http://127.0.0.1:${ports[0]}`;
  const { S3 } = await import('@aws-sdk/client-s3');
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    credentials: { accessKeyId: 'test', secretAccessKey: 'test-secret' },
  });
  await eventually(() => succeeds(client.createBucket({ Bucket: 'portal' })));

  return {
    env: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: 'portal',
      S3_ACCESS_KEY_ID: 'test',
      S3_SECRET_ACCESS_KEY: 'test-secret',
    },
    async close() {
      await endProcess(child, 'SIGKILL');
      await rm(folder, { recursive: true });
    },
  };
}
