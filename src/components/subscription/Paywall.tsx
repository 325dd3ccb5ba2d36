import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';
import { refreshEntitlement } from '@/stores/subscription/subscriptionActions';
import { spacing } from '@/theme';

import { PaywallIntroduction } from './PaywallIntroduction';
import { PaywallLayout } from './PaywallLayout';
import { PaywallLinks } from './PaywallLinks';
import { ProductOffer } from './ProductOffer';
import { describeBillingTerms } from './subscriptionText';
import { TransactionNotice } from './TransactionNotice';
import { usePaywallTitle } from './usePaywallTitle';
import { useProducts } from './useProducts';
import { useTransaction } from './useTransaction';

/** The parent replaces it once there is an entitlement. Inside a tab it has no `onClose`. */
export function Paywall({ onClose }: { onClose?: () => void }): ReactElement {
  const runtime = useRuntime();
  const { status, products, reload } = useProducts();
  const { pendingKind, result, purchase, restore } = useTransaction();
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const title = usePaywallTitle(product);

  function purchaseSelectedProduct(): void {
    if (product) purchase(product.id);
  }

  function retryStore(): void {
    reload();
    void refreshEntitlement(runtime);
  }

  const actions = (
    <View style={styles.actions}>
      {result && (
        <TransactionNotice
          result={result}
          onRetry={result.kind === 'purchase' ? purchaseSelectedProduct : restore}
        />
      )}
      {product && (
        <>
          <Button
            title={product.trialDayCount > 0 ? 'Start free trial' : 'Subscribe'}
            isBusy={pendingKind === 'purchase'}
            onPress={purchaseSelectedProduct}
          />
          <Text variant="micro" color="textMuted" align="center">
            {describeBillingTerms(product)}
          </Text>
        </>
      )}
    </View>
  );

  return (
    <PaywallLayout
      title={title}
      introduction={<PaywallIntroduction product={product} />}
      offer={
        <ProductOffer
          status={status}
          products={products}
          selectedProduct={product}
          onSelect={setSelectedId}
          onRetry={retryStore}
        />
      }
      actions={actions}
      hasNotice={result !== undefined}
      links={<PaywallLinks isRestoring={pendingKind === 'restore'} onRestore={restore} />}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.xs } });
