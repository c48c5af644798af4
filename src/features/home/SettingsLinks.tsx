import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { useConfiguration } from '../configuration/ConfigurationProvider';
import { useIsPremium } from '../premium/useIsPremium';
import { useCoreValue } from '../storedData/useCoreValue';
import {
  summarizeAppearance,
  summarizeClipboard,
  summarizeFeedback,
  summarizeFunctionRow,
  summarizeLanguages,
  summarizeTyping,
} from './summaries';

interface SettingsLinkProps {
  href: Href;
  icon: IconName;
  title: string;
  description: string;
}

function SettingsLink({ href, ...rowProps }: SettingsLinkProps): ReactElement {
  function openScreen(): void {
    // The navigator blurs only React Native's own inputs, and the test field is a native view.
    void KeyboardController.dismiss();
    router.navigate(href);
  }
  return <NavigationRow {...rowProps} onPress={openScreen} />;
}

export function SettingsLinks(): ReactElement {
  const configuration = useConfiguration();
  const { settings } = configuration;
  const clips = useCoreValue('clipboard');
  const premiumSummary = useIsPremium() ? 'Unlocked' : 'Macros and more custom keys';
  return (
    <>
      <SectionHeader title="Keys" />
      <RowGroup>
        <SettingsLink
          href="/function-row"
          icon="keyboard"
          title="Function row"
          description={summarizeFunctionRow(configuration)}
        />
        <SettingsLink href="/languages" icon="language" title="Languages" description={summarizeLanguages(settings)} />
        <SettingsLink href="/typing" icon="spellcheck" title="Typing" description={summarizeTyping(settings)} />
      </RowGroup>

      <SectionHeader title="Look and feel" />
      <RowGroup>
        <SettingsLink
          href="/appearance"
          icon="palette"
          title="Appearance"
          description={summarizeAppearance(settings)}
        />
        <SettingsLink
          href="/feedback"
          icon="mobile_vibrate"
          title="Feedback"
          description={summarizeFeedback(settings)}
        />
      </RowGroup>

      <SectionHeader title="More" />
      <RowGroup>
        <SettingsLink
          href="/clipboard"
          icon="content_paste"
          title="Clipboard"
          description={summarizeClipboard(clips)}
        />
        <SettingsLink href="/premium" icon="workspace_premium" title="Premium" description={premiumSummary} />
        <SettingsLink
          href="/backup"
          icon="settings_backup_restore"
          title="Backup"
          description="Export or import your setup"
        />
        <SettingsLink href="/about" icon="info" title="About" description="Privacy and licenses" />
      </RowGroup>
    </>
  );
}
