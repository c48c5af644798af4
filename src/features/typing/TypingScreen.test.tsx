import { screen } from 'expo-router/testing-library';

import { createUserWords } from '../../../test/coreValueBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { fillField, pressButton, pressControl } from '../../../test/screenActions';

const TEN_THOUSAND_WORDS = Array.from({ length: 10_000 }, (_, index) => `word${index}`);

function renderTyping(words = []) {
  return renderApp('/typing', createFakeServices({ userWords: createUserWords(words) }));
}

async function searchWords(query) {
  await pressButton('Search');
  await fillField(/^Search .* words?$/, query);
}

it.each([
  ['Suggestions', { suggestions: false }],
  ['Autocorrect', { autocorrect: false }],
  ['Automatic capitals', { isAutoCapitalizationEnabled: false }],
  ['Number row', { isNumberRowEnabled: true }],
])('saves the %s switch', async (title, expectedSettings) => {
  const { store } = await renderTyping();

  await pressControl('switch', title);

  expect(store.readSettings()).toMatchObject(expectedSettings);
});

it('shows an empty state with no learned words', async () => {
  await renderTyping();

  expect(screen.getByText('No learned words yet')).toBeVisible();
});

it('asks the core to delete a word', async () => {
  const { companion } = await renderTyping(['kubectl', 'nginx']);

  await pressButton('Delete nginx');

  expect(companion.deleteLearnedWord).toHaveBeenCalledWith('nginx');
});

it('clears the words after a confirmation', async () => {
  const { companion } = await renderTyping(['kubectl']);

  await pressButton('Clear');
  await pressButton('Clear all');

  expect(companion.clearLearnedWords).toHaveBeenCalledTimes(1);
});

it('keeps the words when the confirmation is cancelled', async () => {
  const { companion } = await renderTyping(['kubectl']);

  await pressButton('Clear');
  await pressButton('Cancel');

  expect(companion.clearLearnedWords).not.toHaveBeenCalled();
});

it('searches any part of a word, ignoring case', async () => {
  await renderTyping(['kubectl', 'Tailscale']);

  await searchWords('SCAL');

  expect(screen.getByText('Tailscale')).toBeOnTheScreen();
  expect(screen.queryByText('kubectl')).toBeNull();
});

it('reports a search with no match', async () => {
  await renderTyping(['kubectl']);

  await searchWords('xyz');

  expect(screen.getByText('No matching words')).toBeOnTheScreen();
});

it('mounts only the visible part of 10,000 words', async () => {
  await renderTyping(TEN_THOUSAND_WORDS);

  expect(screen.getAllByLabelText(/^Delete /).length).toBeLessThan(50);
});

it('finds the last of 10,000 words', async () => {
  await renderTyping(TEN_THOUSAND_WORDS);

  await searchWords('9999');

  expect(screen.getByText('word9999')).toBeOnTheScreen();
});
