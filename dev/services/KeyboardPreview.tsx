import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import type { KeyboardPreviewProps } from '../../src/services/NativeViews';
import { addHostListener, notifyHost } from '../host/hostConnection';
import { HostNotice } from '../host/HostNotice';
import type { Frame } from '../keyboard/Frame';
import { FrameCanvas } from '../keyboard/FrameCanvas';

export function KeyboardPreview({ style }: KeyboardPreviewProps): ReactElement {
  const [widthDp, setWidthDp] = useState(0);
  const [frame, setFrame] = useState<Frame | null>(null);

  useEffect(() => addHostListener('previewFrame', (event) => setFrame(event.frame)), []);

  useEffect(() => {
    if (widthDp === 0) return;
    notifyHost({ type: 'setPreviewWidth', widthDp });
    return () => notifyHost({ type: 'setPreviewWidth', widthDp: null });
  }, [widthDp]);

  return (
    <View style={style} onLayout={({ nativeEvent }) => setWidthDp(nativeEvent.layout.width)}>
      {frame ? <FrameCanvas frame={frame} /> : <HostNotice />}
    </View>
  );
}
