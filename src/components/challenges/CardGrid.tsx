import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

/** The screen width, in points of unscaled text, that keeps a title's words whole. */
const MIN_TWO_COLUMN_WIDTH = 300;
const HALF_GAP = spacing.sm / 2;

interface CardGridProps {
  /** Lets a card without a neighbour take the whole row. */
  fillsLastRow?: boolean;
  /** Cards with `flexGrow: 1`, so that neighbours are equally tall. */
  children: ReactNode;
}

/** Two columns of cards, or one at large text sizes. */
export function CardGrid({ fillsLastRow = false, children }: CardGridProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = windowWidth / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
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
