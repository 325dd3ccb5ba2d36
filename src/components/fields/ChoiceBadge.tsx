import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes } from '@/theme';

/** The tile at the start of a choice row, which holds an icon or a number. */
export function ChoiceBadge({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.badge}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.cell,
    backgroundColor: colors.stage,
  },
}));
