import sharp from 'sharp';
import { post } from '../server/test/notices/kit.js';
import { expectAccessible } from './kit/accessible.js';
import { expectKept } from './kit/device.js';
import { expect, setOffline, signIn, test } from './kit/fixtures.js';
import { chooseFiles } from './kit/screen.js';

const button = (page, name) => page.getByRole('button', { name });
const unreadCard = (page, count) => button(page, new RegExp(`^${count} Unread`));

const choose = (page, source, files) =>
  chooseFiles(page.getByRole('button', { name: source, exact: true }), files);

test('a notice is written, read and confirmed offline, followed up, edited and withdrawn', async ({
  company,
  page,
  newDevice,
}) => {
  const author = await company.addPerson({ name: 'Safety officer', roles: ['notice.post'] });
  const welder = await company.addPerson({ name: 'Welder' });
  const phone = await newDevice();
  await signIn(phone, welder);
  await signIn(page, author, '/notices');
  await expect(page.getByText('No notices yet')).toBeVisible();

  await test.step('write, with a draft that outlasts a restart', async () => {
    await button(page, 'New notice').click();
    await button(page, 'Preview').click();
    await expect(page.getByText('This is required.')).toBeVisible();
    await page.getByLabel('Title').fill('Crane 2 is out of service');
    const text = page.getByRole('textbox', { name: 'Text' });
    await text.pressSequentially('No lifts in ');
    await button(page, 'Bold').click();
    await page.keyboard.type('bay B');
    await expect(text).toHaveValue('No lifts in **bay B**');

    const photo = await sharp({ create: { width: 3000, height: 1500, channels: 3, background: 'teal' } })
      .png()
      .toBuffer();
    await choose(page, 'Photos', { name: 'rope.png', mimeType: 'image/png', buffer: photo });
    await expect(button(page, 'Remove rope.jpg')).toBeVisible();
    await choose(page, 'Files', [
      { name: '점검표.txt', mimeType: 'text/plain', buffer: Buffer.from('Checks') },
      { name: 'film.bin', mimeType: 'text/plain', buffer: Buffer.alloc(20 * 1024 * 1024 + 1) },
    ]);
    await expect(page.getByText('Not added, over 20 MB: film.bin.')).toBeVisible();
    await expect(page.getByText('1 kB', { exact: true })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: /^Sending/ })).toHaveCount(0);
    await page.getByRole('switch', { name: 'Ask readers to confirm' }).click();
    await page.getByRole('switch', { name: 'Pin to the top' }).click();
    await expect(page.getByText('Reaches 2 people')).toBeVisible();
    await expectAccessible(page);

    await page.reload();
    await expect(page.getByText('Your unsaved draft is back.')).toBeVisible();
    await button(page, 'Preview').click();
    await expect(page.getByRole('dialog').getByText('bay B', { exact: true })).toHaveCSS(
      'font-weight',
      '700',
    );
    await button(page, 'Publish').click();
    await expect(page.getByText('Confirmed by 0 of 2')).toBeVisible();
    await expectAccessible(page);
  });

  const [notice] = (await welder.get('/notices')).items;
  expect(await sharp(await welder.download(notice.attachments[0].key)).metadata()).toMatchObject({
    width: 2048,
    height: 1024,
  });

  await test.step('read and confirm with no signal', async () => {
    await expect(phone.getByRole('heading', { name: 'Please confirm' })).toBeVisible();
    await expectAccessible(phone);
    await unreadCard(phone, 1).click();
    await expect(phone.getByText('No lifts in bay B')).toBeVisible();
    await expectAccessible(phone);
    await expectKept(phone, ['notices', 'list', 'all', ''], 'Crane 2');
    setOffline(company, true);
    await phone.reload();
    await button(phone, 'Search').click();
    await phone.getByRole('searchbox').fill('lifts');
    await expect(phone.getByText('Showing only the notices on this device.')).toBeVisible();
    await button(phone, /Crane 2/).click();
    await button(phone, 'I have read and understood').click();
    await expect(phone.getByText('Confirmed on this device, and waiting to be sent.')).toBeVisible();
    setOffline(company, false);
    await expect(phone.getByText(/^You confirmed this/)).toBeVisible({ timeout: 45_000 });

    await button(phone, 'View rope.jpg').click();
    await expect(phone.getByRole('dialog', { name: 'rope.jpg' })).toBeVisible();
    await expectAccessible(phone);
    await button(phone, 'Close').click();
    const download = phone.waitForEvent('download');
    await button(phone, /점검표/).click();
    expect((await download).suggestedFilename()).toMatch(/txt$|^download$/);
  });

  await test.step('follow up', async () => {
    await button(page, /Confirmed by 1 of 2/).click({ timeout: 45_000 });
    await button(page, 'Remind 1 person').click();
    await button(page, 'Send reminder').click();
    await expect(page.getByText('Reminded 1 person')).toBeVisible();
    await page.getByRole('tab', { name: 'Confirmed 1' }).click();
    await expect(page.getByText('Welder')).toBeVisible();
    await expectAccessible(page);
    const download = page.waitForEvent('download');
    await button(page, 'Export to Excel').click();
    expect((await download).suggestedFilename()).toBe('Readers - Crane 2 is out of service.xlsx');
    await button(page, 'Back').click();
  });

  await test.step('edit and withdraw', async () => {
    await button(page, 'Options').click();
    await button(page, 'Edit').click();
    await page.getByLabel('Title').fill('Crane 3 is out of service');
    await button(page, 'Preview').click();
    await button(page, 'Save changes').click();
    await expect(phone.getByRole('heading', { name: 'Crane 3 is out of service' })).toBeVisible();
    await expect(phone.getByText(/edited Today/)).toBeVisible();

    await button(page, 'Options').click();
    await button(page, 'Withdraw').click();
    await page
      .getByRole('dialog', { name: 'Withdraw this notice?' })
      .getByRole('button', { name: 'Withdraw' })
      .click();
    await expect(page.getByText('No notices yet')).toBeVisible();
    await expect(phone.getByText('No longer available')).toBeVisible();
  });
});

