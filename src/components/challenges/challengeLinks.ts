import { router } from 'expo-router';

import type { StoredEnrollment } from '@/types/challenge';

export function openChallenge(challengeId: string): void {
  router.navigate(`/challenge/${challengeId}`);
}

export function openFinishedEnrollment({ id, challengeId }: StoredEnrollment): void {
  router.navigate({
    pathname: '/challenge/[challengeId]',
    params: { challengeId, finishedId: id },
  });
}
