import { PASSWORD } from '#testkit/company.js';
import { expect } from './fixtures.js';
import { button, choose, fill, tab, text } from './screen.js';

export async function trySignIn(page, loginId, password) {
  await fill(page, { 'Employee or partner ID': loginId, Password: password });
  const answered = page.waitForResponse('**/auth/login');
  await button(page, 'Sign in').click();
  await answered;
}

export async function fillRequest(page, { name, loginId, department, partnerCompany }) {
  await page.goto('/app/');
  await button(page, 'Request account').click();
  if (partnerCompany) {
    await tab(page, 'Partner').click();
    await choose(page, 'Partner company', partnerCompany);
  }
  await choose(page, 'Department', department);
  await fill(page, { 'Your name': name, 'Work phone': '010-0000-0000', Reason: 'Starting on Monday' });
  await fill(page, { 'Employee or partner ID': loginId, Password: PASSWORD });
}

export async function sendRequest(page) {
  await button(page, 'Send request').click();
  await expect(text(page, 'Your request was sent.')).toBeVisible();
}
