import { type PointerEvent, type ReactElement, useEffect, useState } from 'react';

import { addHostListener, notifyHost, useHost } from '../host/hostConnection';
import { HostNotice } from '../host/HostNotice';
import type { PointerAction } from '../host/protocol';
import { AccessibilityNodes } from './AccessibilityNodes';
import { hideKeyboard, useFocusedField } from './focusedField';
import type { Frame } from './Frame';
import { FrameCanvas } from './FrameCanvas';
import { getCssColor } from './paintFrame';

export const NAVIGATION_BAR_HEIGHT_DP = 28;

function sendPointerEvent(action: PointerAction, { currentTarget, pointerId, clientX, clientY }: PointerEvent): void {
  if (action === 'DOWN') currentTarget.setPointerCapture(pointerId);
  else if (!currentTarget.hasPointerCapture(pointerId)) return;
  const { left, top } = currentTarget.getBoundingClientRect();
  notifyHost({ type: 'sendPointerEvent', action, pointerId, x: clientX - left, y: clientY - top });
}

/** Stands in for the input method's window, and for the navigation bar under it. */
export function KeyboardArea(): ReactElement {
  const { status, isBusy } = useHost();
  const { field } = useFocusedField();
  const [frame, setFrame] = useState<Frame | null>(null);

  useEffect(() => addHostListener('frame', (event) => setFrame(event.frame)), []);

  return (
    <section
      className="keyboard"
      aria-label="Keyboard"
      aria-busy={isBusy}
      data-host-state={status.state}
      hidden={field === null}
      onPointerDown={() => field?.focus()}
      onContextMenu={(event) => event.preventDefault()}
    >
      <HostNotice />
      {status.state === 'ready' && field && frame && (
        <div style={{ background: getCssColor(frame.backgroundColor) }}>
          <div
            className="keyboard-frame"
            onPointerDown={(event) => sendPointerEvent('DOWN', event)}
            onPointerMove={(event) => sendPointerEvent('MOVE', event)}
            onPointerUp={(event) => sendPointerEvent('UP', event)}
            onPointerCancel={(event) => sendPointerEvent('CANCEL', event)}
          >
            <FrameCanvas frame={frame} />
            <AccessibilityNodes nodes={frame.nodes} />
          </div>
          <button
            className="hide-keyboard"
            style={{ height: NAVIGATION_BAR_HEIGHT_DP }}
            aria-label="Hide keyboard"
            title="Hide keyboard"
            onClick={hideKeyboard}
          >
            <svg width="14" height="8" viewBox="0 0 14 8">
              <path d="m1 1 6 6 6-6" />
            </svg>
          </button>
        </div>
      )}
    </section>
  );
}
