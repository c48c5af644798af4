import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldOutline } from './FieldOutline';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, autoFocus, onChangeText }: SearchFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldOutline isFocused={isFocused}>
      <View style={styles.icon}>
        <Icon name="search" />
      </View>
      <TextInput
        aria-label={label}
        placeholder={label}
        value={value}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />}
    </FieldOutline>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: 14 },
});
