import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { spacing } from '@/theme';
import type { Product } from '@/types/subscription';

import { describeProduct, formatPrice, PERIOD_LABELS } from './subscriptionText';

interface ProductOptionProps {
  product: Product;
  isSelected: boolean;
  onPress: () => void;
}

export function ProductOption({ product, isSelected, onPress }: ProductOptionProps): ReactElement {
  const title = PERIOD_LABELS[product.period];
  const price = formatPrice(product);
  const hasLargeText = useHasLargeText();
  return (
    <Choice
      label={`${title}, ${price} a ${product.period}`}
      accessibilityHint={describeProduct(product)}
      role="radio"
      isSelected={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <SelectionMark shape="radio" isSelected={isSelected} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textMuted">
          {describeProduct(product)}
        </Text>
      </View>
      <View style={[styles.price, hasLargeText && styles.priceBelow]}>
        <Text variant="figure">{price}</Text>
        <Text variant="micro" color="textMuted">
          a {product.period}
        </Text>
      </View>
    </Choice>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    minHeight: 64,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flexGrow: 1, flexBasis: 96 },
  price: { marginLeft: 'auto', alignItems: 'flex-end' },
  priceBelow: { width: '100%' },
});
