import '@expo/metro-runtime';
import './preview.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { createRootComponent } from '../src/createRootComponent';
import { ControlPanel } from './device/ControlPanel';
import { Phone } from './device/Phone';
import { connectToHost } from './host/connectToHost';
import { trackFocusedField } from './keyboard/focusedField';
import { registerFonts } from './keyboard/fonts';
import { browserBackupFiles } from './services/browserBackupFiles';
import { browserStore } from './services/browserStore';
import { fakeSystemService } from './services/fakeSystemService';
import { hostCompanionApi } from './services/hostCompanionApi';
import { KeyboardPreview } from './services/KeyboardPreview';
import { KeyLogField } from './services/KeyLogField';

const App = createRootComponent({
  store: browserStore,
  system: fakeSystemService,
  companion: hostCompanionApi,
  backupFiles: browserBackupFiles,
  views: { KeyLogField, KeyboardPreview },
});

function Preview(): ReactElement {
  return (
    <>
      <Phone>
        <App />
      </Phone>
      <ControlPanel />
    </>
  );
}

connectToHost();
trackFocusedField();
registerFonts();
registerRootComponent(Preview);
