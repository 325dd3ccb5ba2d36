import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { ExerciseThumbnail } from './ExerciseThumbnail';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
  const label = [overline, title, description].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.card}>
      <View style={styles.row}>
        <ExerciseThumbnail exerciseId={exerciseId} width={pictureWidth} />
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
  card: { ...cardSurface, padding: 10, paddingRight: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1, paddingLeft: spacing.xxs },
  footer: { paddingTop: spacing.sm, paddingLeft: 6, paddingBottom: 2 },
}));
