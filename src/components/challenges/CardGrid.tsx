import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { spacing } from '@/theme';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;
const HALF_GAP = spacing.sm / 2;

interface CardGridProps {
  /** Lets a card without a neighbour take the whole row. */
  fillsLastRow?: boolean;
  /** Cards with `flexGrow: 1`, so that neighbours are equally tall. */
  children: ReactNode;
}

/** Two columns of cards, or one at large text sizes. */
export function CardGrid({ fillsLastRow = false, children }: CardGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const width = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? '100%' : '50%';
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
