import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { PageBody } from '../../components/PageBody';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedChoice } from '../../components/SegmentedChoice';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useServices } from '../../services/ServicesProvider';
import { SPACING } from '../../theme/tokens';
import { useSettings, useUpdateSettings } from '../configuration/ConfigurationProvider';
import { LIMITS } from '../configuration/limits';
import { useCoreValue } from '../storedData/useCoreValue';
import { useUpdateCoreValue } from '../storedData/useUpdateCoreValue';
import { KEY_SIZE_LABELS, ONE_HANDED_LABELS, THEME_LABELS } from './labels';

const MIDPOINT_HEIGHT_PCT: number = (LIMITS.heightPct.min + LIMITS.heightPct.max) / 2;

interface ChoiceSettingProps<Value extends string> {
  label: string;
  labelsByValue: Record<Value, string>;
  value: Value;
  onValueChange: (value: Value) => void;
}

function ChoiceSetting<Value extends string>({
  labelsByValue,
  ...choiceProps
}: ChoiceSettingProps<Value>): ReactElement {
  const options = (Object.keys(labelsByValue) as Value[]).map((value) => ({ value, label: labelsByValue[value] }));
  return (
    <View style={styles.choice}>
      <Text variant="row">{choiceProps.label}</Text>
      <SegmentedChoice options={options} {...choiceProps} />
    </View>
  );
}

export function AppearanceScreen(): ReactElement {
  const { KeyboardPreview } = useServices().views;
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { oneHanded } = useCoreValue('keyboardState');
  const updateCoreValue = useUpdateCoreValue();
  return (
    <Screen title="Appearance" isScrollable={false}>
      <PageBody>
        <Card style={styles.card}>
          <ChoiceSetting
            label="Theme"
            labelsByValue={THEME_LABELS}
            value={settings.theme}
            onValueChange={(theme) => updateSettings({ theme })}
          />
          <ChoiceSetting
            label="Key size"
            labelsByValue={KEY_SIZE_LABELS}
            value={settings.keySize}
            onValueChange={(keySize) => updateSettings({ keySize })}
          />
          <Slider
            label="Height"
            value={settings.heightPct}
            valueText={`${settings.heightPct}%`}
            range={LIMITS.heightPct}
            step={1}
            midpointLabel={`${MIDPOINT_HEIGHT_PCT}%`}
            onValueChange={(heightPct) => updateSettings({ heightPct })}
          />
          <ChoiceSetting
            label="One-handed mode"
            labelsByValue={ONE_HANDED_LABELS}
            value={oneHanded}
            onValueChange={(side) => updateCoreValue((companion) => companion.setOneHandedSide(side))}
          />
        </Card>
      </PageBody>
      {/* Below the controls, so that a change of height does not move the slider under the finger. */}
      <SectionHeader title="Preview" style={styles.previewHeader} />
      <View accessible role="img" aria-label="Keyboard preview" style={styles.preview}>
        <KeyboardPreview />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.page },
  previewHeader: { marginHorizontal: SPACING.page, marginTop: SPACING.small, marginBottom: SPACING.small },
  // In a short window the preview is cropped, so that the controls stay reachable.
  preview: { maxHeight: '55%', overflow: 'hidden' },
  choice: { gap: SPACING.small },
});
