import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** What the field received: the down event of a key other than a modifier, or committed text. */
export type KeyLogEntry = { type: 'key'; keyCode: number; metaState: number } | { type: 'text'; text: string };

export type MacroResult = 'completed' | 'interrupted';

export interface KeyLogFieldHandle {
  /** Focuses the field and shows the keyboard. */
  focusField(): Promise<void>;
  clearText(): Promise<void>;
  /** Focuses the field and runs the core's macro player on it. `stepsJson` is a JSON array of `MacroStep`. */
  playMacro(stepsJson: string): Promise<MacroResult>;
}

/** A one-line text field with no border, background or padding of its own. It needs a height from `style`. */
export interface KeyLogFieldProps {
  ref?: Ref<KeyLogFieldHandle>;
  /** The Android input type that the keyboard sees; 0 is a terminal. A change restarts the input. */
  inputType: number;
  placeholder: string;
  accessibilityLabel: string;
  /** Colors are `#RRGGBB`. */
  textColor: string;
  placeholderColor: string;
  cursorColor: string;
  style?: StyleProp<ViewStyle>;
  onKeyLogEntry(entry: KeyLogEntry): void;
  onEmptyChange?(isEmpty: boolean): void;
  onFocusChange?(isFocused: boolean): void;
  onMacroStep?(stepIndex: number): void;
}

/** The keyboard as the stored settings draw it, not interactive. It fills its parent's width and sets its own height. */
export interface KeyboardPreviewProps {
  style?: StyleProp<ViewStyle>;
}

export interface NativeViews {
  KeyLogField: ComponentType<KeyLogFieldProps>;
  KeyboardPreview: ComponentType<KeyboardPreviewProps>;
}
