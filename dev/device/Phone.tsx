import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { notifyHost } from '../host/hostConnection';
import { useFocusedField } from '../keyboard/focusedField';
import { KeyboardArea, NAVIGATION_BAR_HEIGHT_DP } from '../keyboard/KeyboardArea';
import { SystemDialog } from './SystemDialog';
import { useDeviceState } from './useDeviceState';
import { useElementSize } from './useElementSize';

/** The phone's screen: the app, which shrinks when the keyboard opens under it. */
export function Phone({ children }: PropsWithChildren): ReactElement {
  const { isLandscape, hasHardwareKeyboard } = useDeviceState();
  const isSystemDark = useColorScheme() === 'dark';
  const { field } = useFocusedField();
  const [screenRef, screenSize] = useElementSize();
  const [appRef, appSize] = useElementSize();

  useEffect(() => {
    if (screenSize === null) return;
    notifyHost({
      type: 'setDisplay',
      widthDp: screenSize.width,
      screenHeightDp: screenSize.height,
      isSystemDark,
      hasHardwareKeyboard,
      bottomInsetDp: NAVIGATION_BAR_HEIGHT_DP,
    });
  }, [screenSize, isSystemDark, hasHardwareKeyboard]);

  useEffect(() => {
    field?.scrollIntoView({ block: 'nearest' });
  }, [field, appSize]);

  return (
    <div ref={screenRef} className="phone" data-landscape={isLandscape}>
      <main ref={appRef}>{children}</main>
      <KeyboardArea />
      <SystemDialog />
    </div>
  );
}
