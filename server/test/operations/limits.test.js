import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import { MB } from '#rules/common/files.js';
import { cli, workshop } from '#testkit/command.js';
import { setUp } from '#testkit/company.js';
import { memberList } from '#testkit/lists.js';
import { previewFile } from '../../src/demo/importing.js';
import { zipOf } from '../model/fixtures.js';

const HEAP_CAP_MB = 256;
const RESIDENT_CAP_MB = 1536;
const RATE_LIMIT = 2000;
// A cap that stops a hang, not a measurement.
const capped = { timeout: 120_000 };

/** Uploads `size` bytes that begin with `head` and do not say their length, so that the server must count. */
async function streamUpload(url, { session }, { name, head = '', size, fields = {} }) {
  const part = (field) => `--edge\r\nContent-Disposition: form-data; name="${field}"`;
  function* body() {
    for (const [field, value] of Object.entries(fields))
      yield Buffer.from(`${part(field)}\r\n\r\n${value}\r\n`);
    yield Buffer.from(`${part('file')}; filename="${name}"\r\n\r\n${head}`);
    const filler = Buffer.alloc(MB, ' ');
    for (let left = size - head.length; left > 0; left -= MB) yield filler.subarray(0, left);
    yield Buffer.from('\r\n--edge--\r\n');
  }
  const headers = {
    authorization: `Bearer ${session.accessToken}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const response = await fetch(url, { method: 'POST', headers, body: Readable.from(body()), duplex: 'half' });
  return response.json();
}

test('input past each limit is refused by name, under a cap on memory and time', async (t) => {
  const shop = workshop(t);
  const command = [process.execPath, `--max-old-space-size=${HEAP_CAP_MB}`, cli];
  const server = await shop.start(
    { DATA_DIR: await shop.folder(), RATE_LIMIT, LOG_LEVEL: 'error' },
    { command },
  );
  const admin = await setUp(server);
  const { id } = await admin.post('/projects', { code: 'A', name: 'A', client: 'A' });
  const imports = `/projects/${id}/imports`;

  for (const [path, limitMb, file] of [
    [imports, 500, { name: 'job.ifc', head: 'ISO-10303-21;' }],
    [imports, 20, { name: 'list.csv', head: 'Mark,Weight\n' }],
    ['/events/import', 20, { name: 'year.ics', fields: { audience: 'all' } }],
    [
      `/projects/${id}/drawings`,
      100,
      { name: 'plan.pdf', head: '%PDF-1.4', fields: { drawingNo: 'S-1', revision: 'A' } },
    ],
    ['/files', 20, { name: 'quote.txt' }],
  ]) {
    await t.test(`${file.name} one byte over ${limitMb} MB`, capped, async () => {
      const { message } = await streamUpload(server.url + path, admin, { ...file, size: limitMb * MB + 1 });
      assert.match(message, new RegExp(`\\b${limitMb} MB`));
    });
  }

  const refusalOf = async (file) => (await previewFile(admin, id, file)).message;

  await t.test('a zip that unpacks past 500 MB', capped, async () => {
    const bytes = zipOf({ 'job.ifc': Buffer.alloc(500 * MB + 1, ' ') });
    assert.match(await refusalOf({ name: 'job.ifczip', bytes }), /500 MB/);
  });

  await t.test('100,000 rows are read, and one more row or piece is refused', capped, async () => {
    assert.equal((await previewFile(admin, id, memberList(100_000))).summary.added, 100_000);
    assert.match(await refusalOf(memberList(100_001)), /100,000/);
    assert.match(
      await refusalOf({ name: 'list.csv', bytes: 'Mark,Qty,Unit weight\nA,60000,1\nB,40001,1' }),
      /100,000/,
    );
  });

  await t.test('eleven attachments, 401 days, and too many requests', capped, async () => {
    const attachmentKeys = Array.from({ length: 11 }, () => crypto.randomUUID());
    await assert.rejects(
      admin.post('/notices', { title: 'A', body: 'B', audience: 'all', attachmentKeys }),
      /10/,
    );
    await assert.rejects(admin.get('/events', { from: '2027-01-01', to: '2028-02-05' }), /400 days/);
    const flood = async () => {
      for (let sent = 0; sent < 3 * RATE_LIMIT; sent += 1) await admin.get('/me');
    };
    await assert.rejects(flood, { status: 429, message: new RegExp(String(RATE_LIMIT)) });
  });

  assert.equal((await admin.get('/health')).status, 'ok');
  const status = `/proc/${server.child.pid}/status`;
  if (!existsSync(status)) return;
  const peakMb = (await readFile(status, 'utf8')).match(/VmHWM:\s+(\d+)/)[1] / 1024;
  assert.ok(peakMb < RESIDENT_CAP_MB, `The server grew to ${peakMb} MB`);
});
