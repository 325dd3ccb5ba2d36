import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { ChallengeDetailScreen } from '@/components/challenges/ChallengeDetailScreen';
import { EntitlementGate } from '@/components/subscription/EntitlementGate';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';

export default function ChallengeRoute(): ReactElement {
  const { challengeId, finishedId } = useLocalSearchParams<{
    challengeId: string;
    finishedId?: string;
  }>();
  const challenge = catalog.findChallenge(challengeId);

  if (!challenge) return <NotFoundScreen subject="challenge" />;
  return (
    <EntitlementGate>
      <ChallengeDetailScreen challenge={challenge} finishedId={finishedId} />
    </EntitlementGate>
  );
}
