import { screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/screenActions';

jest.mock('expo-splash-screen');

describe('splash screen', () => {
  beforeEach(() => SplashScreen.hide.mockClear());

  it('stays until the setup status is known', async () => {
    const services = createFakeServices();
    services.system.getSetupStatus.mockReturnValue(new Promise(() => {}));

    await renderApp('/', services);

    expect(SplashScreen.hide).not.toHaveBeenCalled();
  });

  it('hides when the first screen is ready', async () => {
    await renderApp('/');

    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });
});

it('leads back to Home from a deep-linked screen', async () => {
  await renderApp('/premium');

  await pressButton('Back');

  expect(screen).toHavePathname('/');
});

it('leads to Home from an unknown route', async () => {
  await renderApp('/unknown');

  await pressButton('Go to Home');

  expect(screen.getByLabelText('Test field')).toBeVisible();
});

it('hides the screen behind a sheet from screen readers until the sheet closes', async () => {
  await renderApp('/about');

  await pressButton(/Emojibase/);
  expect(screen.queryByLabelText('Back')).toBeNull();

  await pressButton('Close');
  expect(screen.getByLabelText('Back')).toBeVisible();
});

it('recovers from a rendering error through Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  services.system.getDeviceLanguageTag.mockImplementation(() => {
    throw new Error('No locale');
  });
  await renderApp('/', services);
  expect(screen.getByText('Something went wrong')).toBeVisible();
  logError.mockRestore();

  services.system.getDeviceLanguageTag.mockImplementation(() => 'en-US');
  await pressButton('Try again');

  expect(screen.getByLabelText('Test field')).toBeVisible();
});
