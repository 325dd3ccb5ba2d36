import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface Tile {
  title: string;
  facts?: string;
  coverExerciseId: string;
  isFinished?: boolean;
  open: () => void;
}

/** Picture cards in a row that scrolls from edge to edge of the screen. */
export function TileRow({ tiles, tileWidth }: { tiles: Tile[]; tileWidth: number }): ReactElement {
  const styles = useStyles();
  const width = tileWidth * Math.max(1, useWindowDimensions().fontScale);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.tiles}
    >
      {tiles.map(({ title, facts, coverExerciseId, isFinished, open }) => (
        <Touchable
          key={title}
          label={[title, facts, isFinished && 'finished'].filter(Boolean).join(', ')}
          onPress={open}
          style={[styles.tile, { width }]}
        >
          <ExercisePicture exerciseId={coverExerciseId} style={styles.picture} />
          <View style={styles.texts}>
            <View style={[styles.titleRow, !facts && styles.centred]}>
              {isFinished && <Icon name="checkmark-circle" size={18} color="success" />}
              <Text variant="badge" style={styles.title}>
                {title}
              </Text>
            </View>
            {facts && (
              <Text variant="micro" color="textMuted">
                {facts}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  // The vertical padding leaves room for the tiles' shadows, which a scroll view clips.
  scroll: { flexGrow: 0, marginHorizontal: -sizes.gutter, marginVertical: -spacing.sm },
  tiles: { gap: 10, paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  tile: { ...cardSurface, flexGrow: 1, borderRadius: radii.option },
  picture: {
    borderRadius: 0,
    borderTopLeftRadius: radii.option,
    borderTopRightRadius: radii.option,
  },
  texts: { padding: spacing.xs, paddingBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  centred: { justifyContent: 'center', marginHorizontal: -spacing.xxs },
  title: { flexShrink: 1 },
}));
