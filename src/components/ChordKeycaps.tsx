import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Keycap, type KeycapVariant } from './Keycap';
import { Text } from './Text';

interface ChordKeycapsProps {
  /** The modifiers and then the key, such as `['Ctrl', 'C']`. */
  labels: readonly string[];
  variant?: KeycapVariant;
}

export function ChordKeycaps({ labels, variant }: ChordKeycapsProps): ReactElement {
  return (
    <View accessible aria-label={labels.join('+')} style={styles.chord}>
      {labels.map((label, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text color="textSecondary" allowFontScaling={false}>
              +
            </Text>
          )}
          <Keycap label={label} size="small" variant={variant} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chord: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 5 },
});
