import type { ReactElement } from 'react';

import type { Challenge } from '@/types/catalog';

import { ActiveChallenge } from './ActiveChallenge';
import { ChallengePreview } from './ChallengePreview';
import { FinishedChallenge } from './FinishedChallenge';
import { useShownEnrollment } from './useChallenge';

interface ChallengeDetailScreenProps {
  challenge: Challenge;
  /** The id of a finished enrollment to show instead of the active one. */
  finishedId?: string;
}

export function ChallengeDetailScreen({
  challenge,
  finishedId,
}: ChallengeDetailScreenProps): ReactElement {
  const { enrollment, showActive } = useShownEnrollment(challenge.id, finishedId);
  return (
    <>
      {!enrollment && <ChallengePreview challenge={challenge} />}
      {enrollment?.status === 'active' && (
        <ActiveChallenge challenge={challenge} enrollment={enrollment} />
      )}
      {enrollment?.status === 'completed' && (
        <FinishedChallenge challenge={challenge} enrollment={enrollment} onJoined={showActive} />
      )}
    </>
  );
}
