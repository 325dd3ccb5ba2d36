import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/theme';

import { Column } from './Column';
import { CompletionBadge } from './CompletionBadge';
import { ExercisePicture } from './ExercisePicture';
import { Text } from './Text';
import { useIsWide } from './useIsWide';

interface CompletionHeroProps {
  title: string;
  text: string;
  isAnimated: boolean;
}

/** The hero of a finished workout or challenge, for a `Screen` whose `heroColor` is `primarySurface`. */
export function CompletionHero({ title, text, isAnimated }: CompletionHeroProps): ReactElement {
  const isWide = useIsWide();
  return (
    <Column style={styles.hero}>
      <CompletionBadge isAnimated={isAnimated} />
      <Text variant="display" role="heading" color="onPrimarySurface" align="center">
        {title}
      </Text>
      <Text color="onPrimarySurfaceMuted" align="center">
        {text}
      </Text>
      {isWide && <ExercisePicture exerciseId="mermaid" style={styles.picture} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxs, marginTop: -spacing.xs, paddingBottom: spacing.md },
  picture: { marginTop: spacing.lg, borderRadius: radii.card },
});
