import { screen } from 'expo-router/testing-library';

import { createClip } from '../../../test/coreValueBuilders';
import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { performAction, pressButton } from '../../../test/screenActions';

const PINNED_CLIP = createClip('git status', { pinned: true });
const RECENT_CLIP = createClip('ls -la');

function renderClipboard(clipboard) {
  return renderApp('/clipboard', createFakeServices({ clipboard }));
}

it('explains how to fill an empty history', async () => {
  await renderClipboard([]);

  expect(screen.getByText('Copy text while the keyboard is open to see it here.')).toBeVisible();
});

it('counts the pinned and the recent clips against their limits', async () => {
  await renderClipboard([PINNED_CLIP, RECENT_CLIP, createClip('pwd')]);

  expect(screen.getByText('1 of 25')).toBeOnTheScreen();
  expect(screen.getByText('2 of 50')).toBeOnTheScreen();
});

it('shows a clip as soon as the keyboard stores it', async () => {
  const { store } = await renderClipboard([]);

  await performAction(() => store.writeJson('clipboard', [RECENT_CLIP]));

  expect(screen.getByText('ls -la')).toBeOnTheScreen();
});

it('reads the history on foreground after a missed notification', async () => {
  const services = createFakeServices();
  jest.spyOn(services.store, 'addChangeListener').mockReturnValue(() => {});
  await renderApp('/clipboard', services);
  services.store.writeJson('clipboard', [RECENT_CLIP]);

  await performAction(services.system.emitForeground);

  expect(screen.getByText('ls -la')).toBeOnTheScreen();
});

it.each([
  ['Pin ls -la', 'ls -la', true],
  ['Unpin git status', 'git status', false],
])('forwards "%s" to the core', async (label, clipId, isPinned) => {
  const { companion } = await renderClipboard([PINNED_CLIP, RECENT_CLIP]);

  await pressButton(label);

  expect(companion.setClipPinned).toHaveBeenCalledWith(clipId, isPinned);
});

it('reports the pin limit', async () => {
  const { companion } = await renderClipboard([RECENT_CLIP]);
  companion.setClipPinned.mockResolvedValue('pinLimitReached');

  await pressButton('Pin ls -la');

  expect(screen.getByText('Unpin an item first.')).toBeOnTheScreen();
});

it('deletes a recent clip at once', async () => {
  const { companion } = await renderClipboard([RECENT_CLIP]);

  await pressButton('Delete ls -la');

  expect(companion.deleteClip).toHaveBeenCalledWith('ls -la');
});

it('deletes a pinned clip only after a confirmation', async () => {
  const { companion } = await renderClipboard([PINNED_CLIP]);

  await pressButton('Delete git status');
  expect(companion.deleteClip).not.toHaveBeenCalled();

  await pressButton('Delete');
  expect(companion.deleteClip).toHaveBeenCalledWith('git status');
});

it('reports a failed write', async () => {
  const { companion } = await renderClipboard([RECENT_CLIP]);
  companion.deleteClip.mockRejectedValue(new Error('Write failed'));

  await pressButton('Delete ls -la');

  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
});

it('does not offer to clear when every clip is pinned', async () => {
  await renderClipboard([PINNED_CLIP]);

  expect(screen.queryByText('Clear unpinned')).toBeNull();
});

it('opens the full text of a long clip', async () => {
  const text = 'x'.repeat(10_000);
  await renderClipboard([createClip(text)]);

  await pressButton(/^x+/);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
