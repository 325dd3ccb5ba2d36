import type { ReactElement, ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { ExerciseThumbnail } from './ExerciseThumbnail';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Leaves the text enough room on a small phone. */
const MAX_PICTURE_WIDTH_RATIO = 0.25;

interface PictureRowProps {
  exerciseId: string;
  pictureWidth?: number;
  overline?: string;
  title: string;
  description: string;
  onPress: () => void;
  /** Decorative content under the row. */
  children?: ReactNode;
}

/** A card that opens a screen: a picture, up to three lines of text and a chevron. */
export function PictureRow({
  exerciseId,
  pictureWidth = 96,
  overline,
  title,
  description,
  onPress,
  children,
}: PictureRowProps): ReactElement {
  const styles = useStyles();
  const maxPictureWidth = useWindowDimensions().width * MAX_PICTURE_WIDTH_RATIO;
  const label = [overline, title, description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <ExerciseThumbnail
          exerciseId={exerciseId}
          width={Math.min(pictureWidth, maxPictureWidth)}
        />
        <View style={styles.texts}>
          {overline && <Text variant="overline">{overline}</Text>}
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      {children && <View style={styles.footer}>{children}</View>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  card: { ...cardSurface, padding: spacing.xs, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, paddingLeft: spacing.xxs },
  footer: { paddingTop: spacing.sm, paddingLeft: spacing.xs, paddingBottom: spacing.xxs },
}));
