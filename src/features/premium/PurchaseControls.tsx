import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, type BannerProps } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useTheme } from '../../theme/ThemeProvider';
import { MIN_TOUCH_TARGET_DP, RADIUS } from '../../theme/tokens';
import type { PremiumPurchase, RequestResult } from './usePremiumPurchase';

const BANNERS_BY_RESULT: Partial<Record<RequestResult, BannerProps>> = {
  pending: {
    icon: 'hourglass_top',
    title: 'Payment pending',
    description: 'Premium unlocks once Google Play confirms it.',
  },
  nothingToRestore: {
    icon: 'info',
    title: 'Nothing to restore',
    description: 'Check that Google Play uses the account that bought Premium.',
  },
  verificationFailed: {
    tone: 'error',
    icon: 'error',
    title: 'Couldn’t verify the purchase',
    description: 'Try Restore purchase. Google Play refunds a purchase that stays unverified.',
  },
  writeFailed: {
    tone: 'error',
    icon: 'error',
    title: 'Couldn’t save your Premium status',
    description: 'Free up some storage, then tap Restore purchase.',
  },
  storeUnavailable: { tone: 'error', icon: 'cloud_off', title: 'Store unavailable, try later' },
};

function PriceSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading price"
      style={[styles.skeleton, { backgroundColor: colors.divider }]}
    >
      <View style={[styles.skeletonLabel, { backgroundColor: colors.keyPressed }]} />
    </View>
  );
}

function BuyButton({ product, activeRequest, result, reloadProduct, sendRequest }: PremiumPurchase): ReactElement {
  if (product === 'loading') return <PriceSkeleton />;
  if (product === 'unavailable' || result === 'storeUnavailable')
    return <Button label="Try again" onPress={reloadProduct} />;
  return (
    <Button
      label={`Buy for ${product.formattedPrice}`}
      isLoading={activeRequest === 'purchasePremium'}
      isDisabled={activeRequest === 'restorePurchases' || result === 'pending'}
      onPress={() => void sendRequest('purchasePremium')}
    />
  );
}

export function PurchaseControls({ purchase }: { purchase: PremiumPurchase }): ReactElement {
  const { product, activeRequest, result, sendRequest } = purchase;
  const displayedResult = result ?? (product === 'unavailable' ? 'storeUnavailable' : null);
  const banner = displayedResult && BANNERS_BY_RESULT[displayedResult];
  return (
    <>
      {banner ? (
        <Banner {...banner} />
      ) : (
        <Text color="textSecondary" style={styles.terms}>
          One-time purchase. Works offline once unlocked.
        </Text>
      )}
      <BuyButton {...purchase} />
      <Button
        variant="text"
        label="Restore purchase"
        isLoading={activeRequest === 'restorePurchases'}
        isDisabled={activeRequest === 'purchasePremium'}
        onPress={() => void sendRequest('restorePurchases')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  terms: { textAlign: 'center', paddingBottom: 4 },
  skeleton: {
    height: MIN_TOUCH_TARGET_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  skeletonLabel: { width: 104, height: 12, borderRadius: 6 },
});
