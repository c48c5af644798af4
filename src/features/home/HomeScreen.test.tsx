import { fireEvent, screen } from 'expo-router/testing-library';

import { createClip } from '../../../test/coreValueBuilders';
import { createFakeServices, PREMIUM_ENTITLEMENT } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { performAction, pressButton, pressControl } from '../../../test/screenActions';

const CTRL_C = { type: 'key', keyCode: 31, metaState: 0x3000 };

function emitKeyLogEntry(entry) {
  fireEvent(screen.getByLabelText('Test field'), 'keyLogEntry', entry);
}

describe('key log', () => {
  it('starts with a hint', async () => {
    await renderApp('/');

    expect(screen.getByText('Shortcuts you press show up here.')).toBeVisible();
  });

  it('shows a chord that the test field receives', async () => {
    await renderApp('/');

    emitKeyLogEntry(CTRL_C);

    expect(screen.getByLabelText('Ctrl+C')).toBeVisible();
  });

  it('omits typed text', async () => {
    await renderApp('/');

    emitKeyLogEntry({ type: 'text', text: 'hello' });

    expect(screen.queryByText('hello')).toBeNull();
  });

  it('omits the key events of a password', async () => {
    await renderApp('/');
    await pressControl('radio', 'Password');

    emitKeyLogEntry({ type: 'key', keyCode: 31, metaState: 0 });

    expect(screen.queryByLabelText('C')).toBeNull();
  });

  it('keeps the latest 40 entries', async () => {
    await renderApp('/');

    await performAction(() => Array(41).fill(CTRL_C).forEach(emitKeyLogEntry));

    expect(screen.getAllByLabelText('Ctrl+C')).toHaveLength(40);
  });

  it('is emptied with the field', async () => {
    await renderApp('/');
    emitKeyLogEntry(CTRL_C);

    await pressButton('Clear test field');

    expect(screen.queryByLabelText('Ctrl+C')).toBeNull();
  });
});

describe('field type', () => {
  it.each([
    ['Terminal', 0],
    ['Password', 0x81],
    ['Number', 0x3002],
    ['Phone', 3],
    ['Date', 4],
  ])('%s sets the input type %d', async (label, inputType) => {
    await renderApp('/');

    await pressControl('radio', label);

    expect(screen.getByLabelText('Test field')).toHaveProp('inputType', inputType);
  });

  it('stays a password until the text is cleared', async () => {
    const { views } = await renderApp('/');
    await pressControl('radio', 'Password');
    views.keyLogFieldHandle.clearText.mockReturnValue(new Promise(() => {}));

    await pressControl('radio', 'Text');

    expect(screen.getByLabelText('Test field')).toHaveProp('inputType', 0x81);
  });
});

describe('links', () => {
  it.each([
    ['Function row', '/function-row'],
    ['Languages', '/languages'],
    ['Typing', '/typing'],
    ['Appearance', '/appearance'],
    ['Feedback', '/feedback'],
    ['Clipboard', '/clipboard'],
    ['Premium', '/premium'],
    ['Backup', '/backup'],
    ['About', '/about'],
  ])('%s opens %s', async (title, pathname) => {
    await renderApp('/');

    await pressButton(title);

    expect(screen).toHavePathname(pathname);
    expect(screen.getByRole('heading', { name: title })).toBeVisible();
  });

  it.each([
    ['Korean, English', { configuration: { settings: { enabledLanguages: ['ko', 'en'] } } }],
    ['English, Korean and 2 more', { configuration: { settings: { enabledLanguages: ['en', 'ko', 'es', 'de'] } } }],
    ['Dark theme · Large keys', { configuration: { settings: { theme: 'dark', keySize: 'l' } } }],
    ['Preview off · Sound on', { configuration: { settings: { preview: false, volume: 20 } } }],
    ['1 pinned · 0 recent', { clipboard: [createClip('ls', { pinned: true })] }],
    ['Unlocked', { entitlement: PREMIUM_ENTITLEMENT }],
  ])('shows the current value "%s"', async (summary, storedValues) => {
    await renderApp('/', createFakeServices(storedValues));

    expect(screen.getByText(summary)).toBeVisible();
  });
});

it('shows a banner when the user switches to another keyboard', async () => {
  const { system } = await renderApp('/');
  system.getSetupStatus.mockResolvedValue({ isEnabled: true, isSelected: false });

  await performAction(system.emitForeground);

  expect(screen.getByText('Another keyboard is in use')).toBeVisible();
});
