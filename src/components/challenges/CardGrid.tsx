import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { spacing } from '@/theme';

const HALF_GAP = spacing.sm / 2;

interface CardGridProps {
  columnCount?: number;
  /** Lets a card without a neighbour take the whole row. */
  fillsLastRow?: boolean;
  /** Cards with `flexGrow: 1`, so that neighbours are equally tall. */
  children: ReactNode;
}

/** Columns of cards, or one at large text sizes. */
export function CardGrid({
  columnCount = 2,
  fillsLastRow = false,
  children,
}: CardGridProps): ReactElement {
  const width = `${useHasLargeText() ? 100 : 100 / columnCount}%` as const;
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
