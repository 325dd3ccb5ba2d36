import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import {
  formatRowLabel,
  PictureRowContent,
  type PictureRowContentProps,
} from '@/components/ui/PictureRowContent';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, spacing } from '@/theme';

const PICTURE_WIDTH = 72;

interface OfferRowProps extends Pick<
  PictureRowContentProps,
  'exerciseId' | 'title' | 'description'
> {
  onPress: () => void;
  declineLabel: string;
  onDecline: () => void;
}

/** Something optional: the row starts it, and the cross removes the offer. */
export function OfferRow({
  onPress,
  declineLabel,
  onDecline,
  ...content
}: OfferRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Touchable label={formatRowLabel(content)} onPress={onPress} style={styles.row}>
        <PictureRowContent {...content} pictureWidth={PICTURE_WIDTH} />
      </Touchable>
      <IconButton icon="close" label={declineLabel} variant="plain" onPress={onDecline} />
    </View>
  );
}

const useStyles = createThemedStyles(({ cardSurface }) => ({
  card: { ...cardSurface, flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1, flexDirection: 'row', padding: spacing.xs, paddingRight: 0 },
}));
