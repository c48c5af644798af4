import type { ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/Row';
import { useSettings, useUpdateSettings } from '../configuration/ConfigurationProvider';

const SWITCHES = [
  { settingName: 'suggestions', title: 'Suggestions', description: 'Show English words as you type' },
  { settingName: 'autocorrect', title: 'Autocorrect', description: 'Space fixes a typo; Backspace undoes it' },
  {
    settingName: 'isAutoCapitalizationEnabled',
    title: 'Automatic capitals',
    description: 'Start each sentence with a capital',
  },
  { settingName: 'isNumberRowEnabled', title: 'Number row', description: 'Always show digits above the letters' },
] as const;

export function TypingSwitches(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      {SWITCHES.map(({ settingName, title, description }) => (
        <SwitchRow
          key={settingName}
          title={title}
          description={description}
          value={settings[settingName]}
          onValueChange={(value) => updateSettings({ [settingName]: value })}
        />
      ))}
    </RowGroup>
  );
}
