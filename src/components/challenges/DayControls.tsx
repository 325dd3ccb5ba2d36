import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { getCoverExerciseId } from '@/engines/workout/coverExercise';
import { useStartWorkout } from '@/hooks/useStartWorkout';
import { usePace } from '@/hooks/useUser';
import { useResumableWorkout } from '@/hooks/useWorkoutDraft';
import { formatWorkoutSize } from '@/text/format';
import type { ChallengeEnrollment } from '@/types/challenge';

import { formatChallengeWeek, formatDayKind } from './dayLabels';
import { useChallengeDraft } from './useChallenge';

interface DayControlProps {
  enrollment: ChallengeEnrollment;
  dayNumber: number;
  /** Runs before the next screen opens. */
  onNavigate?: () => void;
}

export function StartDayButton({
  enrollment,
  dayNumber,
  onNavigate,
}: DayControlProps): ReactElement {
  const draft = useChallengeDraft(enrollment, dayNumber);
  const isStarted = useResumableWorkout(draft.source) !== undefined;
  const startWorkout = useStartWorkout();
  return (
    <Button
      title={`${isStarted ? 'Resume' : 'Start'} day ${dayNumber}`}
      icon="play"
      onPress={() => {
        onNavigate?.();
        startWorkout(draft);
      }}
    />
  );
}

export function DayExercisesCard({
  enrollment,
  dayNumber,
  onNavigate,
}: DayControlProps): ReactElement {
  const draft = useChallengeDraft(enrollment, dayNumber);
  const { exercises } = useResumableWorkout(draft.source) ?? draft;
  const pace = usePace();
  return (
    <ListCard title={formatChallengeWeek(catalog.getChallenge(enrollment.challengeId), dayNumber)}>
      <ListRow
        title={`Day ${dayNumber} exercises`}
        description={[formatDayKind(dayNumber), formatWorkoutSize(exercises, catalog, pace)]
          .filter(Boolean)
          .join(' · ')}
        leading={<ExerciseThumbnail exerciseId={getCoverExerciseId(exercises, catalog)} />}
        onPress={() => {
          onNavigate?.();
          router.navigate(`/workout?challengeId=${enrollment.challengeId}&day=${dayNumber}`);
        }}
      />
    </ListCard>
  );
}
