import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reorderItems } from 'react-native-reorderable-list';
import { toast } from 'sonner-native';

import { RowGroup } from '../../components/Card';
import { HintText } from '../../components/HintText';
import { ReorderableList } from '../../components/reorder/ReorderableList';
import { ReorderableRow } from '../../components/reorder/ReorderableRow';
import { CheckboxRow } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SPACING } from '../../theme/tokens';
import { useSettings, useUpdateSettings } from '../configuration/ConfigurationProvider';
import { getLanguages, LANGUAGES, type Language } from '../configuration/languages';
import { SettingsSchema } from '../configuration/schemas';
import { validateValue } from '../configuration/validation';

export function LanguagesScreen(): ReactElement {
  const enabledIds = useSettings().enabledLanguages;
  const updateSettings = useUpdateSettings();
  const availableLanguages = LANGUAGES.filter(({ id }) => !enabledIds.includes(id));

  function saveEnabledIds(languageIds: string[]): void {
    const result = validateValue(SettingsSchema.entries.enabledLanguages, languageIds);
    if (result.isValid) updateSettings({ enabledLanguages: result.value });
    else toast.error(result.problem);
  }

  function renderCheckboxRow({ id, nativeName, englishName }: Language): ReactElement {
    const isEnabled = enabledIds.includes(id);
    const toggledIds = isEnabled ? enabledIds.filter((enabledId) => enabledId !== id) : [...enabledIds, id];
    return (
      <CheckboxRow
        key={id}
        title={nativeName}
        description={englishName === nativeName ? undefined : englishName}
        value={isEnabled}
        style={[styles.row, isEnabled && styles.enabledRow]}
        onValueChange={() => saveEnabledIds(toggledIds)}
      />
    );
  }

  return (
    <Screen title="Languages" isScrollable={false}>
      <ReorderableList
        data={getLanguages(enabledIds)}
        keyExtractor={(language) => language.id}
        initialNumToRender={LANGUAGES.length}
        renderItem={({ item, index }) => (
          <ReorderableRow index={index} label={item.englishName}>
            <View style={styles.fill}>{renderCheckboxRow(item)}</View>
          </ReorderableRow>
        )}
        ListHeaderComponent={
          <SectionHeader title="Enabled" detail={`${enabledIds.length} of ${LANGUAGES.length}`} style={styles.header} />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <HintText>
              {enabledIds.length > 1
                ? 'Drag to set the order of the language key.'
                : 'Add a language, then switch with the language key.'}
            </HintText>
            {availableLanguages.length > 0 && (
              <>
                <SectionHeader title="Available" />
                <RowGroup>{availableLanguages.map(renderCheckboxRow)}</RowGroup>
              </>
            )}
          </View>
        }
        onMove={(fromIndex, toIndex) => saveEnabledIds(reorderItems(enabledIds, fromIndex, toIndex))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { marginBottom: SPACING.small },
  row: { minHeight: 60, paddingVertical: SPACING.small },
  enabledRow: { paddingLeft: SPACING.small },
  footer: { gap: SPACING.gap, paddingTop: SPACING.small },
});
