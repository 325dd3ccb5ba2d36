import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { columnLayout } from './Column';
import { Divider } from './ListCard';
import { useIsWide } from './useIsWide';

interface VirtualizedListCardProps<Item> {
  /** The rest of the screen, above the card. It scrolls with the rows. */
  header: ReactElement;
  /** Lets the list take two columns' width in a wide window. */
  hasColumns?: boolean;
  /** The rows of the first render. Lower it when `header` is taller than the screen. */
  initialRowCount?: number;
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

const INITIAL_ROW_COUNT = 6;
/** The height that a list keeps rendered, in screens: the visible one and two on each side. */
export const LIST_WINDOW_SIZE = 5;

/** For `Screen`'s `list`: a `ListCard` of any length at the end of the screen. */
export function VirtualizedListCard<Item>({
  header,
  hasColumns = false,
  initialRowCount = INITIAL_ROW_COUNT,
  items,
  getKey,
  renderRow,
}: VirtualizedListCardProps<Item>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={initialRowCount}
      windowSize={LIST_WINDOW_SIZE}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      contentContainerStyle={[columnLayout, styles.content, hasColumns && isWide && styles.wide]}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  wide: { maxWidth: sizes.maxTwoColumnWidth },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  row: { paddingHorizontal: spacing.md, backgroundColor: colors.card },
  first: {
    paddingTop: spacing.xxs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    paddingBottom: spacing.xxs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
