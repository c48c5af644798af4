// The JSON messages of the WebSocket. HostRequest.kt and HostEvent.kt in dev/keyboard-host declare the other side.

import type { CompanionApi } from '../../src/services/CompanionApi';
import type { DeviceState } from '../device/DeviceState';
import type { Frame } from '../keyboard/Frame';

/** A window event that tests dispatch to request `showNode`. Its `detail` is the node id. */
export const SHOW_NODE_EVENT = 'shownode';

export interface EditorState {
  text: string;
  selectionStart: number;
  selectionEnd: number;
}

export interface EditorInfo {
  inputType: number;
  imeOptions: number;
  isKeyLogField: boolean;
}

interface Display {
  widthDp: number;
  screenHeightDp: number;
  isSystemDark: boolean;
  hasHardwareKeyboard: boolean;
  bottomInsetDp: number;
}

export type PointerAction = 'DOWN' | 'MOVE' | 'UP' | 'CANCEL';

export type HostRequest =
  | { type: 'connect'; storedValues: Record<string, string>; deviceLanguageTag: string; device: DeviceState }
  | { type: 'setValue'; key: string; value: string }
  | { type: 'setDevice'; device: DeviceState }
  | ({ type: 'setDisplay' } & Display)
  | { type: 'setPreviewWidth'; widthDp: number | null }
  | ({ type: 'startInput'; editorId: number; state: EditorState } & EditorInfo)
  | { type: 'setEditorState'; state: EditorState }
  | { type: 'finishInput' }
  | { type: 'sendPointerEvent'; action: PointerAction; pointerId: number; x: number; y: number }
  | { type: 'showNode'; nodeId: string }
  | { type: 'copyText'; text: string }
  | { type: 'playMacro'; stepsJson: string }
  | { type: 'callCompanion'; name: keyof CompanionApi; parameters: string[] };

export type HostEvent =
  | { type: 'response'; requestId: number; result: string | null; error: string | null }
  | { type: 'frame'; frame: Frame }
  | { type: 'previewFrame'; frame: Frame }
  | { type: 'value'; key: string; value: string }
  | { type: 'editorState'; editorId: number; state: EditorState }
  | { type: 'editorAction'; editorId: number }
  | { type: 'loggedKey'; keyCode: number; metaState: number }
  | { type: 'loggedText'; text: string }
  | { type: 'macroStep'; stepIndex: number }
  | { type: 'openApp'; uri: string }
  | { type: 'showInputMethodPicker' };
