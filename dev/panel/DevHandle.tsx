import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, radii, sizes } from '@/theme';

/** Sits inside the right gutter, where no screen has content. */
export function DevHandle({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label="Open dev panel" testID="dev-handle" onPress={onPress} style={styles.target}>
      <View style={styles.bar} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    position: 'absolute',
    top: '62%',
    right: 0,
    width: sizes.gutter,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bar: { width: 4, height: 28, borderRadius: radii.pill, backgroundColor: colors.decoration },
}));
