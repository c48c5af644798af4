import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { KeyLogFieldProps } from '../../src/services/NativeViews';

/** `fireEvent(field, 'keyLogEntry', entry)` emits an event from the fake `KeyLogField`. */
export function createFakeViews() {
  const keyLogFieldHandle = {
    focusField: jest.fn().mockResolvedValue(undefined),
    clearText: jest.fn().mockResolvedValue(undefined),
    playMacro: jest.fn().mockResolvedValue('completed'),
  };

  function KeyLogField({ ref, ...props }: KeyLogFieldProps) {
    useImperativeHandle(ref, () => keyLogFieldHandle);
    return <View {...props} />;
  }

  function KeyboardPreview() {
    return <View />;
  }

  return { KeyLogField, KeyboardPreview, keyLogFieldHandle };
}
