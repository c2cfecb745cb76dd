// Finding and filling things as a person does. A name given as a string must match whole.

export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name });

// Screens lower in the stack stay in the page, hidden.
export const text = (page, words) => page.getByText(words).filter({ visible: true });
export const field = (page, name) => page.getByLabel(name, { exact: true }).filter({ visible: true });

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await field(page, name).fill(value);
}

/** Picks `option` in the sheet of the choice field called `name`. */
export async function choose(page, name, option) {
  await button(page, new RegExp(`^${name}:`)).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

/** Presses `opener`, and gives the file chooser what Playwright's `setFiles` takes. */
export async function chooseFiles(opener, files) {
  const [chooser] = await Promise.all([opener.page().waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
}
