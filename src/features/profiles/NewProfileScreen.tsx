import { useState, type ReactElement } from 'react';

import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { NavigationRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useConfiguration } from '../configuration/ConfigurationProvider';
import { createKeyIdentity } from '../userKeys/createKeyIdentity';
import { NewProfileSheet, type ProfileTemplate } from './NewProfileSheet';
import { createPresetRow, PRESETS, type Preset } from './presets';

const ICONS_BY_PRESET_ID: Partial<Record<string, IconName>> = {
  shell: 'terminal',
  tmux: 'splitscreen',
  vim: 'code',
  emacs: 'data_object',
  remoteDesktop: 'desktop_windows',
  writing: 'edit_note',
};

export function NewProfileScreen(): ReactElement {
  const configuration = useConfiguration();
  const [template, setTemplate] = useState<ProfileTemplate | null>(null);

  function selectPreset(preset: Preset): void {
    setTemplate({
      name: preset.name,
      isTerminal: preset.isTerminal,
      ...createPresetRow(preset, configuration, createKeyIdentity),
    });
  }

  function selectDefaultRow(): void {
    setTemplate({ name: 'My profile', isTerminal: false, row: configuration.defaultRow, newMacros: [] });
  }

  return (
    <Screen title="New profile">
      <SectionHeader title="Start from a preset" />
      <RowGroup>
        {PRESETS.map((preset) => (
          <NavigationRow
            key={preset.id}
            icon={ICONS_BY_PRESET_ID[preset.id] ?? 'keyboard'}
            title={preset.name}
            description={preset.description}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </RowGroup>
      <SectionHeader title="Or from your own keys" />
      <RowGroup>
        <NavigationRow
          icon="content_copy"
          title="Default row"
          description="A copy that you can change freely"
          onPress={selectDefaultRow}
        />
      </RowGroup>
      {template && <NewProfileSheet template={template} onDismiss={() => setTemplate(null)} />}
    </Screen>
  );
}
