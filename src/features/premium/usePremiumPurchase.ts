import { useCallback, useEffect, useState } from 'react';

import type { PremiumProduct, PurchaseResult } from '../../services/CompanionApi';
import { useServices } from '../../services/ServicesProvider';

type PurchaseRequest = 'purchasePremium' | 'restorePurchases';

/** A request rejects only when the entitlement cannot be stored. */
export type RequestResult = PurchaseResult | 'writeFailed';

export interface PremiumPurchase {
  product: PremiumProduct | 'loading' | 'unavailable';
  activeRequest: PurchaseRequest | null;
  /** The result of the last request; null while one is active. */
  result: RequestResult | null;
  reloadProduct: () => void;
  sendRequest: (request: PurchaseRequest) => Promise<void>;
}

export function usePremiumPurchase(): PremiumPurchase {
  const { companion } = useServices();
  const [product, setProduct] = useState<PremiumPurchase['product']>('loading');
  const [activeRequest, setActiveRequest] = useState<PurchaseRequest | null>(null);
  const [result, setResult] = useState<RequestResult | null>(null);

  const loadProduct = useCallback(() => {
    // A pending purchase is not stored, so only a query finds one from an earlier visit.
    Promise.all([companion.getPremiumProduct(), companion.restorePurchases().catch(() => null)]).then(
      ([loadedProduct, queryResult]) => {
        setProduct(loadedProduct ?? 'unavailable');
        if (queryResult === 'pending') setResult(queryResult);
      },
      () => setProduct('unavailable'),
    );
  }, [companion]);

  useEffect(loadProduct, [loadProduct]);

  function reloadProduct(): void {
    setProduct('loading');
    setResult(null);
    loadProduct();
  }

  async function sendRequest(request: PurchaseRequest): Promise<void> {
    setActiveRequest(request);
    setResult(null);
    setResult(await companion[request]().catch((): RequestResult => 'writeFailed'));
    setActiveRequest(null);
  }

  return { product, activeRequest, result, reloadProduct, sendRequest };
}
