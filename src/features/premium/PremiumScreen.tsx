import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ChordKeycaps } from '../../components/ChordKeycaps';
import { Hero } from '../../components/Hero';
import { Icon } from '../../components/Icon';
import { Keycap } from '../../components/Keycap';
import { navigateBack } from '../../components/navigateBack';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { SPACING } from '../../theme/tokens';
import { LIMITS } from '../configuration/limits';
import { ComparisonTable } from './ComparisonTable';
import { PurchaseControls } from './PurchaseControls';
import { useIsPremium } from './useIsPremium';
import { usePremiumPurchase } from './usePremiumPurchase';

/** Below this window height, divided by the font scale, fixed controls would leave no room for the content. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT_DP: number = 560;

function OwnedControls(): ReactElement {
  return (
    <>
      <Banner
        tone="success"
        icon="check_circle"
        title="Premium is unlocked"
        description="Thank you. It works offline too."
      />
      <Button label="Done" onPress={navigateBack} />
    </>
  );
}

export function PremiumScreen(): ReactElement {
  const isPremium = useIsPremium();
  const purchase = usePremiumPurchase();
  const { height, fontScale } = useWindowDimensions();
  const hasFixedFooter = height / fontScale >= MIN_FIXED_FOOTER_WINDOW_HEIGHT_DP;
  const controls = isPremium ? <OwnedControls /> : <PurchaseControls purchase={purchase} />;
  return (
    <Screen title="Premium" footer={hasFixedFooter && controls}>
      <Hero title="Many steps, one key" subtitle="For the shortcuts and text you repeat all day.">
        <View style={styles.illustration}>
          <Keycap label="sidebar" size="large" variant="illustration" />
          <Icon name="arrow_downward" size={18} color="onPrimaryContainer" />
          <View style={styles.chords}>
            <ChordKeycaps labels={['Ctrl', 'K']} variant="illustration" />
            <ChordKeycaps labels={['Ctrl', 'B']} variant="illustration" />
          </View>
        </View>
      </Hero>
      <RowGroup>
        <Row
          icon="bolt"
          title="Macros"
          description={`Up to ${LIMITS.maxMacroStepCount} key combos or text steps each`}
        />
        <Row
          icon="grid_view"
          title={`Up to ${LIMITS.maxUserKeyCount} keys of your own`}
          description="Any mix of custom keys and macros"
        />
      </RowGroup>
      <ComparisonTable />
      {!hasFixedFooter && controls}
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', gap: 6 },
  chords: { flexDirection: 'row', gap: SPACING.page },
});
