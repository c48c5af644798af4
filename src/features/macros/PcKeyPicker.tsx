import { Fragment, memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { searchPcKeys, type PcKey } from '../keys/pcKeys';
import { SelectableKey } from './SelectableKey';

interface PcKeyOptionProps {
  pcKey: PcKey;
  isSelected: boolean;
  onSelect: (keyCode: number) => void;
}

const PcKeyOption = memo(function PcKeyOption({ pcKey, isSelected, onSelect }: PcKeyOptionProps): ReactElement {
  return (
    <SelectableKey
      label={pcKey.label}
      accessibilityLabel={pcKey.name}
      hint={pcKey.shiftedLabel}
      isSelected={isSelected}
      onPress={() => onSelect(pcKey.keyCode)}
    />
  );
});

interface PcKeyPickerProps {
  selectedKeyCode: number | undefined;
  onSelect: (keyCode: number) => void;
}

export function PcKeyPicker({ selectedKeyCode, onSelect }: PcKeyPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const groups = searchPcKeys(query);
  return (
    <>
      <SearchField label="Search keys" value={query} onChangeText={setQuery} />
      {groups.length === 0 && (
        <EmptyState
          icon="search_off"
          title="No key matches"
          description="Try a name such as Enter, F5 or Print Screen."
        />
      )}
      {groups.map(({ title, keys }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <View style={styles.keys}>
            {keys.map((key) => (
              <PcKeyOption
                key={key.keyCode}
                pcKey={key}
                isSelected={key.keyCode === selectedKeyCode}
                onSelect={onSelect}
              />
            ))}
          </View>
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  keys: { flexDirection: 'row', flexWrap: 'wrap', gap: 7 },
});
