import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { KeyLogFieldProps } from '../../src/services/NativeViews';
import { addHostListener, callHost } from '../host/hostConnection';
import { writeEditorState } from '../keyboard/editorMirror';
import { useFocusedField } from '../keyboard/focusedField';

const TEXT_PASSWORD_INPUT_TYPE = 0x81;

export function KeyLogField({ ref, onKeyLogEntry, onMacroStep, ...props }: KeyLogFieldProps): ReactElement {
  const [input, setInput] = useState<HTMLInputElement | null>(null);
  const isFocused = useFocusedField(({ field }) => field !== null && field === input);

  const reportFocus = useEffectEvent(() => props.onFocusChange?.(isFocused));
  useEffect(() => reportFocus(), [isFocused]);

  useEffect(() => {
    if (!isFocused) return;
    const subscriptions = [
      addHostListener('loggedKey', (event) => onKeyLogEntry({ ...event, type: 'key' })),
      addHostListener('loggedText', (event) => onKeyLogEntry({ ...event, type: 'text' })),
      addHostListener('macroStep', ({ stepIndex }) => onMacroStep?.(stepIndex)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [isFocused, onKeyLogEntry, onMacroStep]);

  useImperativeHandle(ref, () => ({
    clearText() {
      if (input) writeEditorState(input, { text: '', selectionStart: 0, selectionEnd: 0 });
      return Promise.resolve();
    },
    focusField: () => Promise.resolve(input?.focus()),
    playMacro(stepsJson) {
      input?.focus();
      return callHost({ type: 'playMacro', stepsJson });
    },
  }));

  const colors = {
    color: props.textColor,
    caretColor: props.cursorColor,
    '--placeholder-color': props.placeholderColor,
  };
  return (
    <View style={props.style}>
      <input
        ref={setInput}
        className="key-log-field"
        style={colors}
        type={props.inputType === TEXT_PASSWORD_INPUT_TYPE ? 'password' : 'text'}
        data-input-type={props.inputType}
        autoComplete="off"
        spellCheck={false}
        placeholder={props.placeholder}
        aria-label={props.accessibilityLabel}
        onInput={({ currentTarget, nativeEvent }) => {
          // Only input from the computer's keyboard has data; the host logs its own edits.
          if (nativeEvent.data) onKeyLogEntry({ type: 'text', text: nativeEvent.data });
          props.onEmptyChange?.(currentTarget.value === '');
        }}
      />
    </View>
  );
}
