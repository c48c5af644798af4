import type { Locator } from '@playwright/test';

import { dragListItem } from './support/dragListItem';
import { expect, test } from './support/fixtures';

async function clickButtons(app: Locator, ...names: (string | RegExp)[]) {
  for (const name of names) await app.getByRole('button', { name, exact: true }).click();
}

test('acceptance check 4: hiding F1–F12 and moving Esc to the end changes the keyboard row', async ({
  phone,
  keyboard,
}) => {
  await phone.openApp({ path: '/function-row' });

  await clickButtons(phone.app, 'Hide F1–F12', 'Reorder Escape', 'Move to end', 'Close', 'Back');
  await phone.testField.click();

  expect((await keyboard.readFunctionRow()).join(' ')).toBe(
    'tab ctrl alt arrowLeft arrowDown arrowUp arrowRight shift meta home end pageUp pageDown insert delete escape',
  );
});

test('acceptance check 5: a new custom key inserts its exact text', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/function-row' });
  await clickButtons(phone.app, 'Add custom key');
  await phone.app.getByRole('textbox', { name: 'Label' }).fill('sig');
  await phone.app.getByRole('textbox', { name: 'Text to insert' }).fill('Regards, Sam');
  await clickButtons(phone.app, 'Save', 'Back');

  await phone.testField.click();
  await keyboard.tapKey('custom:sig');

  await expect(phone.testField).toHaveValue('Regards, Sam');
});

test('acceptance check 6: testing the macro Ctrl+K, Ctrl+B logs two chords', async ({ phone }) => {
  await phone.openApp({ path: '/macro/new', isPremium: true });
  for (const letter of ['K', 'B']) {
    await clickButtons(phone.app, 'Add key combo');
    await phone.app.getByRole('checkbox', { name: 'Ctrl' }).click();
    await phone.app.getByRole('radio', { name: letter, exact: true }).click();
    await clickButtons(phone.app, 'Add step');
  }

  await clickButtons(phone.app, 'Test');

  await expect(phone.keyLog.getByLabel(/./)).toHaveText(['Ctrl+K', 'Ctrl+B']);
});

test('a dropped key takes its new position on the keyboard', async ({ page, phone, keyboard }) => {
  const handles = phone.app.getByLabel(/^Reorder /);
  await phone.openApp({ path: '/function-row' });

  await dragListItem(handles, 0, 2);
  await page.mouse.up();
  await expect(handles.nth(2)).toHaveAccessibleName('Reorder Escape');
  await clickButtons(phone.app, 'Back');
  await phone.testField.click();

  expect((await keyboard.readFunctionRow()).slice(0, 4)).toEqual(['tab', 'ctrl', 'escape', 'alt']);
});

test('the row follows the focused app after a preset profile is assigned to it', async ({ phone, keyboard }) => {
  const readLeadingKeys = async () => (await keyboard.readFunctionRow()).slice(0, 3);
  await phone.openApp({ path: '/function-row', isPremium: true });
  await clickButtons(
    phone.app,
    'Profile: All apps',
    'New profile',
    /^tmux/,
    'Create profile',
    /^Choose apps/,
    'Add apps',
  );
  await phone.app.getByRole('checkbox', { name: /Termux/ }).click();
  await clickButtons(phone.app, 'Done', 'Back', 'Back');
  await phone.testField.click();

  await phone.setDeviceState({ packageName: 'com.termux' });
  await expect.poll(readLeadingKeys).toEqual(['escape', 'ctrl', 'macro:prefix']);

  await phone.setDeviceState({ packageName: 'md.obsidian' });
  await expect.poll(readLeadingKeys).toEqual(['escape', 'tab', 'ctrl']);
});
