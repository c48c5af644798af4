import { createClip } from '../coreValueBuilders';
import { expect, test } from './support/fixtures';

function openClipboard(phone, clipboard) {
  return phone.openApp({ path: '/clipboard', storedValues: { clipboard } });
}

test('acceptance check 8: only the pinned entry remains after Clear unpinned', async ({ phone }) => {
  await openClipboard(phone, [createClip('first'), createClip('second'), createClip('third')]);

  await phone.app.getByRole('button', { name: 'Pin second' }).click();
  await phone.app.getByRole('button', { name: 'Clear unpinned' }).click();
  await phone.app.getByRole('button', { name: 'Clear', exact: true }).click();

  await expect(phone.app.getByText(/^(first|second|third)$/)).toHaveText(['second']);
});

test('text that is copied while the keyboard is open appears on the screen', async ({ phone, keyboard }) => {
  await phone.openApp();
  await phone.testField.click();
  await keyboard.tapKeys(...'hello');

  await phone.copyFieldText(phone.testField);
  await phone.openScreen('Clipboard');

  await expect(phone.app.getByRole('button', { name: 'Pin Hello' })).toBeVisible();
});

test('a clip that is deleted on the screen leaves the keyboard’s panel', async ({ phone, keyboard }) => {
  await openClipboard(phone, [createClip('first'), createClip('second')]);

  await phone.app.getByRole('button', { name: 'Delete first' }).click();
  await phone.returnToTestField();
  await keyboard.tapKeys('clipboardPanel', 'clip:0');

  await expect(phone.testField).toHaveValue('second');
});

test('pinning a 26th clip is refused', async ({ phone }) => {
  const pinnedClips = Array.from({ length: 25 }, (_, index) => createClip(`clip ${index}`, { pinned: true }));
  await openClipboard(phone, [...pinnedClips, createClip('extra')]);
  await phone.app.getByText('clip 0').hover();
  await phone.app.page().mouse.wheel(0, 5000);

  await phone.app.getByRole('button', { name: 'Pin extra' }).click();

  await expect(phone.app.getByText('Unpin an item first.')).toBeVisible();
});
