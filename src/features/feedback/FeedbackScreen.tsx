import type { ReactElement } from 'react';

import { Card, RowGroup } from '../../components/Card';
import { HintText } from '../../components/HintText';
import { SwitchRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Slider } from '../../components/Slider';
import { useServices } from '../../services/ServicesProvider';
import { useSettings, useUpdateSettings } from '../configuration/ConfigurationProvider';
import { LIMITS } from '../configuration/limits';
import type { Settings } from '../configuration/schemas';
import { SampleKey } from './SampleKey';

const LEVEL_STEP: number = 5;
const LONG_PRESS_STEP_MS: number = 25;

function formatLevel(level: number): string {
  return level === 0 ? 'Off' : `${level}%`;
}

export function FeedbackScreen(): ReactElement {
  const { system } = useServices();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const hasVibrator = system.hasVibrator();
  const effectiveHaptic = hasVibrator ? settings.haptic : 0;

  /** Saves one level and plays it alone. */
  function updateLevel(change: Partial<Pick<Settings, 'haptic' | 'volume'>>): boolean {
    const isSaved = updateSettings(change);
    if (isSaved) system.playKeyFeedback(change.haptic ?? 0, change.volume ?? 0);
    return isSaved;
  }

  return (
    <Screen title="Feedback">
      <SampleKey
        hasPreview={settings.preview}
        longPressMs={settings.longPressMs}
        onPressIn={() => system.playKeyFeedback(effectiveHaptic, settings.volume)}
      />
      <RowGroup>
        <SwitchRow
          title="Key preview"
          description="Show each letter above your finger"
          value={settings.preview}
          onValueChange={(preview) => updateSettings({ preview })}
        />
      </RowGroup>
      <Card>
        <Slider
          label="Haptic strength"
          value={effectiveHaptic}
          valueText={formatLevel(effectiveHaptic)}
          range={LIMITS.haptic}
          step={LEVEL_STEP}
          disabledReason={hasVibrator ? undefined : 'This device can’t vibrate.'}
          onValueChange={(haptic) => updateLevel({ haptic })}
        />
        <Slider
          label="Sound volume"
          value={settings.volume}
          valueText={formatLevel(settings.volume)}
          range={LIMITS.volume}
          step={LEVEL_STEP}
          onValueChange={(volume) => updateLevel({ volume })}
        />
        <Slider
          label="Long-press delay"
          value={settings.longPressMs}
          valueText={`${settings.longPressMs} ms`}
          range={LIMITS.longPressMs}
          step={LONG_PRESS_STEP_MS}
          onValueChange={(longPressMs) => updateSettings({ longPressMs })}
        />
      </Card>
      {hasVibrator && <HintText>No vibration? Turn on Touch feedback in your phone’s settings.</HintText>}
    </Screen>
  );
}
