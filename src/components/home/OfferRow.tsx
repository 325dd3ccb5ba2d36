import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, spacing } from '@/theme';

const PICTURE_WIDTH = 72;

interface OfferRowProps {
  exerciseId: string;
  title: string;
  description: string;
  onPress: () => void;
  declineLabel: string;
  onDecline: () => void;
}

/** Something optional: the row starts it, and the cross removes the offer. */
export function OfferRow({
  exerciseId,
  title,
  description,
  onPress,
  declineLabel,
  onDecline,
}: OfferRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable label={`${title}, ${description}`} onPress={onPress} style={styles.row}>
        <ExerciseThumbnail exerciseId={exerciseId} width={PICTURE_WIDTH} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" label={declineLabel} variant="plain" onPress={onDecline} />
    </View>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  card: { ...cardSurface, flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: 0,
  },
  texts: { flex: 1 },
}));
