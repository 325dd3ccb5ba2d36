import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Column } from '@/components/ui/Column';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/engines/text/formatDate';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

/** Keeps the hero's main button above the tab bar on a short screen. */
const MAX_PICTURE_HEIGHT_RATIO = 0.38;

interface HeroLayoutProps {
  overline: string;
  title: string;
  detail?: ReactNode;
  pictureExerciseId: string;
  /** The hero's actions. */
  children: ReactNode;
}

export function HeroLayout({
  overline,
  title,
  detail,
  pictureExerciseId,
  children,
}: HeroLayoutProps): ReactElement {
  const today = useToday();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.hero}>
      <Column style={styles.heading}>
        <SectionHeader
          title={overline}
          variant="overline"
          detail={formatDate(today, 'shortWeekdayDayMonth')}
        />
        <Text variant="display" role="heading">
          {title}
        </Text>
        {detail}
      </Column>
      <ExercisePicture
        exerciseId={pictureExerciseId}
        variant="stage"
        style={{ maxHeight: height * MAX_PICTURE_HEIGHT_RATIO }}
      />
      <Column>{children}</Column>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { paddingTop: spacing.xxs, paddingBottom: spacing.md },
  heading: { gap: spacing.xxs },
});
