import { create } from 'zustand';

import type { Unsubscribe } from '../../src/services/KeyValueStore';
import type { TextField } from './editorInfo';
import { startMirroring } from './editorMirror';

/** The field that the keyboard types into. The keyboard is visible while there is one. */
export const useFocusedField = create<{ field: TextField | null }>(() => ({ field: null }));

let stopMirroring: Unsubscribe | undefined;

// Not every browser fires focusout for a field that is removed or hidden.
const visibilityObserver = new ResizeObserver(([entry]) => {
  if (entry?.contentRect.width === 0) setFocusedField(null);
});

function setFocusedField(field: TextField | null): void {
  if (field === useFocusedField.getState().field) return;
  stopMirroring?.();
  visibilityObserver.disconnect();
  stopMirroring = field ? startMirroring(field) : undefined;
  if (field) visibilityObserver.observe(field);
  useFocusedField.setState({ field });
}

export function hideKeyboard(): void {
  useFocusedField.getState().field?.blur();
  setFocusedField(null);
}

function isInside(target: EventTarget | null, selector: string): boolean {
  return target instanceof Element && target.closest(selector) !== null;
}

function isTextField(target: EventTarget | null): target is TextField {
  return isInside(target, ':is(input, textarea):read-write');
}

export function trackFocusedField(): void {
  document.addEventListener('focusin', ({ target }) => {
    if (isTextField(target)) setFocusedField(target);
  });

  document.addEventListener('focusout', ({ target, relatedTarget }) => {
    const isWindowBlur = document.activeElement === target;
    if (!isWindowBlur && !isTextField(relatedTarget) && !isInside(relatedTarget, '.control-panel'))
      setFocusedField(null);
  });

  // On Android, a tap on a control does not take the focus from a text field.
  document.addEventListener('mousedown', (event) => {
    const isControl = isInside(event.target, '.phone :is(.keyboard, a, button, input, [tabindex])');
    if (isControl && !isTextField(event.target)) event.preventDefault();
  });
}
