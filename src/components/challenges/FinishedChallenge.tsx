import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { CompletionHero } from '@/components/ui/CompletionHero';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useToday } from '@/hooks/useToday';
import { CHALLENGE_DAY_COUNT, type Challenge } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

import { ChallengeDays } from './ChallengeDays';
import { formatFinishDate } from './challengeText';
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
  const { joinChallenge } = useChallengeActions();
  useAnnouncement(isFocused ? TITLE : undefined);

  return (
    <Screen
      header={<TopBar isOnPrimarySurface />}
      heroColor="primarySurface"
      hero={
        <CompletionHero
          title={TITLE}
          text={formatFinishDate(enrollment, today)}
          isAnimated={isFocused}
        />
      }
      footer={
        <>
          <Button
            title="Find your next challenge"
            onPress={() => router.dismissTo('/challenges')}
          />
          <Button
            title="Join again"
            variant="link"
            onPress={() => joinChallenge(challenge.id, onJoined)}
          />
        </>
      }
    >
      <ChallengeDays challenge={challenge} enrollment={enrollment} />
    </Screen>
  );
}
