import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { ProgrammeLink } from '@/components/programme/ProgrammeLink';
import { Column } from '@/components/ui/Column';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

/** The height that the rest of the hero and the tab bar need, so that the main button is in view. */
const RESERVED_HEIGHT = 350;
const MIN_PICTURE_HEIGHT = 120;
const MAX_PICTURE_HEIGHT_RATIO = 0.47;

interface HeroLayoutProps {
  title: string;
  detail: string;
  badge?: ReactNode;
  pictureExerciseId: string;
  /** The hero's actions. */
  children: ReactNode;
}

export function HeroLayout({
  title,
  detail,
  badge,
  pictureExerciseId,
  children,
}: HeroLayoutProps): ReactElement {
  const { height } = useWindowDimensions();
  const maxHeight = Math.min(height * MAX_PICTURE_HEIGHT_RATIO, height - RESERVED_HEIGHT);
  return (
    <View style={styles.hero}>
      <Column style={[styles.heading, !!badge && styles.headingWithBadge]}>
        <ProgrammeLink />
        <Text variant="display" role="heading" style={styles.title}>
          {title}
        </Text>
        <View style={styles.detailRow}>
          <Text variant="bodySmall" color="textMuted" style={styles.detail}>
            {detail}
          </Text>
          {badge}
        </View>
      </Column>
      {maxHeight >= MIN_PICTURE_HEIGHT && (
        <ExercisePicture
          exerciseId={pictureExerciseId}
          variant="stage"
          isTrimmed
          style={{ maxHeight }}
        />
      )}
      <Column style={styles.actions}>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginTop: -spacing.xs, paddingBottom: spacing.sm },
  heading: { gap: 0 },
  headingWithBadge: { paddingBottom: spacing.xs },
  title: { marginTop: -spacing.xxs },
  detailRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: spacing.xxs,
    paddingTop: 2,
  },
  detail: { flexShrink: 1 },
  actions: { paddingTop: spacing.xxs },
});
