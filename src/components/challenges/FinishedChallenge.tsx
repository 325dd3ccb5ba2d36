import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { CompletionBadge } from '@/components/ui/CompletionBadge';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { formatNextStep } from '@/engines/challenges/challengeText';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import { CHALLENGE_DAY_COUNT, type Challenge } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

import { ChallengeDays } from './ChallengeDays';
import { useChallengeActions } from './useChallengeActions';

const TITLE = `All ${CHALLENGE_DAY_COUNT} days, done`;

interface FinishedChallengeProps {
  challenge: Challenge;
  enrollment: ChallengeEnrollment;
  onJoined: () => void;
}

/** Challenge Detail at 28/28. */
export function FinishedChallenge({
  challenge,
  enrollment,
  onJoined,
}: FinishedChallengeProps): ReactElement {
  const today = useToday();
  const isFocused = useIsFocused();
  const { join } = useChallengeActions();
  useAnnouncement(isFocused ? TITLE : undefined);

  return (
    <Screen
      header={<TopBar />}
      heroColor="primary"
      hero={
        <Column style={styles.hero}>
          {isFocused && <StatusBar style="light" />}
          <CompletionBadge isAnimated={isFocused} />
          <Text variant="headline" role="heading" color="onPrimary" align="center">
            {TITLE}
          </Text>
          <Text variant="bodySmall" color="onPrimaryMuted" align="center">
            {formatNextStep(enrollment, today)}. You kept showing up.
          </Text>
        </Column>
      }
      footer={
        <>
          <Button
            title="Find your next challenge"
            onPress={() => router.dismissTo('/challenges')}
          />
          <Button title="Join again" variant="link" onPress={() => join(challenge.id, onJoined)} />
        </>
      }
    >
      <ChallengeDays challenge={challenge} enrollment={enrollment} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hero: { gap: 0, paddingBottom: spacing.lg } });
