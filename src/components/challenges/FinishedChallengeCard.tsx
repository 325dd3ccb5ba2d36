import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { catalog } from '@/catalog/catalog';
import { cardSurface } from '@/components/ui/Card';
import { CompletionBadge } from '@/components/ui/CompletionBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

import { openFinishedEnrollment } from './challengeLinks';

/** The completion moment on Home, where a played last day ends. */
export function FinishedChallengeCard({
  enrollment,
}: {
  enrollment: ChallengeEnrollment;
}): ReactElement {
  const title = `You finished ${catalog.getChallenge(enrollment.challengeId).title}`;
  return (
    <Touchable
      label={title}
      onPress={() => openFinishedEnrollment(enrollment)}
      style={[cardSurface, styles.card]}
    >
      <CompletionBadge isAnimated={false} />
      <Text variant="title" align="center">
        {title}
      </Text>
      <Text variant="bodySmall" color="textMuted" align="center">
        {CHALLENGE_DAY_COUNT}/{CHALLENGE_DAY_COUNT} days. You kept showing up.
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.md, paddingTop: spacing.xs } });
