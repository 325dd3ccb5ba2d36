import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { spacing, useTheme } from '@/theme';
import type { Product } from '@/types/subscription';

import { ProductOption } from './ProductOption';
import type { ProductsState } from './useProducts';

interface ProductOfferProps extends ProductsState {
  selectedProduct?: Product;
  onSelect: (productId: string) => void;
  onRetry: () => void;
}

/** The products to choose from, or the reason why there are none. */
export function ProductOffer({
  status,
  products,
  selectedProduct,
  onSelect,
  onRetry,
}: ProductOfferProps): ReactElement {
  const { colors } = useTheme();
  if (status === 'loading') {
    return (
      <ActivityIndicator
        aria-label="Loading prices"
        color={colors.primary}
        size="large"
        style={styles.spinner}
      />
    );
  }
  if (status === 'failed') {
    return (
      <Banner tone="error" title="Can't reach the store" text="Check your connection and retry.">
        <Button title="Retry" variant="link" onPress={onRetry} />
      </Banner>
    );
  }
  if (products.length === 0) {
    return (
      <Banner
        title="Purchases are unavailable"
        text="Subscriptions can't be bought in this version of Matwell."
      />
    );
  }
  return (
    <View role="radiogroup" aria-label="Subscription" style={styles.options}>
      {products.map((product) => (
        <ProductOption
          key={product.id}
          product={product}
          isSelected={product === selectedProduct}
          onPress={() => onSelect(product.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: spacing.xxl },
  options: { gap: spacing.xs },
});
