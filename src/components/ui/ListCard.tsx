import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, useTheme } from '@/theme';

import { Text } from './Text';

interface ListCardProps {
  title?: string;
  children: ReactNode;
}

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

/** A card of rows with a divider between each two, under an optional overline. */
export function ListCard({ title, children }: ListCardProps): ReactElement {
  const { cardSurface } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && (
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[cardSurface, styles.card]}>
        {Children.map(Children.toArray(children), (row, rowIndex) => (
          <Fragment>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.xs },
  title: { paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
  card: { paddingHorizontal: spacing.md, paddingVertical: spacing.xxs },
  divider: { height: 1, backgroundColor: colors.border },
}));
