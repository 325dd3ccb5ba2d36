import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatCount } from '@/text/format';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { Exercise } from '@/types/catalog';

const PICTURE_COUNT = 3;

export function LearnedMovesCard({ exercises }: { exercises: Exercise[] }): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = `${formatCount(exercises.length, 'new move')} learned`;
  const remainingCount = exercises.length - PICTURE_COUNT;

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable label={title} onPress={() => setIsSheetOpen(true)} style={styles.card}>
        <View style={styles.row}>
          <Text variant="label" style={styles.fill}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </View>
        <View style={styles.row}>
          {exercises.slice(0, PICTURE_COUNT).map(({ id }) => (
            <ExercisePicture key={id} exerciseId={id} style={styles.picture} />
          ))}
          {remainingCount > 0 && (
            <View style={styles.remainder}>
              <Text variant="labelSmall" color="primary">
                +{remainingCount}
              </Text>
            </View>
          )}
        </View>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={title}
          onClose={closeSheet}
          actions={<Button title="Done" onPress={closeSheet} />}
        >
          <ListCard>
            {exercises.map(({ id, name }) => (
              <ListRow key={id} title={name} leading={<ExerciseThumbnail exerciseId={id} />} />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors, cardSurface }) => ({
  card: { ...cardSurface, gap: spacing.sm, padding: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  fill: { flex: 1 },
  picture: { flex: 1, maxWidth: '33%' },
  remainder: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.target,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.selected,
  },
}));
