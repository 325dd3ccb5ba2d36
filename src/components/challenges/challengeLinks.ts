import { router } from 'expo-router';

import type { ChallengeEnrollment } from '@/types/challenge';

export function openChallenge(challengeId: string): void {
  router.navigate(`/challenge/${challengeId}`);
}

export function openFinishedEnrollment({ id, challengeId }: ChallengeEnrollment): void {
  router.navigate({
    pathname: '/challenge/[challengeId]',
    params: { challengeId, finishedId: id },
  });
}
