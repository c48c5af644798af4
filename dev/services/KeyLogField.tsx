import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KeyLogFieldProps } from '../../src/services/NativeViews';

export function KeyLogField(props: KeyLogFieldProps): ReactElement {
  const colors = {
    color: props.textColor,
    caretColor: props.cursorColor,
    '--placeholder-color': props.placeholderColor,
  };
  return (
    <View style={props.style}>
      <input
        className="key-log-field"
        style={colors}
        placeholder={props.placeholder}
        aria-label={props.accessibilityLabel}
        onFocus={() => props.onFocusChange?.(true)}
        onBlur={() => props.onFocusChange?.(false)}
        onInput={({ currentTarget, nativeEvent }) => {
          if (nativeEvent.data) props.onKeyLogEntry({ type: 'text', text: nativeEvent.data });
          props.onEmptyChange?.(currentTarget.value === '');
        }}
      />
    </View>
  );
}
