import type { ReactElement } from 'react';

import { NativeKeyLogField } from '../../../modules/keyboard';
import type { KeyLogFieldProps } from '../NativeViews';

export function KeyLogField({
  accessibilityLabel,
  onKeyLogEntry,
  onEmptyChange,
  onFocusChange,
  onMacroStep,
  ...nativeProps
}: KeyLogFieldProps): ReactElement {
  return (
    <NativeKeyLogField
      {...nativeProps}
      label={accessibilityLabel}
      onKeyReceived={({ nativeEvent: { keyCode, metaState } }) => onKeyLogEntry({ type: 'key', keyCode, metaState })}
      onTextReceived={({ nativeEvent }) => onKeyLogEntry({ type: 'text', text: nativeEvent.text })}
      onEmptyChange={({ nativeEvent }) => onEmptyChange?.(nativeEvent.isEmpty)}
      onFieldFocusChange={({ nativeEvent }) => onFocusChange?.(nativeEvent.isFocused)}
      onMacroStep={({ nativeEvent }) => onMacroStep?.(nativeEvent.stepIndex)}
    />
  );
}
