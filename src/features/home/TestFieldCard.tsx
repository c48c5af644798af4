import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { SPACING } from '../../theme/tokens';
import type { FieldType } from '../testField/fieldTypes';
import { TestField, type TestFieldHandle } from '../testField/TestField';
import { FieldTypeSelector } from './FieldTypeSelector';

const PLACEHOLDERS: Record<FieldType, string> = {
  text: 'Try your keyboard here',
  terminal: 'Type as in a terminal',
  password: 'Type a test password',
  number: 'Type a number',
  phone: 'Type a phone number',
  date: 'Type a date or time',
};

export function TestFieldCard(): ReactElement {
  const testFieldRef = useRef<TestFieldHandle>(null);
  const [fieldType, setFieldType] = useState<FieldType>('text');

  async function changeFieldType(nextFieldType: FieldType): Promise<void> {
    // The field is cleared first, because any other type would reveal a typed password.
    await testFieldRef.current?.clearField();
    setFieldType(nextFieldType);
    await testFieldRef.current?.focusField();
  }

  return (
    <RowGroup>
      <FieldTypeSelector value={fieldType} onValueChange={(value) => void changeFieldType(value)} />
      <View style={styles.field}>
        <TestField
          ref={testFieldRef}
          fieldType={fieldType}
          placeholder={PLACEHOLDERS[fieldType]}
          emptyLogMessage="Shortcuts you press show up here."
        />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  field: { padding: SPACING.page, paddingBottom: SPACING.gap },
});
