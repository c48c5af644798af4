import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { PrivacyLine } from '../about/PrivacyLine';
import { useSetupState } from '../setup/SetupProvider';
import { isKeyboardActive } from '../setup/setupStore';
import { StoredDataNotices } from '../storedData/StoredDataNotices';
import { HomeHeader } from './HomeHeader';
import { SettingsLinks } from './SettingsLinks';
import { TestFieldCard } from './TestFieldCard';

export function HomeScreen(): ReactElement | null {
  const { status, isSetupRequired } = useSetupState();
  if (status === null) return null;
  if (isSetupRequired) return <Redirect href="/setup" />;

  const isActive = isKeyboardActive(status);
  return (
    <Screen header={<HomeHeader isKeyboardActive={isActive} />}>
      {!isActive && (
        <Banner
          icon="info"
          title={status.isEnabled ? 'Another keyboard is in use' : 'The keyboard isn’t enabled'}
          action={{ label: 'Set up', onPress: () => router.navigate('/setup') }}
        />
      )}
      <StoredDataNotices />
      <TestFieldCard />
      <SettingsLinks />
      <PrivacyLine />
    </Screen>
  );
}
