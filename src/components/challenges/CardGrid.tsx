import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { spacing } from '@/theme';

const HALF_GAP = spacing.sm / 2;

interface CardGridProps {
  /** Lets a card without a neighbour take the whole row. */
  fillsLastRow?: boolean;
  /** Cards with `flexGrow: 1`, so that neighbours are equally tall. */
  children: ReactNode;
}

/** Two columns of cards, or one at large text sizes. */
export function CardGrid({ fillsLastRow = false, children }: CardGridProps): ReactElement {
  const width = useHasLargeText() ? '100%' : '50%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (card) => (
        <View style={[styles.cell, { width, flexGrow: fillsLastRow ? 1 : 0 }]}>{card}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
});
