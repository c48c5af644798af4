import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { useConfigurationState } from '../configuration/ConfigurationProvider';
import { readConfiguration } from '../configuration/readConfiguration';
import { UnreadableValueNotice } from './UnreadableValueNotice';

function findConfigurationProblem(text: string): string | undefined {
  return readConfiguration(text).problems[0];
}

export function StoredDataNotices(): ReactElement {
  const isFromNewerVersion = useConfigurationState((state) => state.isFromNewerVersion);
  if (isFromNewerVersion) {
    return (
      <Banner
        tone="error"
        icon="warning"
        title="Your data is from a newer version"
        description="The keyboard still types, but nothing is saved until you update the app."
      />
    );
  }
  return (
    <>
      <UnreadableValueNotice
        storeKey="configuration"
        subject="some of your settings"
        findProblem={findConfigurationProblem}
      />
      <UnreadableValueNotice storeKey="clipboard" subject="some of your clipboard history" />
      <UnreadableValueNotice storeKey="userWords" subject="some of your learned words" />
      <UnreadableValueNotice storeKey="emojiPrefs" subject="your recent emoji or skin tone" />
      <UnreadableValueNotice storeKey="keyboardState" subject="your current language or one-handed side" />
      <UnreadableValueNotice storeKey="entitlement" subject="your Premium status" />
    </>
  );
}
