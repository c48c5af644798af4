import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../../test/renderApp';

const CTRL_C = { type: 'key', keyCode: 31, metaState: 0x3000 };

it('logs a chord that the test field receives', async () => {
  await renderApp('/');

  fireEvent(screen.getByLabelText('Test field'), 'keyLogEntry', CTRL_C);

  expect(screen.getByLabelText('Ctrl+C')).toBeVisible();
});
