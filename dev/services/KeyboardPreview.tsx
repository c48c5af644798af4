import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { KeyboardPreviewProps } from '../../src/services/NativeViews';

export function KeyboardPreview({ style }: KeyboardPreviewProps): ReactElement {
  return <View style={[{ height: 312 }, style]} />;
}
