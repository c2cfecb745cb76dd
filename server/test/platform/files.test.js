import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { attachFiles } from '#platform/files/records.js';
import { MAX_ATTACHMENT_BYTES } from '#rules/common/files.js';
import { startCompany } from '#testkit/company.js';
import { eventually } from '#testkit/live.js';

const company = await startCompany();
const { admin, anonymous, clock } = company;
after(company.close);
afterEach(clock.reset);

const upload = (name, bytes, type) => admin.upload('/files', { name, bytes, type });

test('a signed address gives the file for 15 minutes, and only that file', async () => {
  const [file, other] = [await upload('자재 "목록".txt', 'steel'), await upload('b.txt', 'other')];
  const { url } = await admin.get(`/files/${file.key}/url`);
  assert.equal(String(await anonymous.get(url)), 'steel');
  await assert.rejects(anonymous.get(url.replace(file.key, other.key)), { status: 403 });
  clock.advance(15 * 60_000 + 1);
  await assert.rejects(anonymous.get(url), { status: 403, code: 'url_expired' });
});

test("nobody else can read or attach a person's upload", async () => {
  const { key } = await upload('a.txt', 'mine');
  const person = await company.addPerson();
  await assert.rejects(person.get(`/files/${key}/url`), { status: 403 });
  const attachAs = ({ id }) =>
    company.api.asUser({ userId: id }, (ctx) => attachFiles(ctx, { type: 'test', id: randomUUID() }, [key]));
  await assert.rejects(attachAs(person), { code: 'file_not_yours' });
  assert.equal((await attachAs(admin))[0].name, 'a.txt');
  await assert.rejects(attachAs(admin), { code: 'file_not_yours' });
});

test('an uploaded HTML or SVG file is never served as a page', async () => {
  for (const [name, type] of [
    ['a.html', 'text/html'],
    ['a.svg', 'image/svg+xml'],
  ]) {
    const { key } = await upload(
      name,
      '<svg xmlns="http://www.w3.org/2000/svg"><script>1</script></svg>',
      type,
    );
    const { headers } = await anonymous.send('GET', (await admin.get(`/files/${key}/url`)).url);
    assert.equal(headers.get('content-type'), 'application/octet-stream');
    assert.match(headers.get('content-disposition'), /^attachment/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});

test('a file at the limit is stored; one byte more, or a false claim, is refused and leaves nothing', async () => {
  assert.equal((await upload('a.bin', Buffer.alloc(MAX_ATTACHMENT_BYTES))).size, MAX_ATTACHMENT_BYTES);
  await assert.rejects(upload('a.bin', Buffer.alloc(MAX_ATTACHMENT_BYTES + 1)), {
    status: 413,
    code: 'file_too_large',
  });
  await assert.rejects(upload('a.bin', Buffer.alloc(MAX_ATTACHMENT_BYTES * 2)), {
    status: 413,
    code: 'file_too_large',
  });
  await assert.rejects(upload('a.pdf', 'text'), { code: 'not_a_pdf' });
  await assert.rejects(upload('a.jpg', '%PDF-1.4'), { code: 'not_an_image' });
  await assert.rejects(admin.post('/files', {}), { code: 'no_file' });
  await eventually(async () => (await readdir(company.api.files.scratchDir)).length === 0);
});
