import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FieldOutline } from '../../components/FieldOutline';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useIsLargeText } from '../../components/useIsLargeText';
import type { KeyLogEntry, KeyLogFieldHandle, MacroResult } from '../../services/NativeViews';
import { useServices } from '../../services/ServicesProvider';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, SPACING, TYPOGRAPHY } from '../../theme/tokens';
import type { MacroStep } from '../configuration/schemas';
import { INPUT_TYPES, type FieldType } from './fieldTypes';
import { KeyLog } from './KeyLog';

const MAX_LOG_ENTRY_COUNT: number = 40;

export interface TestFieldHandle {
  focusField(): Promise<void>;
  /** Clears the text and the key log. */
  clearField(): Promise<void>;
  /** Clears the field, then plays `steps` through the core's macro player. */
  playMacro(steps: readonly MacroStep[]): Promise<MacroResult>;
}

interface TestFieldProps {
  ref?: Ref<TestFieldHandle>;
  placeholder: string;
  emptyLogMessage: string;
  fieldType?: FieldType;
  /** Logs committed text as well as key events. */
  isTextLogged?: boolean;
  /** Shown beside the field. */
  action?: ReactNode;
  onMacroStep?: (stepIndex: number) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

/** A native text field above a log of what it received. */
export function TestField({
  ref,
  placeholder,
  emptyLogMessage,
  fieldType = 'text',
  isTextLogged = false,
  action,
  onMacroStep,
  onFocusChange,
}: TestFieldProps): ReactElement {
  const { KeyLogField } = useServices().views;
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const fieldRef = useRef<KeyLogFieldHandle>(null);
  const [entries, setEntries] = useState<KeyLogEntry[]>([]);
  const [isEmpty, setIsEmpty] = useState(true);
  const [isFocused, setIsFocused] = useState(false);
  const isPassword = fieldType === 'password';

  function appendEntry(entry: KeyLogEntry): void {
    // A hardware keyboard sends a password as key events, so those are not logged either.
    if (isPassword || (entry.type === 'text' && !isTextLogged)) return;
    setEntries((previousEntries) => [...previousEntries, entry].slice(-MAX_LOG_ENTRY_COUNT));
  }

  async function clearField(): Promise<void> {
    setEntries([]);
    await fieldRef.current?.clearText();
  }

  useImperativeHandle(ref, () => ({
    clearField,
    async focusField(): Promise<void> {
      await fieldRef.current?.focusField();
    },
    async playMacro(steps): Promise<MacroResult> {
      await clearField();
      return fieldRef.current?.playMacro(JSON.stringify(steps)) ?? 'interrupted';
    },
  }));

  return (
    <View style={styles.container}>
      <View style={[styles.controls, !isLargeText && styles.horizontalControls]}>
        <FieldOutline isFocused={isFocused} style={!isLargeText && styles.fill}>
          <KeyLogField
            ref={fieldRef}
            inputType={INPUT_TYPES[fieldType]}
            placeholder={placeholder}
            accessibilityLabel="Test field"
            textColor={colors.text}
            placeholderColor={colors.textSecondary}
            cursorColor={colors.primary}
            style={[styles.field, { height: TYPOGRAPHY.row.lineHeight * fontScale + 30 }]}
            onKeyLogEntry={appendEntry}
            onEmptyChange={setIsEmpty}
            onFocusChange={(hasFocus) => {
              setIsFocused(hasFocus);
              onFocusChange?.(hasFocus);
            }}
            onMacroStep={onMacroStep}
          />
          {isEmpty && entries.length === 0 ? (
            <View style={styles.icon}>
              <Icon name="keyboard" />
            </View>
          ) : (
            <IconButton icon="close" label="Clear test field" onPress={() => void clearField()} />
          )}
        </FieldOutline>
        {action}
      </View>
      <KeyLog entries={entries} emptyMessage={isPassword ? 'Off in password fields.' : emptyLogMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.gap },
  // A stacked action is above the field, so that the field and the key log fit above the keyboard together.
  controls: { flexDirection: 'column-reverse', gap: SPACING.small },
  horizontalControls: { flexDirection: 'row' },
  fill: { flex: 1 },
  field: { flex: 1, marginLeft: 14 },
  icon: { width: MIN_TOUCH_TARGET_DP, alignItems: 'center' },
});
