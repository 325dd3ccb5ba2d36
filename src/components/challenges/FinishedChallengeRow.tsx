import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { useToday } from '@/hooks/useToday';
import type { StoredEnrollment } from '@/types/challenge';

import { openFinishedEnrollment } from './challengeLinks';
import { formatFinishDate } from './challengeText';

export function FinishedChallengeRow({
  enrollment,
}: {
  enrollment: StoredEnrollment;
}): ReactElement {
  const today = useToday();
  const { title, coverExerciseId } = catalog.getChallenge(enrollment.challengeId);
  return (
    <ListRow
      title={title}
      description={formatFinishDate(enrollment, today)}
      leading={<ExerciseThumbnail exerciseId={coverExerciseId} />}
      onPress={() => openFinishedEnrollment(enrollment)}
    />
  );
}
