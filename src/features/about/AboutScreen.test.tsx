import { screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

it('shows the privacy statement', async () => {
  await renderApp('/about');

  expect(screen.getByText('What you type stays on this device')).toBeVisible();
});

it('opens the license text of a notice', async () => {
  await renderApp('/about');

  await pressButton(/JetBrains Mono/);

  expect(screen.getByText('SIL OPEN FONT LICENSE')).toBeOnTheScreen();
});

it('leads to the license text of a library', async () => {
  await renderApp('/about');

  await pressButton(/Open-source libraries/);
  await pressButton(/@babel\/runtime/);

  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
