import { expect } from '@playwright/test';

/** A string `name` must match exactly; a RegExp can match part of a card. A sheet's comes last. */
export async function pressButton(page, name) {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function fillField(page, label, text) {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
}

/** Answers the file chooser that the button named `buttonName`, inside `scope`, opens. */
export async function chooseFiles(page, buttonName, files, scope = page) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(scope, buttonName),
  ]);
  await fileChooser.setFiles(files);
}

export async function openTab(page, name) {
  await page.getByRole('tab', { name }).click();
}

/** Finds text on the current screen, ignoring the screens that stay mounted behind it. */
export function findText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Goes from Welcome through the sign-in screens, reading the code from the dev inbox. */
export async function signIn(page, server, { mode, address }) {
  await pressButton(page, new RegExp(`^${mode}`));
  await fillField(page, 'Email or mobile number', address);
  await pressButton(page, 'Send code');
  await expect(findText(page, /We sent a code/)).toBeVisible();
  await fillField(page, '6-digit code', await server.readLatestCode(address));
  await pressButton(page, 'Sign in');
}

export async function signUp(page, server, { mode, address, name }) {
  await signIn(page, server, { mode, address });
  await fillField(page, 'Full name', name);
  await pressButton(page, 'Continue');
}