test('markup stays text, and a picture from another site is not loaded', async ({ company, page }) => {
  const markup = '<img src=x onerror="throw 1"><b>{{title}}</b> $t(common.save)';
  const body = `${markup}\n\n![crane](https://example.com/a.png) [run](javascript:alert(1)) PL 300*200*8`;
  const { id } = await post(company.admin, { title: markup, body });
  await signIn(page, await company.addPerson(), `/notices/${id}`);
  await expect(page.getByRole('heading', { name: markup })).toBeVisible();
  await expect(
    page.getByText('[run](javascript:alert(1)) PL 300*200*8').filter({ visible: true }),
  ).toBeVisible();
  await expect(page.locator('img, b')).toHaveCount(0);
});

test('a draft for one department is scheduled, after a failed upload is sent again', async ({
  company,
  newDevice,
}) => {
  const { admin } = company;
  const quality = await admin.post('/departments', { name: 'Quality', adminUserIds: [admin.id] });
  await company.addPerson({ departmentId: quality.id });
  const page = await newDevice({ timezoneId: 'America/Los_Angeles' });
  await signIn(page, admin, '/write-notice');
  await page.getByLabel('Title').fill('Audit next week');
  await button(page, /^Audience/).click();
  await page.getByText('One department').click();
  await button(page, 'Save draft').click();
  await expect(page.getByText('Choose a department.')).toBeVisible();
  await button(page, /^Department/).click();
  await page.getByText('Quality').click();
  await expect(page.getByText('Reaches 1 person')).toBeVisible();

  Object.assign(company.faults, { refuse: 503, only: ({ url }) => url === '/files' });
  await choose(page, 'Files', { name: 'plan.txt', mimeType: 'text/plain', buffer: Buffer.from('Plan') });
  await expect(button(page, 'Send plan.txt again')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page.getByText('Wait until every file is sent, or remove those that failed.')).toBeVisible();
  company.faults.reset();
  await button(page, 'Send plan.txt again').click();
  await expect(page.getByText('1 kB')).toBeVisible();
  await button(page, 'Save draft').click();
  await expect(page.getByText('Only you can see this draft.')).toBeVisible();

  await button(page, 'Edit').click();
  await page.getByRole('switch', { name: 'Publish later' }).click();
  await page.getByLabel('Date', { exact: true }).fill('2020-01-15');
  await button(page, 'Preview').click();
  await expect(page.getByText('That time has passed. Choose a later one.')).toBeVisible();
  await page.getByLabel('Date', { exact: true }).fill('2099-01-15');
  await button(page, 'Preview').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Schedule' }).click();
  await expect(page.getByText('Only you can see this until it is published.')).toBeVisible();
  expect((await admin.get('/notices', { filter: 'mine' })).items).toMatchObject([
    {
      status: 'scheduled',
      publishAt: '2099-01-15T16:00:00.000Z',
      departmentId: quality.id,
      attachments: [{ name: 'plan.txt' }],
    },
  ]);

  await button(page, 'Options').click();
  await button(page, 'Delete').click();
  await page
    .getByRole('dialog', { name: 'Delete this notice?' })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(page.getByText('No notices yet')).toBeVisible();
  await button(page, 'New notice').click();
  await expect(page.getByLabel('Title')).toHaveValue('');
});
