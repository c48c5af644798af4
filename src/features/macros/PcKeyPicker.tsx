import { Fragment, memo, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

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
  /** Shown above the keys, except during a search, whose results need the space above the keyboard. */
  children: ReactNode;
  onSelect: (keyCode: number) => void;
}

export function PcKeyPicker({ selectedKeyCode, children, onSelect }: PcKeyPickerProps): ReactElement {
  const [query, setQuery] = useState('');
  const groups = searchPcKeys(query);
  const selectKey = useCallback(
    (keyCode: number) => {
      onSelect(keyCode);
      setQuery('');
      Keyboard.dismiss();
    },
    [onSelect],
  );
  return (
    <>
      <SearchField label="Search keys" value={query} onChangeText={setQuery} />
      {query === '' && children}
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
                onSelect={selectKey}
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
