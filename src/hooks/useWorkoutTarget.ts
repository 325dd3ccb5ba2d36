import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { catalog } from '@/catalog/catalog';
import { DAY_NUMBERS } from '@/engines/challenges/enrollment';
import type { WorkoutTarget } from '@/types/plan';

/**
 * Returns the challenge day that the route's `challengeId` and `day` name, the plan when both are
 * absent, and undefined when either is invalid.
 */
export function useWorkoutTarget(): WorkoutTarget | undefined {
  const { challengeId, day } = useLocalSearchParams<{ challengeId?: string; day?: string }>();
  return useMemo(() => {
    if (challengeId === undefined && day === undefined) return { kind: 'plan' };
    const challenge = catalog.findChallenge(challengeId ?? '');
    const dayNumber = DAY_NUMBERS.find((candidate) => String(candidate) === day);
    if (challenge === undefined || dayNumber === undefined) return undefined;
    return { kind: 'challenge', challengeId: challenge.id, dayNumber };
  }, [challengeId, day]);
}
