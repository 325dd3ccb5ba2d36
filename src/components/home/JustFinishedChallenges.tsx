import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { catalog } from '@/catalog/catalog';
import { openFinishedEnrollment } from '@/components/challenges/challengeLinks';
import { ChoiceBadge } from '@/components/fields/ChoiceBadge';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { listJustFinishedEnrollments } from '@/engines/challenges/finishedChallenges';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { CHALLENGE_DAY_COUNT } from '@/types/catalog';

/** A played last day ends on Home, so its challenge is celebrated there, directly under the hero. */
export function JustFinishedChallenges(): ReactElement | null {
  const today = useToday();
  const enrollments = useRecords(
    useShallow((records) => listJustFinishedEnrollments(records.enrollments, today)),
  );
  if (enrollments.length === 0) return null;

  return (
    <ListCard>
      {enrollments.map((enrollment) => (
        <ListRow
          key={enrollment.id}
          title={`You finished ${catalog.getChallenge(enrollment.challengeId).title}`}
          description={`${CHALLENGE_DAY_COUNT}/${CHALLENGE_DAY_COUNT} days. You kept showing up.`}
          leading={
            <ChoiceBadge>
              <Icon name="trophy" size={26} color="accent" />
            </ChoiceBadge>
          }
          onPress={() => openFinishedEnrollment(enrollment)}
        />
      ))}
    </ListCard>
  );
}
