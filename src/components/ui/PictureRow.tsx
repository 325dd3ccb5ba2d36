import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { Icon } from './Icon';
import {
  formatRowLabel,
  PictureRowContent,
  type PictureRowContentProps,
} from './PictureRowContent';
import { Touchable } from './Touchable';

interface PictureRowProps extends PictureRowContentProps {
  onPress: () => void;
  /** Decorative content under the row. */
  children?: ReactNode;
}

/** A card that opens a screen: a picture, up to three lines of text and a chevron. */
export function PictureRow({ onPress, children, ...content }: PictureRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable label={formatRowLabel(content)} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <PictureRowContent {...content} />
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  card: { ...cardSurface, padding: spacing.xs, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  footer: { paddingTop: spacing.sm, paddingLeft: spacing.xs, paddingBottom: spacing.xxs },
}));
