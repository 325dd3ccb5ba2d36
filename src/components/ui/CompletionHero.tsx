import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './Column';
import { CompletionBadge } from './CompletionBadge';
import { Text } from './Text';

interface CompletionHeroProps {
  title: string;
  text: string;
  isAnimated: boolean;
}

/** The hero of a finished workout or challenge, for a `Screen` whose `heroColor` is `primarySurface`. */
export function CompletionHero({ title, text, isAnimated }: CompletionHeroProps): ReactElement {
  return (
    <Column style={styles.hero}>
      <CompletionBadge isAnimated={isAnimated} />
      <Text variant="display" role="heading" color="onPrimarySurface" align="center">
        {title}
      </Text>
      <Text color="onPrimarySurfaceMuted" align="center">
        {text}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.xxs, paddingBottom: spacing.lg } });
