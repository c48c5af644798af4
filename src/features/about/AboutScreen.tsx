import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { NavigationRow, Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { APP_NAME, APP_VERSION } from './appInfo';
import { AppLogo } from './AppLogo';
import { NoticeRow } from './NoticeRow';
import notices from './notices.json';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <RowGroup>
        <Row leading={<AppLogo size={40} />} title={APP_NAME} description={`Version ${APP_VERSION}`} />
      </RowGroup>

      <SectionHeader title="Privacy" />
      <RowGroup>
        <Row
          icon="verified_user"
          title="What you type stays on this device"
          description="The app has no internet permission, accounts, ads or analytics."
        />
        <Row
          icon="content_paste"
          title="Your words and clips are yours"
          description="Learned words and clipboard history are stored only here and left out of every backup. Delete them at any time."
        />
        <Row
          icon="visibility_off"
          title="Password fields leave no trace"
          description="Suggestions, learning, dictation and clipboard history are off in them."
        />
        <Row
          icon="mic"
          title="Dictation works offline"
          description="Your phone’s on-device recognizer listens only while the voice panel is open."
        />
        <Row
          icon="workspace_premium"
          title="Google Play handles purchases"
          description="The app never sees your payment details."
        />
      </RowGroup>

      <SectionHeader title="Notices and licenses" />
      <RowGroup>
        <NavigationRow
          title="Open-source libraries"
          description="The code that the app is built with"
          onPress={() => router.navigate('/libraries')}
        />
        {notices.map((notice) => (
          <NoticeRow key={notice.name} notice={notice} />
        ))}
      </RowGroup>
    </Screen>
  );
}
