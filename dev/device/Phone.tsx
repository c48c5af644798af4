import { type PropsWithChildren, type ReactElement, useEffect, useSyncExternalStore } from 'react';

import { notifyHost } from '../host/hostConnection';
import { useFocusedField } from '../keyboard/focusedField';
import { KeyboardArea, NAVIGATION_BAR_HEIGHT_DP } from '../keyboard/KeyboardArea';
import { SystemDialog } from './SystemDialog';
import { useDeviceState } from './useDeviceState';
import { useElementSize } from './useElementSize';

const DARK_SCHEME_QUERY = matchMedia('(prefers-color-scheme: dark)');

// react-native-web's useColorScheme subscribes again on each render, and can miss a change.
function subscribeToColorScheme(listener: () => void): () => void {
  DARK_SCHEME_QUERY.addEventListener('change', listener);
  return () => DARK_SCHEME_QUERY.removeEventListener('change', listener);
}

/** The phone's screen: the app, which shrinks when the keyboard opens under it. */
export function Phone({ children }: PropsWithChildren): ReactElement {
  const { isLandscape, hasHardwareKeyboard } = useDeviceState();
  const isSystemDark = useSyncExternalStore(subscribeToColorScheme, () => DARK_SCHEME_QUERY.matches);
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
