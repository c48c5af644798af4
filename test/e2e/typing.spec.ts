import { createUserWords } from '../coreValueBuilders';
import { expect, test } from './support/fixtures';

test('a word that is chosen in the bar appears among the learned words', async ({ phone, keyboard }) => {
  await phone.openApp();
  await phone.testField.click();

  await keyboard.tapKeys('a', 'space', ...'zorblat', 'suggestion:zorblat');
  await phone.openScreen('Typing');

  await expect(phone.app.getByRole('button', { name: 'Delete zorblat' })).toBeVisible();
});

test('a deleted word is no longer suggested', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/typing', storedValues: { userWords: createUserWords(['zorblat', 'zorblax']) } });

  await phone.app.getByRole('button', { name: 'Delete zorblat' }).click();
  await phone.returnToTestField();
  await keyboard.tapKeys('a', 'space', ...'zorbla');

  await expect(keyboard.getNode('suggestion:zorblax')).toBeVisible();
  await expect(keyboard.getNode('suggestion:zorblat')).toHaveCount(0);
});

test('a typo stays when autocorrect is off', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/typing' });

  await phone.app.getByRole('switch', { name: 'Autocorrect' }).click();
  await phone.returnToTestField();
  await keyboard.tapKeys(...'teh', 'space');

  await expect(phone.testField).toHaveValue('Teh ');
});

test('the number row types digits beside the letters', async ({ phone, keyboard }) => {
  await phone.openApp({ path: '/typing' });

  await phone.app.getByRole('switch', { name: 'Number row' }).click();
  await phone.returnToTestField();
  await keyboard.tapKeys('4', 'k');

  await expect(phone.testField).toHaveValue('4k');
});
