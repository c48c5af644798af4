import { useState, type ReactElement } from 'react';

import { NativeKeyboardPreview } from '../../../modules/keyboard';
import type { KeyboardPreviewProps } from '../NativeViews';

export function KeyboardPreview({ style }: KeyboardPreviewProps): ReactElement {
  const [height, setHeight] = useState(0);
  return (
    <NativeKeyboardPreview
      style={[{ width: '100%', height }, style]}
      onHeightChange={({ nativeEvent }) => setHeight(nativeEvent.heightDp)}
    />
  );
}
