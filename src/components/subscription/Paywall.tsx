import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, useWindowDimensions } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { describeBillingTerms } from '@/engines/subscription/subscriptionText';
import { useProducts } from '@/hooks/useProducts';
import { useRuntime } from '@/hooks/useRuntime';
import { useTransaction } from '@/hooks/useTransaction';
import { refreshEntitlement } from '@/stores/subscription/subscriptionActions';
import { spacing, useTheme } from '@/theme';

import { PaywallIntroduction } from './PaywallIntroduction';
import { PaywallLinks } from './PaywallLinks';
import { ProductOption } from './ProductOption';
import { TransactionNotice } from './TransactionNotice';

/** Leaves most of a short screen to the prices. */
const PICTURE_HEIGHT_RATIO = 0.23;

/** The parent replaces it once there is an entitlement. Inside a tab it has no `onClose`. */
export function Paywall({ onClose }: { onClose?: () => void }): ReactElement {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { height } = useWindowDimensions();
  const { status, products, reload } = useProducts();
  const { pendingKind, result, purchase, restore } = useTransaction();
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  function purchaseSelectedProduct(): void {
    if (product) purchase(product.id);
  }

  function retryStore(): void {
    reload();
    void refreshEntitlement(runtime);
  }

  return (
    <Screen
      hero={
        <View>
          <ExercisePicture
            exerciseId="bird-dog"
            variant="stage"
            style={{ maxHeight: height * PICTURE_HEIGHT_RATIO }}
          />
          {onClose && (
            <View style={styles.close}>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
          )}
        </View>
      }
    >
      <PaywallIntroduction product={product} />
      <View style={[styles.offer, product && styles.offerAboveButton]}>
        {status === 'loading' && (
          <ActivityIndicator aria-label="Loading prices" color={colors.primary} size="large" />
        )}
        {status === 'failed' && (
          <Banner
            tone="error"
            title="Can't reach the store"
            text="Check your connection and retry."
          >
            <Button title="Retry" variant="link" onPress={retryStore} />
          </Banner>
        )}
        {status === 'loaded' && !product && (
          <Banner
            title="Purchases are unavailable"
            text="Subscriptions can't be bought in this version of Matwell."
          />
        )}
        {product && (
          <View role="radiogroup" aria-label="Subscription" style={styles.options}>
            {products.map((option) => (
              <ProductOption
                key={option.id}
                product={option}
                isSelected={option === product}
                onPress={() => setSelectedId(option.id)}
              />
            ))}
          </View>
        )}
        {result && (
          <TransactionNotice
            result={result}
            onRetry={result.kind === 'purchase' ? purchaseSelectedProduct : restore}
          />
        )}
      </View>
      <View style={styles.actions}>
        {product && (
          <>
            <Button
              title={product.trialDayCount > 0 ? 'Start free trial' : 'Subscribe'}
              isBusy={pendingKind === 'purchase'}
              onPress={purchaseSelectedProduct}
            />
            <Text variant="micro" color="textMuted" align="center" style={styles.terms}>
              {describeBillingTerms(product)}
            </Text>
          </>
        )}
        <PaywallLinks isRestoring={pendingKind === 'restore'} onRestore={restore} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', left: spacing.lg },
  offer: { flexGrow: 1, gap: spacing.xs, paddingTop: spacing.xxs },
  offerAboveButton: { justifyContent: 'flex-end' },
  options: { gap: spacing.xs },
  actions: { marginBottom: -spacing.lg },
  terms: { paddingTop: spacing.sm },
});
