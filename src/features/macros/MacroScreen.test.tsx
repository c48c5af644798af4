import { router } from 'expo-router';
import { fireEvent, screen } from 'expo-router/testing-library';

import { createConfiguration, createMacro, CTRL_B, CTRL_K } from '../../../test/configurationBuilders';
import { createFakeServices, PREMIUM_ENTITLEMENT } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { fillField, performAction, pressButton, pressControl } from '../../../test/screenActions';

async function renderMacroEditor({ macroId = 'sidebar', steps = [CTRL_K, CTRL_B], isPremium = true } = {}) {
  const configuration = createConfiguration({ macros: [createMacro({ steps })] });
  const services = createFakeServices({ configuration, entitlement: { ...PREMIUM_ENTITLEMENT, premium: isPremium } });
  await renderApp(`/macro/${macroId}`, services);
  return {
    playMacro: services.views.keyLogFieldHandle.playMacro,
    async saveAndReadSteps() {
      await pressButton('Save');
      return services.store.readJson('configuration').macros.at(-1).steps;
    },
  };
}

describe('steps', () => {
  it('saves a new macro with one chord', async () => {
    const { saveAndReadSteps } = await renderMacroEditor({ macroId: 'new' });
    await fillField('Label', 'capture');

    await pressButton('Add key combo');
    await fillField('Search keys', 'print');
    await pressControl('radio', /Print Screen/);
    await pressControl('checkbox', 'Alt');
    await pressButton('Add step');

    expect(await saveAndReadSteps()).toEqual([{ type: 'chord', modifiers: ['alt'], keyCode: 120 }]);
  });

  it('appends a text step', async () => {
    const { saveAndReadSteps } = await renderMacroEditor();

    await pressButton('Add text');
    await fillField('Text to insert', ':wq');
    await pressButton('Add step');

    expect(await saveAndReadSteps()).toEqual([CTRL_K, CTRL_B, { type: 'text', text: ':wq' }]);
  });

  it('asks before discarding the text of an unfinished step', async () => {
    await renderMacroEditor();
    await pressButton('Add text');
    await fillField('Text to insert', ':wq');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('hides an open sheet while a deep link covers the editor', async () => {
    await renderMacroEditor();
    await pressButton('Add text');

    await performAction(() => router.navigate('/languages'));

    expect(screen.queryByLabelText('Text to insert')).toBeNull();
  });

  it('keeps the text of an unfinished step across a deep link', async () => {
    await renderMacroEditor();
    await pressButton('Add text');
    await fillField('Text to insert', ':wq');

    await performAction(() => router.navigate('/languages'));
    await pressButton('Back');

    expect(screen.getByDisplayValue(':wq')).toBeOnTheScreen();
  });

  it('replaces an edited chord', async () => {
    const { saveAndReadSteps } = await renderMacroEditor();

    await pressButton('Edit step 1: Ctrl+K');
    await pressControl('checkbox', 'Shift');
    await pressButton('Update step');

    expect(await saveAndReadSteps()).toEqual([{ ...CTRL_K, modifiers: ['ctrl', 'shift'] }, CTRL_B]);
  });

  it('removes a step', async () => {
    const { saveAndReadSteps } = await renderMacroEditor();

    await pressButton('Remove step 1');

    expect(await saveAndReadSteps()).toEqual([CTRL_B]);
  });

  it('moves a step', async () => {
    const { saveAndReadSteps } = await renderMacroEditor();

    await performAction(() =>
      fireEvent(screen.getByLabelText('Reorder step 2'), 'accessibilityAction', {
        nativeEvent: { actionName: 'moveUp' },
      }),
    );

    expect(await saveAndReadSteps()).toEqual([CTRL_B, CTRL_K]);
  });

  it('asks before leaving with changed steps', async () => {
    await renderMacroEditor();
    await pressButton('Remove step 1');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('requires a step', async () => {
    await renderMacroEditor({ macroId: 'new' });

    await pressButton('Save');

    expect(screen.getByText('A macro needs at least one step.')).toBeVisible();
  });

  it('disables adding at 20 steps', async () => {
    await renderMacroEditor({ steps: Array.from({ length: 20 }, () => CTRL_K) });

    expect(screen.getByLabelText('Add key combo')).toBeDisabled();
    expect(screen.getByLabelText('Add text')).toBeDisabled();
  });
});

describe('Test', () => {
  it('plays the unsaved steps', async () => {
    const { playMacro } = await renderMacroEditor();
    await pressButton('Remove step 1');

    await pressButton('Test');

    expect(playMacro).toHaveBeenCalledWith(JSON.stringify([CTRL_B]));
  });

  it('marks the step that is playing', async () => {
    const { playMacro } = await renderMacroEditor();
    playMacro.mockReturnValue(new Promise(() => {}));
    await pressButton('Test');

    fireEvent(screen.getByLabelText('Test field'), 'macroStep', 1);

    expect(screen.getByRole('button', { busy: true })).toHaveAccessibleName('Edit step 2: Ctrl+B');
  });

  it('reports an interruption', async () => {
    const { playMacro } = await renderMacroEditor();
    playMacro.mockResolvedValue('interrupted');

    await pressButton('Test');

    expect(screen.getByText('The test stopped because the field lost focus.')).toBeOnTheScreen();
  });
});

it('is read-only without Premium', async () => {
  await renderMacroEditor({ isPremium: false });

  expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeVisible();
  expect(screen.queryAllByRole('button', { name: /^(Save|Add|Edit|Remove|Reorder|Test)/ })).toEqual([]);
});
