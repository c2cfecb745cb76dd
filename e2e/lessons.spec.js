import { dateIn } from '#rules/common/dates.js';
import { expect, signIn, test } from './kit/fixtures.js';
import { chooseFiles } from './kit/screen.js';

const DAY_MS = 86_400_000;

test('Acceptance check 11: Daily lesson', async ({ company, page }) => {
  const person = await company.addPerson();
  company.clock.advance(-DAY_MS);
  await person.post(`/lessons/${dateIn(company.clock.now(), 'Asia/Seoul')}/answers`, { answers: [0, 0, 0] });
  company.clock.reset();

  await signIn(page, person);
  await page.getByRole('button', { name: /^1 Streak/ }).click();
  await expect(page.getByText(/0:0\d \/ 5:00/)).toBeVisible();
  const submit = page.getByRole('button', { name: 'Submit answers' });
  await expect(submit).toBeDisabled();
  for (const option of [0, 3, 6]) await page.getByRole('radio').nth(option).click();
  await submit.click();
  await expect(page.getByText('Completed')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^2 Streak/ }).click();
  await expect(page.getByText('Completed')).toBeVisible();
  await expect(page.getByText(/2-day streak/)).toBeVisible();
});

test('an admin imports lessons, and is told which row is wrong', async ({ company, page }) => {
  await signIn(page, company.admin, '/lesson-plan');
  async function importList(answer) {
    const headings = [1, 2, 3].map((n) => `Question ${n},Option ${n}A,Option ${n}B,Answer ${n}`);
    const text = `Sentence,Meaning,Example,${headings}\nMind the gap.,뜻,Mind your head.,${Array(3).fill(`Q,Yes,No,${answer}`)}`;
    await chooseFiles(page.getByRole('button', { name: 'Import a list' }), {
      name: 'lessons.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(text),
    });
  }
  await importList('C');
  await expect(page.getByText(/Line 2: answer 1 is not one of its options/)).toBeVisible();
  await importList('B');
  await expect(page.getByText('61', { exact: true })).toBeVisible();
});
