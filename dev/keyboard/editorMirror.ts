import type { Unsubscribe } from '../../src/services/KeyValueStore';
import { addHostListener, callHost, notifyHost } from '../host/hostConnection';
import type { EditorState } from '../host/protocol';
import { getEditorInfo, type TextField } from './editorInfo';

let nextEditorId = 0;

function readEditorState({ value, selectionStart, selectionEnd }: TextField): EditorState {
  return { text: value, selectionStart: selectionStart ?? 0, selectionEnd: selectionEnd ?? 0 };
}

export function writeEditorState(field: TextField, { text, selectionStart, selectionEnd }: EditorState): void {
  // React intercepts an assignment to `value`, and then ignores the input event.
  field.setRangeText(text, 0, field.value.length);
  field.setSelectionRange(selectionStart, selectionEnd);
  if (selectionEnd === text.length) field.scrollTo(field.scrollWidth, field.scrollHeight);
  field.dispatchEvent(new InputEvent('input', { bubbles: true }));
}

/** Starts input on `field`, and keeps its text and selection equal to those of the host's fake editor. */
export function startMirroring(field: TextField): Unsubscribe {
  const editorId = nextEditorId++;
  let hostState = readEditorState(field);

  const reportBrowserEdit = (): void => {
    const state = readEditorState(field);
    if (JSON.stringify(state) === JSON.stringify(hostState)) return;
    hostState = state;
    notifyHost({ type: 'setEditorState', state });
  };

  const reportCopy = (): void => {
    const { text, selectionStart, selectionEnd } = readEditorState(field);
    if (selectionStart < selectionEnd) notifyHost({ type: 'copyText', text: text.slice(selectionStart, selectionEnd) });
  };

  const hostSubscriptions = [
    addHostListener('editorState', (event) => {
      if (event.editorId !== editorId) return;
      hostState = event.state;
      writeEditorState(field, event.state);
    }),
    addHostListener('editorAction', (event) => {
      if (event.editorId === editorId)
        field.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
    }),
  ];
  const removeHostListeners = (): void => hostSubscriptions.forEach((unsubscribe) => unsubscribe());

  const listenerController = new AbortController();
  const options = { signal: listenerController.signal, capture: true };
  // A value that React sets fires no event, so each pointer down also compares the states.
  for (const type of ['input', 'selectionchange', 'pointerdown'])
    document.addEventListener(type, reportBrowserEdit, options);
  for (const type of ['copy', 'cut']) field.addEventListener(type, reportCopy, options);

  const startInput = (): void =>
    notifyHost({ type: 'startInput', editorId, state: hostState, ...getEditorInfo(field) });
  const inputTypeObserver = new MutationObserver(startInput);
  inputTypeObserver.observe(field, { attributeFilter: ['data-input-type'] });
  startInput();

  return () => {
    listenerController.abort();
    inputTypeObserver.disconnect();
    // The keyboard commits pending text while it finishes.
    callHost({ type: 'finishInput' }).then(removeHostListeners, removeHostListeners);
  };
}
